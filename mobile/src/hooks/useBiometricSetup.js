import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useRuntime } from './useRuntime';

/** Turns biometric unlock on or off, and explains a prompt that did not succeed. */
export function useBiometricSetup() {
  const { t } = useTranslation();
  const { biometricService, runInBackground } = useRuntime();
  const promptTexts = { promptMessage: t('auth.biometricSetup.prompt'), cancelLabel: t('common.cancel') };

  function showPromptResult(result) {
    if (result === 'failed' || result === 'unavailable') {
      showToast(t(`auth.biometricSetup.${result}`), 'warning');
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => biometricService.enableUnlock(promptTexts),
    onSuccess: showPromptResult,
    onError: () => showToast(t('common.errors.unexpected'), 'error'),
  });

  return {
    isPrompting: isPending,
    enableUnlock: mutate,
    disableUnlock: () => runInBackground(biometricService.disableUnlock()),
  };
}
