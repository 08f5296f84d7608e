import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useIsPermissionDenied, usePreferencesQuery } from './useNotificationSettings';

function summarizePreferences(preferences, t) {
  const totalCount = Object.keys(preferences).length;
  const enabledCount = Object.values(preferences).filter(Boolean).length;
  if (enabledCount === 0) {
    return t('notifications.summary.allOff');
  }
  if (enabledCount === totalCount) {
    return t('notifications.summary.allOn');
  }
  return t('notifications.summary.someOn', { enabledCount, totalCount });
}

export function NotificationsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPermissionDenied = useIsPermissionDenied();
  const { data: preferences } = usePreferencesQuery();
  const summary = preferences && summarizePreferences(preferences, t);
  return (
    <ListRow
      icon={isPermissionDenied ? 'bell-off-outline' : 'bell-outline'}
      title={t('notifications.title')}
      description={isPermissionDenied ? t('notifications.summary.permissionDenied') : summary}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
