import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ScreenBackground } from '../../components/ScreenBackground';
import { ScrollContent } from '../../components/ScrollContent';
import { StateMessage } from '../../components/StateMessage';
import { useBiometricSetup } from '../../hooks/useBiometricSetup';

export function BiometricOfferScreen() {
  const { t } = useTranslation();
  const { isPrompting, enableUnlock, disableUnlock } = useBiometricSetup();
  return (
    <ScreenBackground>
      <ScrollContent isCentered>
        <StateMessage
          icon="face-recognition"
          title={t('auth.biometricOffer.title')}
          description={t('auth.biometricOffer.description')}
        />
        <ActionButton
          label={t('auth.biometricOffer.accept')}
          isLoading={isPrompting}
          onPress={enableUnlock}
        />
        <ActionButton variant="text" label={t('auth.biometricOffer.decline')} onPress={disableUnlock} />
      </ScrollContent>
    </ScreenBackground>
  );
}
