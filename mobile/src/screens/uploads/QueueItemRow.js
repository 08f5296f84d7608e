import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { formatDateTime, joinDetails } from '@dutytap/domain/formatting';
import { IconAvatar } from '../../components/Avatars';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../hooks/useSession';
import { describeQueueItem } from './queue-item-descriptions';

export function QueueItemRow({ item }) {
  const { t, i18n } = useTranslation();
  const company = useSession().companies.find(({ id }) => id === item.companyId);
  const { icon, title, instant, text } = describeQueueItem(item, t);
  return (
    <ListRow
      leading={<IconAvatar icon={icon} tone={item.status === 'pending' ? 'warning' : 'error'} />}
      title={title}
      description={joinDetails([formatDateTime(instant, company.timezone, i18n.language), company.name])}
    >
      {Boolean(text) && (
        <Text selectable variant="bodyMedium">
          {text}
        </Text>
      )}
    </ListRow>
  );
}
