import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useRuntime } from './useRuntime';

/**
 * Returns the submit handler of a `form` whose `saveValues(values)` writes to the queue. Success resets
 * the form, a failure keeps the input, and a double tap submits once.
 */
export function useQueueSubmit(form, saveValues) {
  const { t } = useTranslation();
  const { crashReporter } = useRuntime();
  const isSubmittingRef = useRef(false);

  async function saveAndReset(values) {
    await saveValues(values);
    form.reset();
  }

  return async function submitForm() {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(saveAndReset)();
    } catch (error) {
      crashReporter.reportError(error, { operation: 'enqueue_item' });
      showToast(t('uploads.saveFailed'), 'error');
    }
    isSubmittingRef.current = false;
  };
}
