import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@dutytap/domain/formatting';
import { ListRow } from '../../components/ListRow';
import { useQueueGroups } from '../../hooks/useQueueGroups';

function describeQueue(pendingCount, rejectedCount, t) {
  if (pendingCount === 0 && rejectedCount === 0) {
    return t('uploads.empty.title');
  }
  return joinDetails([
    pendingCount > 0 && t('settings.uploads.pending', { count: pendingCount }),
    rejectedCount > 0 && t('uploads.rejectedNotice', { count: rejectedCount }),
  ]);
}

export function UploadsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pendingItems, rejectedItems } = useQueueGroups();
  return (
    <ListRow
      icon="cloud-upload-outline"
      title={t('uploads.title')}
      description={describeQueue(pendingItems.length, rejectedItems.length, t)}
      onPress={() => navigation.navigate('Uploads')}
    />
  );
}
