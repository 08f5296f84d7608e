import { useEffect } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { useFormStore } from '../stores/form-store';
import { DiscardDialog } from './DiscardDialog';

function isPageChange({ currentLocation, nextLocation }) {
  return currentLocation.pathname !== nextLocation.pathname;
}

function requestUnloadConfirmation(event) {
  event.preventDefault();
}

/** Render it while a form has unsaved input. It asks before a navigation, a reload or closing the tab. */
export function DiscardGuard() {
  const blocker = useBlocker(isPageChange);
  useBeforeUnload(requestUnloadConfirmation);
  useEffect(() => {
    useFormStore.setState({ hasUnsavedInput: true });
    return () => useFormStore.setState({ hasUnsavedInput: false });
  }, []);

  return blocker.state === 'blocked' && <DiscardDialog onDiscard={blocker.proceed} onClose={blocker.reset} />;
}
