import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@dutytap/domain/formatting';
import { ListRow } from '../../components/ListRow';
import { useQueueItems } from '../../hooks/useQueueItems';

function describeQueue(items, t) {
  if (items.length === 0) {
    return t('uploads.empty.title');
  }
  const pendingCount = items.filter((item) => item.status === 'pending').length;
  const rejectedCount = items.length - pendingCount;
  return joinDetails([
    pendingCount > 0 && t('settings.uploads.pending', { count: pendingCount }),
    rejectedCount > 0 && t('uploads.rejectedNotice', { count: rejectedCount }),
  ]);
}

export function UploadsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useQueueItems();
  return (
    <ListRow
      icon="cloud-upload-outline"
      title={t('uploads.title')}
      description={describeQueue(items, t)}
      onPress={() => navigation.navigate('Uploads')}
    />
  );
}
