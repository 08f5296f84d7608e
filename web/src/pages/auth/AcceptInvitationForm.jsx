import { TextField } from '@mui/material';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { hasPermission } from '@dutytap/domain/permissions';
import { currentPasswordSchema } from '@dutytap/domain/schemas/invitations';
import { newPasswordSchema } from '@dutytap/domain/schemas/password-reset';
import { PageForm } from '../../components/PageForm';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { sendRequest } from '../../services/http-client';
import { signInWithInvitation } from '../../services/session-service';
import { selectCompany } from '../../stores/preference-store';
import { PasswordField } from './PasswordField';

export function AcceptInvitationForm({ invitation, invitationToken, onJoinedAsStaff, onError }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const queryClient = useQueryClient();
  const isNewAccount = invitation.accountStatus === 'new';
  const form = useSchemaForm(isNewAccount ? newPasswordSchema : currentPasswordSchema, { password: '' });

  async function acceptAndSignIn({ password }) {
    await signInWithInvitation({ invitationToken, password });
    // A cached company list lacks the new company.
    queryClient.removeQueries({ type: 'inactive' });
    selectCompany(invitation.companyId);
    await navigate('/', { replace: true });
  }

  // No cookie is set, so accepting at the admin's computer leaves the admin signed in.
  async function acceptAsStaff({ password }) {
    await sendRequest({
      method: 'POST',
      url: '/auth/accept-invitation',
      data: { invitationToken, password },
    });
    onJoinedAsStaff();
  }

  const mutation = useMutation({
    mutationFn: hasPermission(invitation.role, 'useWebPlatform') ? acceptAndSignIn : acceptAsStaff,
    onError,
  });

  return (
    <PageForm form={form} mutation={mutation} feature="auth" submitLabel={t('auth.invitation.submit')}>
      <TextField
        label={t('common.email')}
        value={invitation.email}
        autoComplete="username"
        slotProps={{ input: { readOnly: true } }}
      />
      <PasswordField isNewPassword={isNewAccount} />
    </PageForm>
  );
}
