import { useTranslation } from 'react-i18next';
import { invitationFieldsSchema } from '@dutytap/domain/schemas/invitations';
import { FormDialog } from '../../components/FormDialog';
import { FormTextField } from '../../components/FormTextField';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { MailLanguageField } from './MailLanguageField';
import { RoleField } from './RoleField';

export function InviteDialog({ onInvited, onClose }) {
  const { t, i18n } = useTranslation();
  const form = useSchemaForm(invitationFieldsSchema, {
    displayName: '',
    email: '',
    role: 'staff',
    language: i18n.language,
  });
  const mutation = useCompanyMutation(
    (fields, { api, clientId }) => api.post('/invitations', { ...fields, clientId }),
    {
      onSuccess: (invitation) => onInvited([invitation]),
    },
  );
  return (
    <FormDialog
      title={t('invitations.inviteMember')}
      submitLabel={t('invitations.invite')}
      feature="invitations"
      form={form}
      mutation={mutation}
      onClose={onClose}
    >
      <FormTextField name="displayName" label={t('common.personName')} autoComplete="off" autoFocus />
      <FormTextField name="email" type="email" label={t('common.email')} autoComplete="off" />
      <RoleField />
      <MailLanguageField />
    </FormDialog>
  );
}
