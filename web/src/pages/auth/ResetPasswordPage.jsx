import { mdiCheck, mdiLinkOff } from '@mdi/js';
import { Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';
import { newPasswordSchema } from '@dutytap/domain/schemas/password-reset';
import { PageForm } from '../../components/PageForm';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { sendRequest } from '../../services/http-client';
import { AuthLayout } from './AuthLayout';
import { isInvalidLinkError } from './link-errors';
import { PasswordField } from './PasswordField';

export function ResetPasswordPage() {
  const { t } = useTranslation();
  const [searchParams] = useSearchParams();
  const resetToken = searchParams.get('token');
  const form = useSchemaForm(newPasswordSchema, { password: '' });
  const mutation = useMutation({
    mutationFn: ({ password }) =>
      sendRequest({ method: 'POST', url: '/auth/reset-password', data: { resetToken, password } }),
  });

  if (mutation.isSuccess) {
    return (
      <AuthLayout
        icon={mdiCheck}
        tone="success"
        title={t('auth.resetPassword.doneTitle')}
        description={t('auth.resetPassword.doneDescription')}
      >
        <Button variant="outlined" component={Link} to="/">
          {t('auth.signInOnWeb')}
        </Button>
      </AuthLayout>
    );
  }
  if (!resetToken || isInvalidLinkError(mutation.error)) {
    return (
      <AuthLayout
        icon={mdiLinkOff}
        tone="warning"
        title={t('auth.invalidLink')}
        description={t('auth.resetPassword.invalidDescription')}
      >
        <Button variant="contained" component={Link} to="/forgot-password">
          {t('auth.resetPassword.requestNewLink')}
        </Button>
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title={t('auth.resetPassword.title')} description={t('auth.resetPassword.description')}>
      <PageForm form={form} mutation={mutation} feature="auth" submitLabel={t('auth.resetPassword.submit')}>
        <PasswordField isNewPassword />
      </PageForm>
    </AuthLayout>
  );
}
