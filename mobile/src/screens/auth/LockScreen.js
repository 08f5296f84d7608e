import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { BrandHeader } from '../../components/BrandHeader';
import { Notice } from '../../components/Notice';
import { ScreenBackground } from '../../components/ScreenBackground';
import { ScrollContent } from '../../components/ScrollContent';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { MAX_FAILED_PROMPT_COUNT } from '../../services/session/biometric-service';

export function LockScreen() {
  const { t, i18n } = useTranslation();
  const { biometricService } = useRuntime();
  const { user, lock } = useSession();
  const remainingAttemptCount = MAX_FAILED_PROMPT_COUNT - lock.failedPromptCount;
  const { mutate: showPrompt, isPending } = useMutation({
    // At launch, the first render's `t` still has the device's language instead of the user's.
    mutationFn: () =>
      biometricService.unlockSession({
        promptMessage: i18n.t('auth.lock.prompt'),
        cancelLabel: i18n.t('auth.lock.usePassword'),
      }),
  });

  useEffect(() => {
    showPrompt();
  }, [showPrompt]);

  return (
    <ScreenBackground>
      <ScrollContent isCentered>
        <BrandHeader subtitle={t('auth.lock.greeting', { name: user.displayName })} />
        {lock.failedPromptCount > 0 && (
          <Notice tone="warning" message={t('auth.lock.notRecognized', { count: remainingAttemptCount })} />
        )}
        <ActionButton
          icon="face-recognition"
          label={t('auth.lock.unlock')}
          isLoading={isPending}
          onPress={showPrompt}
        />
        <ActionButton
          variant="text"
          label={t('auth.lock.usePassword')}
          onPress={biometricService.openPasswordFallback}
        />
      </ScrollContent>
    </ScreenBackground>
  );
}
