import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listAllowedTransitions } from '@dutytap/domain/defects';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/ToastHost';
import { TAP_LOCK_MS } from '../../constants/interaction';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useMember } from '../../hooks/useMember';
import { useRuntime } from '../../hooks/useRuntime';
import { cacheDefectDetail } from '../../services/api/content-cache';
import { AssigneeSheet } from './AssigneeSheet';

const ACTION_ICONS = {
  assign: 'account-arrow-right-outline',
  reassign: 'account-switch-outline',
  start: 'wrench-outline',
  resolve: 'check',
  reopen: 'restore',
  close: 'lock-outline',
};

const PRIMARY_ACTION_BY_STATUS = {
  open: 'assign',
  assigned: 'start',
  in_progress: 'resolve',
  resolved: 'close',
};

/** A button for each transition of `defect` that the member may make. */
export function DefectTransitions({ defect }) {
  const { t } = useTranslation();
  const member = useMember();
  const { queryClient } = useRuntime();
  const getErrorMessage = useErrorMessage('defects');
  const [promptedStatus, setPromptedStatus] = useState(null);
  const closePrompt = () => setPromptedStatus(null);
  const transition = useCompanyMutation(
    (fields, { api, clientId }) => api.post(`/defects/${defect.id}/transition`, { ...fields, clientId }),
    {
      async onSuccess(updatedDefect) {
        await cacheDefectDetail(queryClient, member, updatedDefect);
        showToast(t('defects.statusChanged', { status: t(`defects.statuses.${updatedDefect.status}`) }));
        // The mutation stays pending, and the buttons disabled, until this callback resolves.
        await new Promise((resolve) => setTimeout(resolve, TAP_LOCK_MS));
      },
    },
  );

  function sendTransition(toStatus, assigneeId) {
    closePrompt();
    transition.mutate({ fromStatus: defect.status, toStatus, assigneeId });
  }

  function handlePress(toStatus) {
    if (toStatus === 'assigned' || toStatus === 'closed') {
      setPromptedStatus(toStatus);
    } else {
      sendTransition(toStatus);
    }
  }

  const allowedTransitions = listAllowedTransitions(member, defect);
  return (
    <>
      {transition.isError && <Notice message={getErrorMessage(transition.error)} />}
      {allowedTransitions.length > 0 && (
        <ButtonRow>
          {allowedTransitions.map(({ action, toStatus }) => (
            <ActionButton
              key={action}
              variant={action === PRIMARY_ACTION_BY_STATUS[defect.status] ? 'filled' : 'outlined'}
              icon={ACTION_ICONS[action]}
              label={t(`defects.actions.${action}`)}
              isLoading={transition.isPending && transition.variables.toStatus === toStatus}
              isDisabled={transition.isPending}
              onPress={() => handlePress(toStatus)}
            />
          ))}
        </ButtonRow>
      )}
      {promptedStatus === 'assigned' && (
        <AssigneeSheet
          currentAssigneeId={defect.assigneeId}
          onSelect={(assigneeId) => sendTransition('assigned', assigneeId)}
          onDismiss={closePrompt}
        />
      )}
      {promptedStatus === 'closed' && (
        <ConfirmSheet
          title={t('defects.close.title')}
          message={t('defects.close.message')}
          confirmLabel={t('defects.close.confirm')}
          onConfirm={() => sendTransition('closed')}
          onDismiss={closePrompt}
        />
      )}
    </>
  );
}
