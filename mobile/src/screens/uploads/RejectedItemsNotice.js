import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useQueueGroups } from '../../hooks/useQueueGroups';

export function RejectedItemsNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useQueueGroups().rejectedItems.length;
  if (count === 0) {
    return null;
  }
  return (
    <Notice message={t('uploads.rejectedNotice', { count })} onPress={() => navigation.navigate('Uploads')} />
  );
}
