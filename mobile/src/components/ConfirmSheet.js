import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { SecondaryText } from './SecondaryText';

/** Asks before an action that cannot be undone. `children` appear between the message and the buttons. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isLoading,
  onConfirm,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();

  // Closing the sheet during the request would hide its failure.
  function dismissUnlessLoading() {
    if (!isLoading) {
      onDismiss();
    }
  }

  return (
    <BottomSheet title={title} onDismiss={dismissUnlessLoading}>
      <SecondaryText variant="bodyLarge">{message}</SecondaryText>
      {children}
      <ActionButton isDestructive label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      <ActionButton
        variant="outlined"
        label={cancelLabel ?? t('common.cancel')}
        isDisabled={isLoading}
        onPress={onDismiss}
      />
    </BottomSheet>
  );
}
