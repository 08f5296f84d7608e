import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useFullListQuery } from '../../hooks/useCompanyQuery';

export function MembersRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: members } = useFullListQuery('/members');
  const description = members
    ? t('settings.members.count', { count: members.filter((member) => member.active).length })
    : t('settings.members.summary');
  return (
    <ListRow
      icon="account-group-outline"
      title={t('settings.members.title')}
      description={description}
      onPress={() => navigation.navigate('Members')}
    />
  );
}
