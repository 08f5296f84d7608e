import { createElement, useState } from 'react';

/**
 * `openDialog(DialogComponent, props)` mounts a dialog with an added `onClose` prop wherever the caller
 * renders `dialog`. Closing unmounts it, so each opening starts with a fresh form.
 */
export function useDialog() {
  const [dialog, setDialog] = useState(null);

  function openDialog(DialogComponent, props) {
    // A dialog that has already been replaced must not close its successor.
    const onClose = () => setDialog((currentElement) => (currentElement === element ? null : currentElement));
    const element = createElement(DialogComponent, { ...props, onClose });
    setDialog(element);
  }

  return { dialog, openDialog };
}
