import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueueGroups } from '../hooks/useQueueGroups';
import { useRuntime } from '../hooks/useRuntime';
import { ActionButton } from './ActionButton';
import { ConfirmSheet } from './ConfirmSheet';
import { showToast } from './ToastHost';

/** Signs out at once, or after a warning when uploads are pending. */
export function SignOutButton() {
  const { t } = useTranslation();
  const { sessionService } = useRuntime();
  const pendingCount = useQueueGroups().pendingItems.length;
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({
    mutationFn: sessionService.signOut,
    onError: () => showToast(t('common.errors.unexpected'), 'error'),
  });

  return (
    <>
      <ActionButton
        variant="outlined"
        isDestructive
        icon="logout"
        label={t('auth.signOut')}
        isLoading={signOut.isPending}
        onPress={pendingCount > 0 ? () => setIsConfirming(true) : signOut.mutate}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('auth.signOutWarning.title', { count: pendingCount })}
          message={t('auth.signOutWarning.message')}
          confirmLabel={t('auth.signOutWarning.confirm')}
          isLoading={signOut.isPending}
          onConfirm={signOut.mutate}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
