import { Checkbox, FormControlLabel } from '@mui/material';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { MAX_BULK_INVITATION_COUNT } from '@dutytap/domain/schemas/invitations';
import { mailLanguageSchema } from '@dutytap/domain/schemas/password-reset';
import { MINUTE_MS } from '@dutytap/domain/time';
import { FormDialog } from '../../components/FormDialog';
import { FormTextField } from '../../components/FormTextField';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useFullListQuery } from '../../hooks/useCompanyQuery';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createPastedListSchema } from '../pasted-list-schema';
import { parseInviteeList } from './invitee-list';
import { InviteePreview } from './InviteePreview';
import { MailLanguageField } from './MailLanguageField';

// The server responds after it has sent every e-mail.
const BULK_REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

function listNewInvitees(rows) {
  return rows
    .filter(({ errorCode, skipCode }) => !errorCode && !skipCode)
    .map(({ email, displayName, role }) => ({ email, displayName, role }));
}

/** Returns parseInviteeList with an added `skipCode` for members and for people with a usable invitation. */
function useRowParser(shouldReplaceInvitations) {
  const { data: members = [] } = useFullListQuery('/members');
  const { data: invitations = [] } = useFullListQuery('/invitations');
  const keptInvitations = shouldReplaceInvitations
    ? []
    : invitations.filter(({ status }) => status === 'pending');
  const skipCodeByEmail = new Map([
    ...keptInvitations.map(({ email }) => [email, 'already_invited']),
    ...members.map(({ email, active }) => [email, active ? 'already_member' : 'deactivated_member']),
  ]);
  return (text) =>
    parseInviteeList(text).map((row) => ({ ...row, skipCode: skipCodeByEmail.get(row.email) }));
}

function createFormSchema(parseRows, t) {
  const listOptions = {
    parseRows,
    isValidRow: (row) => !row.errorCode,
    listNewItems: listNewInvitees,
    maxItemCount: MAX_BULK_INVITATION_COUNT,
    feature: 'invitations',
  };
  return z.object({ language: mailLanguageSchema, invitations: createPastedListSchema(listOptions, t) });
}

export function BulkInviteDialog({ onInvited, onClose }) {
  const { t, i18n } = useTranslation();
  const [shouldReplaceInvitations, setShouldReplaceInvitations] = useState(false);
  const parseRows = useRowParser(shouldReplaceInvitations);
  const form = useSchemaForm(createFormSchema(parseRows, t), { invitations: '', language: i18n.language });
  const rows = parseRows(useWatch({ control: form.control, name: 'invitations' }));
  const inviteeCount = listNewInvitees(rows).length;
  const hasInvitedRows = rows.some(({ skipCode }) => skipCode === 'already_invited');
  const mutation = useCompanyMutation(
    (fields, { api, clientId }) =>
      api.post('/invitations/bulk', { ...fields, clientId }, { timeout: BULK_REQUEST_TIMEOUT_MS }),
    { onSuccess: ({ items }) => onInvited(items) },
  );

  return (
    <FormDialog
      maxWidth="md"
      title={t('invitations.bulk.title')}
      description={t('invitations.bulk.description')}
      submitLabel={
        inviteeCount > 0 ? t('invitations.bulk.submit', { count: inviteeCount }) : t('invitations.invite')
      }
      feature="invitations"
      form={form}
      mutation={mutation}
      onClose={onClose}
    >
      <FormTextField
        name="invitations"
        label={t('invitations.bulk.field')}
        placeholder={t('invitations.bulk.example')}
        multiline
        rows={5}
        spellCheck={false}
        autoFocus
      />
      <MailLanguageField />
      {(hasInvitedRows || shouldReplaceInvitations) && (
        <FormControlLabel
          control={<Checkbox />}
          label={t('invitations.bulk.replaceInvitations')}
          checked={shouldReplaceInvitations}
          onChange={(event, isChecked) => setShouldReplaceInvitations(isChecked)}
        />
      )}
      {rows.length > 0 && <InviteePreview rows={rows} />}
    </FormDialog>
  );
}
