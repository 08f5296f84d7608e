import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { QueryFallback, StaleDataNotice } from '../../components/QueryStatus';
import { ScrollContent } from '../../components/ScrollContent';
import { SecondaryText } from '../../components/SecondaryText';
import { StackScreen } from '../../components/StackScreen';
import { usePush } from '../../hooks/usePush';
import { useRuntime } from '../../hooks/useRuntime';
import { PreferenceRow } from './PreferenceRow';
import { useIsPermissionDenied, usePreferencesQuery } from './useNotificationSettings';

const PUSH_TYPES = [
  { type: 'defectAssigned', icon: 'wrench-outline' },
  { type: 'defectResolved', icon: 'check-circle-outline' },
  { type: 'shiftChanged', icon: 'calendar-clock-outline' },
];

function PermissionHint() {
  const { t } = useTranslation();
  const { runInBackground } = useRuntime();
  const { pushRegistration } = usePush();
  return (
    <>
      <Notice tone="warning" icon="bell-off-outline" message={t('notifications.permissionHint')} />
      <ActionButton
        icon="bell-outline"
        label={t('notifications.allow')}
        onPress={() => runInBackground(pushRegistration.enablePushes())}
      />
    </>
  );
}

function PreferenceList() {
  const { t } = useTranslation();
  const query = usePreferencesQuery();
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  return (
    <>
      <StaleDataNotice query={query} />
      <ListCard>
        {PUSH_TYPES.map(({ type, icon }) => (
          <PreferenceRow key={type} type={type} icon={icon} savedValue={query.data[type]} />
        ))}
      </ListCard>
      <SecondaryText>{t('notifications.scope')}</SecondaryText>
    </>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const isPermissionDenied = useIsPermissionDenied();
  return (
    <StackScreen title={t('notifications.title')}>
      <ScrollContent>
        {isPermissionDenied && <PermissionHint />}
        <PreferenceList />
      </ScrollContent>
    </StackScreen>
  );
}
