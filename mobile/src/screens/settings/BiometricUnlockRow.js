import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import { useBiometricSetup } from '../../hooks/useBiometricSetup';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';

export function BiometricUnlockRow() {
  const { t } = useTranslation();
  const { biometricAuthenticator } = useRuntime();
  const isEnabled = useSession().biometricEnabled === true;
  const { isPrompting, enableUnlock, disableUnlock } = useBiometricSetup();
  // Foregrounding refetches every query, which detects an enrollment in the system settings.
  const { data: isEnrolled = true } = useQuery({
    queryKey: ['biometric-enrollment'],
    queryFn: () => biometricAuthenticator.isEnrolled(),
  });
  const stateText = isEnabled ? t('settings.biometricUnlock.on') : t('settings.biometricUnlock.off');

  return (
    <SwitchRow
      isChecked={isEnabled}
      disabled={isPrompting}
      icon="face-recognition"
      title={t('settings.biometricUnlock.title')}
      description={isEnrolled ? stateText : t('settings.biometricUnlock.notEnrolled')}
      onPress={isEnabled ? disableUnlock : enableUnlock}
    />
  );
}
