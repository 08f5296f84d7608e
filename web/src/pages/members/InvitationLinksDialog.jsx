import { mdiContentCopy } from '@mdi/js';
import { Button, IconButton, InputAdornment, TextField } from '@mui/material';
import Papa from 'papaparse';
import { useTranslation } from 'react-i18next';
import { INVITATION_LIFETIME_DAYS } from '@dutytap/domain/schemas/invitations';
import { BaseDialog } from '../../components/BaseDialog';
import { Icon } from '../../components/Icon';
import { showToast } from '../../stores/toast-store';

function formatSpreadsheetRows(invitations) {
  const rows = invitations.map(({ displayName, email, invitationUrl }) => [
    displayName,
    email,
    invitationUrl,
  ]);
  return Papa.unparse(rows, { delimiter: '\t', escapeFormulae: true });
}

export function InvitationLinksDialog({ invitations, onClose }) {
  const { t } = useTranslation();
  const isBulk = invitations.length > 1;
  const keyPrefix = isBulk ? 'invitations.links' : 'invitations.link';

  async function copyText(text) {
    try {
      await navigator.clipboard.writeText(text);
      showToast(t('invitations.copied'));
    } catch {
      showToast(t('invitations.copyFailed'), 'error');
    }
  }

  // The URLs cannot be shown again, so a stray click must not close the dialog.
  function handleClose(event, reason) {
    if (reason !== 'backdropClick') {
      onClose();
    }
  }

  function renderCopyButton({ displayName, invitationUrl }) {
    return (
      <InputAdornment position="end">
        <IconButton
          edge="end"
          aria-label={t('invitations.copyLinkFor', { name: displayName })}
          onClick={() => copyText(invitationUrl)}
        >
          <Icon path={mdiContentCopy} />
        </IconButton>
      </InputAdornment>
    );
  }

  return (
    <BaseDialog
      maxWidth="sm"
      title={t(`${keyPrefix}.title`)}
      description={t(`${keyPrefix}.description`, { days: INVITATION_LIFETIME_DAYS })}
      onClose={handleClose}
      actions={
        <>
          {isBulk && (
            <Button onClick={() => copyText(formatSpreadsheetRows(invitations))}>
              {t('invitations.copyAll')}
            </Button>
          )}
          <Button variant="contained" onClick={onClose}>
            {t('common.done')}
          </Button>
        </>
      }
    >
      {invitations.map((invitation) => (
        <TextField
          key={invitation.id}
          label={invitation.displayName}
          helperText={invitation.email}
          value={invitation.invitationUrl}
          onFocus={(event) => event.target.select()}
          slotProps={{ input: { readOnly: true, endAdornment: renderCopyButton(invitation) } }}
        />
      ))}
    </BaseDialog>
  );
}
