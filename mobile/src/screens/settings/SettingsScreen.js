import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasPermission } from '@dutytap/domain/permissions';
import { InitialsAvatar } from '../../components/Avatars';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { SecondaryText } from '../../components/SecondaryText';
import { SignOutButton } from '../../components/SignOutButton';
import { StackScreen } from '../../components/StackScreen';
import { useMember } from '../../hooks/useMember';
import { useRuntime } from '../../hooks/useRuntime';
import { NfcTagsRow } from '../nfc-tags/NfcTagsRow';
import { NotificationsRow } from '../notifications/NotificationsRow';
import { ActiveCompanyRow } from './ActiveCompanyRow';
import { BiometricUnlockRow } from './BiometricUnlockRow';
import { MembersRow } from './MembersRow';
import { LanguageRow, ThemeRow } from './PreferenceRows';
import { UploadsRow } from './UploadsRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion } = useRuntime();
  const { user, role } = useMember();
  const canManageNfcTags = hasPermission(role, 'manageNfcTags');
  const canManageMembers = hasPermission(role, 'manageMembers');
  return (
    <StackScreen title={t('settings.title')}>
      <ScrollContent>
        <ListCard>
          <ListRow
            leading={<InitialsAvatar name={user.displayName} tone="primary" />}
            title={user.displayName}
            description={user.email}
          />
        </ListCard>
        <ListCard>
          <ActiveCompanyRow />
          <LanguageRow />
          <ThemeRow />
          <BiometricUnlockRow />
          <NotificationsRow />
          <UploadsRow />
        </ListCard>
        {(canManageNfcTags || canManageMembers) && (
          <ListCard>
            {canManageNfcTags && <NfcTagsRow />}
            {canManageMembers && <MembersRow />}
          </ListCard>
        )}
        <SignOutButton />
        <SecondaryText variant="bodySmall" style={styles.version}>
          {t('settings.version', { version: appVersion })}
        </SecondaryText>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
