import { mdiEmailCheckOutline } from '@mdi/js';
import { Button, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { requestPasswordResetSchema } from '@dutytap/domain/schemas/password-reset';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { PageForm } from '../../components/PageForm';
import { QueryStatus } from '../../components/QueryStatus';
import { useCapabilitiesQuery } from '../../hooks/useCapabilitiesQuery';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { sendRequest } from '../../services/http-client';
import { AuthLayout } from './AuthLayout';

export function ForgotPasswordPage() {
  const { t, i18n } = useTranslation();
  const capabilitiesQuery = useCapabilitiesQuery();
  const form = useSchemaForm(requestPasswordResetSchema, { email: '' });
  const mutation = useMutation({
    mutationFn: ({ email }) =>
      sendRequest({
        method: 'POST',
        url: '/auth/request-password-reset',
        data: { email, language: i18n.language },
      }),
  });

  if (mutation.isSuccess) {
    return (
      <AuthLayout
        icon={mdiEmailCheckOutline}
        tone="success"
        title={t('auth.forgotPassword.sentTitle')}
        description={t('auth.forgotPassword.sentDescription', { email: mutation.variables.email })}
      >
        <Button variant="outlined" onClick={() => mutation.reset()}>
          {t('auth.forgotPassword.sendAgain')}
        </Button>
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title={t('auth.forgotPassword.title')}>
      <QueryStatus queries={[capabilitiesQuery]}>
        {({ canSendEmail }) =>
          canSendEmail ? (
            <PageForm
              form={form}
              mutation={mutation}
              feature="auth"
              submitLabel={t('auth.forgotPassword.submit')}
            >
              <Typography color="textSecondary">{t('auth.forgotPassword.description')}</Typography>
              <FormTextField
                name="email"
                type="email"
                label={t('common.email')}
                autoComplete="username"
                autoFocus
              />
            </PageForm>
          ) : (
            <Notice>{t('auth.errors.email_not_configured')}</Notice>
          )
        }
      </QueryStatus>
      <Button component={Link} to="/">
        {t('auth.backToSignIn')}
      </Button>
    </AuthLayout>
  );
}
