import { Button } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { BaseDialog } from './BaseDialog';

export function DiscardDialog({ onDiscard, onClose }) {
  const { t } = useTranslation();
  return (
    <BaseDialog
      title={t('common.discardChanges.title')}
      description={t('common.discardChanges.message')}
      onClose={onClose}
      actions={
        <>
          <Button autoFocus onClick={onClose}>
            {t('common.discardChanges.keepEditing')}
          </Button>
          <Button variant="contained" color="error" onClick={onDiscard}>
            {t('common.discard')}
          </Button>
        </>
      }
    />
  );
}
