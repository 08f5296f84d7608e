import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { useErrorMessage } from '../../hooks/useErrorMessage';

/** Shows why `queueItem` was rejected and opens Uploads. Renders nothing without a rejected item. */
export function RejectionNotice({ queueItem, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage('uploads');
  if (!queueItem || queueItem.status === 'pending') {
    return null;
  }
  const { defectId, photos } = queueItem.payload;
  const reason = getErrorMessage({ code: queueItem.errorCode });
  const message =
    defectId && photos.length > 0
      ? t('uploads.photosNotSent', { count: photos.length, reason })
      : t('uploads.notSent', { reason });
  return (
    <View style={style}>
      <Notice message={message} onPress={() => navigation.navigate('Uploads')} />
    </View>
  );
}
