import { Portal } from 'react-native-paper';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useSession } from '../hooks/useSession';
import { CompanyPickerScreen } from '../screens/auth/CompanyPickerScreen';
import { NoAccessScreen } from '../screens/auth/NoAccessScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { listAccessibleCompanies, selectActiveCompany } from '../stores/session-store';
import { MemberRoot } from './MemberRoot';

/** Chooses the top-level screen from the session. */
export function SessionRouter() {
  const session = useSession();
  const { user } = session;
  const company = selectActiveCompany(session);
  useLanguageSync(user?.locale);

  if (!user) {
    return <SignInScreen />;
  }
  if (company?.hasAccess) {
    // The key remounts every screen and sheet, so no state carries over to another company.
    return <MemberRoot key={`${user.id} ${company.id}`} user={user} company={company} />;
  }
  const canPickCompany = !company && listAccessibleCompanies(session).length > 0;
  return <Portal.Host>{canPickCompany ? <CompanyPickerScreen /> : <NoAccessScreen />}</Portal.Host>;
}
