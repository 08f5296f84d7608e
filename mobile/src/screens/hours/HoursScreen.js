import { useTranslation } from 'react-i18next';
import { suggestTimesForDate } from '@dutytap/domain/entry-draft';
import { FloatingButton } from '../../components/FloatingButton';
import { TabScreen } from '../../components/TabScreen';
import { useMember } from '../../hooks/useMember';
import { MemberHoursList } from './MemberHoursList';
import { TeamHoursList } from './TeamHoursList';
import { useHoursSelection } from './useHoursSelection';

export function HoursScreen({ navigation }) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const selection = useHoursSelection();
  const { date, today, isTeam, userId } = selection;

  function openEntryForm() {
    const times = suggestTimesForDate(date < today ? date : today, timeZone);
    navigation.navigate('EntryForm', { initialValues: { userId, ...times } });
  }

  return (
    <TabScreen>
      {userId ? <MemberHoursList selection={selection} /> : <TeamHoursList selection={selection} />}
      {isTeam && <FloatingButton label={t('hours.addEntry')} onPress={openEntryForm} />}
    </TabScreen>
  );
}
