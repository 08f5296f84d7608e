import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { showToast } from '../../components/ToastHost';
import { useRuntime } from '../../hooks/useRuntime';

export function ForgotPasswordButton() {
  const { t, i18n } = useTranslation();
  const { apiConfig } = useRuntime();

  async function openResetPage() {
    try {
      await Linking.openURL(`${apiConfig.baseUrl}/web/forgot-password?language=${i18n.language}`);
    } catch {
      showToast(t('auth.browserUnavailable'), 'error');
    }
  }

  return <ActionButton variant="text" label={t('auth.forgotPassword')} onPress={openResetPage} />;
}
