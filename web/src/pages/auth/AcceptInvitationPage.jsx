import { mdiCellphoneCheck, mdiLinkOff, mdiLockReset } from '@mdi/js';
import { Button } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';
import { QueryStatus } from '../../components/QueryStatus';
import { sendRequest } from '../../services/http-client';
import { AcceptInvitationForm } from './AcceptInvitationForm';
import { AuthLayout } from './AuthLayout';
import { isInvalidLinkError } from './link-errors';

export function AcceptInvitationPage() {
  const { t } = useTranslation();
  const [searchParams] = useSearchParams();
  const invitationToken = searchParams.get('token');
  const [hasJoinedAsStaff, setHasJoinedAsStaff] = useState(false);
  const invitationQuery = useQuery({
    queryKey: ['/auth/look-up-invitation', invitationToken],
    queryFn: () =>
      sendRequest({ method: 'POST', url: '/auth/look-up-invitation', data: { invitationToken } }),
    enabled: !hasJoinedAsStaff,
  });
  const invitation = invitationQuery.data;
  const textValues = {
    company: invitation?.companyName,
    name: invitation?.displayName,
    email: invitation?.email,
  };

  if (hasJoinedAsStaff) {
    return (
      <AuthLayout
        icon={mdiCellphoneCheck}
        tone="success"
        title={t('auth.invitation.doneTitle', textValues)}
        description={t('auth.invitation.doneDescription', textValues)}
      />
    );
  }
  if (isInvalidLinkError(invitationQuery.error)) {
    return (
      <AuthLayout
        icon={mdiLinkOff}
        tone="warning"
        title={t('auth.invalidLink')}
        description={t('auth.invitation.invalidDescription')}
      >
        <Button variant="outlined" component={Link} to="/">
          {t('auth.signInOnWeb')}
        </Button>
      </AuthLayout>
    );
  }
  if (!invitation) {
    return (
      <AuthLayout title={t('auth.invitation.loadingTitle')}>
        <QueryStatus queries={[invitationQuery]} />
      </AuthLayout>
    );
  }

  const title = t('auth.invitation.title', textValues);
  const description = t(`auth.invitation.descriptions.${invitation.accountStatus}`, textValues);
  if (invitation.accountStatus === 'password_reset_required') {
    return (
      <AuthLayout icon={mdiLockReset} tone="warning" title={title} description={description}>
        <Button variant="contained" component={Link} to="/forgot-password">
          {t('auth.invitation.resetPassword')}
        </Button>
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title={title} description={description}>
      <AcceptInvitationForm
        invitation={invitation}
        invitationToken={invitationToken}
        onJoinedAsStaff={() => setHasJoinedAsStaff(true)}
        onError={() => invitationQuery.refetch()}
      />
      {invitation.accountStatus === 'existing' && (
        <Button component={Link} to="/forgot-password">
          {t('auth.forgotPassword.title')}
        </Button>
      )}
    </AuthLayout>
  );
}
