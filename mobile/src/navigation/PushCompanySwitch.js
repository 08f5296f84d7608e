import { usePreventRemoveContext } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { useMember } from '../hooks/useMember';
import { usePush } from '../hooks/usePush';
import { useSession } from '../hooks/useSession';

/** Switches to the company of a tapped push. That unmounts every screen, so unsaved input needs consent. */
export function PushCompanySwitch() {
  const { t } = useTranslation();
  const { pushRouter } = usePush();
  const { target } = useStore(pushRouter.store);
  const { companyId } = useMember();
  const { companies } = useSession();
  const { preventedRoutes } = usePreventRemoveContext();
  const hasUnsavedInput = Object.values(preventedRoutes).some(({ preventRemove }) => preventRemove);
  const otherCompany = companies.find(({ id }) => id === target?.companyId && id !== companyId);

  useEffect(() => {
    if (otherCompany && !hasUnsavedInput) {
      pushRouter.selectTargetCompany();
    }
  }, [hasUnsavedInput, otherCompany, pushRouter]);

  if (!otherCompany || !hasUnsavedInput) {
    return null;
  }
  return (
    <ConfirmSheet
      title={t('common.discardChanges.title')}
      message={t('notifications.switchWarning', { company: otherCompany.name })}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.discardChanges.keepEditing')}
      onConfirm={pushRouter.selectTargetCompany}
      onDismiss={pushRouter.clearTarget}
    />
  );
}
