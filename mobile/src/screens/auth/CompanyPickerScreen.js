import { useTranslation } from 'react-i18next';
import { BrandHeader } from '../../components/BrandHeader';
import { CompanyList } from '../../components/CompanyList';
import { ScreenBackground } from '../../components/ScreenBackground';
import { ScrollContent } from '../../components/ScrollContent';
import { SignOutButton } from '../../components/SignOutButton';

export function CompanyPickerScreen() {
  const { t } = useTranslation();
  return (
    <ScreenBackground>
      <ScrollContent isCentered>
        <BrandHeader subtitle={t('auth.pickCompany')} />
        <CompanyList />
        <SignOutButton />
      </ScrollContent>
    </ScreenBackground>
  );
}
