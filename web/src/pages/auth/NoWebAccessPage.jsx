import { mdiAccountLockOutline, mdiCellphone } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '../../components/SignOutButton';
import { AuthLayout } from './AuthLayout';

/** For a user who manages no company. `isMember` is true for staff, and false without an active membership. */
export function NoWebAccessPage({ isMember }) {
  const { t } = useTranslation();
  const keyPrefix = isMember ? 'auth.useApp' : 'auth.noCompany';
  return (
    <AuthLayout
      icon={isMember ? mdiCellphone : mdiAccountLockOutline}
      title={t(`${keyPrefix}.title`)}
      description={t(`${keyPrefix}.description`)}
    >
      <SignOutButton variant="outlined" />
    </AuthLayout>
  );
}
