import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useClockState } from '../../hooks/useClockState';

/** The Settings row that opens tag registration. */
export function NfcTagsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serverTime, tags } = useClockState();
  const activeTagCount = tags.filter((tag) => tag.active).length;
  return (
    <ListRow
      icon="nfc"
      title={t('nfc.registration.title')}
      description={serverTime && t('nfc.tags.activeCount', { count: activeTagCount })}
      onPress={() => navigation.navigate('RegisterTag')}
    />
  );
}
