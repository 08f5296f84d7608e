import { Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { loginSchema } from '@dutytap/domain/schemas/auth';
import { FormTextField } from '../../components/FormTextField';
import { PageForm } from '../../components/PageForm';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { signIn } from '../../services/session-service';
import { AuthLayout } from './AuthLayout';
import { PasswordField } from './PasswordField';

export function SignInPage({ isSessionExpired }) {
  const { t } = useTranslation();
  const form = useSchemaForm(loginSchema, { email: '', password: '' });
  const mutation = useMutation({ mutationFn: signIn });
  return (
    <AuthLayout
      title={t('auth.signIn')}
      description={t(isSessionExpired ? 'auth.sessionExpired' : 'auth.signInDescription')}
    >
      <PageForm form={form} mutation={mutation} feature="auth" submitLabel={t('auth.signIn')}>
        <FormTextField
          name="email"
          type="email"
          label={t('common.email')}
          autoComplete="username"
          autoFocus
        />
        <PasswordField />
      </PageForm>
      <Button component={Link} to="/forgot-password">
        {t('auth.forgotPassword.title')}
      </Button>
    </AuthLayout>
  );
}
