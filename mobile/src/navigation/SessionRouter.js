import { SheetHost } from '../components/SheetHost';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useSession } from '../hooks/useSession';
import { BiometricOfferScreen } from '../screens/auth/BiometricOfferScreen';
import { CompanyPickerScreen } from '../screens/auth/CompanyPickerScreen';
import { LockScreen } from '../screens/auth/LockScreen';
import { NoAccessScreen } from '../screens/auth/NoAccessScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { listAccessibleCompanies, selectActiveCompany } from '../stores/session-store';
import { MemberRoot } from './MemberRoot';

/** Chooses the top-level screen from the session. */
export function SessionRouter() {
  const session = useSession();
  const { user, expiredUser, lock, isBiometricOfferOpen } = session;
  const company = selectActiveCompany(session);
  useLanguageSync((user ?? expiredUser)?.locale);

  if (!user || lock?.fallbackReason) {
    return <SignInScreen />;
  }
  if (lock) {
    return <LockScreen />;
  }
  if (isBiometricOfferOpen) {
    return <BiometricOfferScreen />;
  }
  if (company?.hasAccess) {
    // The key remounts every screen and sheet, so no state carries over to another company.
    return <MemberRoot key={`${user.id} ${company.id}`} user={user} company={company} />;
  }
  const canPickCompany = !company && listAccessibleCompanies(session).length > 0;
  return <SheetHost>{canPickCompany ? <CompanyPickerScreen /> : <NoAccessScreen />}</SheetHost>;
}
