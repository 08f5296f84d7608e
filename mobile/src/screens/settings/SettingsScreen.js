import { useTranslation } from 'react-i18next';
import { InitialsAvatar } from '../../components/Avatars';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { SignOutButton } from '../../components/SignOutButton';
import { StackScreen } from '../../components/StackScreen';
import { useMember } from '../../hooks/useMember';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useMember();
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
          <ListRow
            icon="cloud-upload-outline"
            title={t('uploads.title')}
            onPress={() => navigation.navigate('Uploads')}
          />
        </ListCard>
        <SignOutButton />
      </ScrollContent>
    </StackScreen>
  );
}
