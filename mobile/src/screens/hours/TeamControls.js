import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails } from '@dutytap/domain/formatting';
import { FilterChip } from '../../components/FilterChip';
import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/OptionSheet';
import { QueryFallback } from '../../components/QueryStatus';
import { BadgeRow } from '../../components/StatusBadge';
import { SPACING } from '../../constants/theme';
import { useCompanyQuery } from '../../hooks/useCompanyQuery';
import { useMemberOptions } from '../../hooks/useMemberOptions';

export function ChipRow({ children }) {
  return <BadgeRow style={styles.chipRow}>{children}</BadgeRow>;
}

function MemberFilter({ userId, onChange }) {
  const { t } = useTranslation();
  const { memberOptions, membersQuery } = useMemberOptions({ includesInactive: true });
  const [isOpen, setIsOpen] = useState(false);
  const options = [{ value: null, label: t('hours.everyone') }, ...memberOptions];
  return (
    <>
      <FilterChip
        icon="account-search-outline"
        label={options.find(({ value }) => value === userId)?.label ?? t('hours.member')}
        isSelected={userId !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          isSearchable
          title={t('hours.member')}
          options={options}
          value={userId}
          renderFooter={() => (membersQuery.data ? null : <QueryFallback query={membersQuery} />)}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function NeedsReviewNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useCompanyQuery('/team/review-count');
  if (!data?.count) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="flag-outline"
      message={joinDetails([t('hours.review.title'), data.count])}
      onPress={() => navigation.navigate('NeedsReview')}
    />
  );
}

export function TeamControls({ selection: { isTeam, userId, updateSelection } }) {
  const { t } = useTranslation();
  return (
    <>
      <ChipRow>
        <FilterChip
          label={t('hours.me')}
          isSelected={!isTeam}
          onPress={() => updateSelection({ isTeam: false })}
        />
        <FilterChip
          label={t('hours.team')}
          isSelected={isTeam}
          onPress={() => updateSelection({ isTeam: true, filterUserId: null })}
        />
        {isTeam && (
          <MemberFilter userId={userId} onChange={(filterUserId) => updateSelection({ filterUserId })} />
        )}
      </ChipRow>
      {isTeam && <NeedsReviewNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  // The margin offsets the part of each touch target that is outside its chip.
  chipRow: { columnGap: SPACING.sm, rowGap: 0, marginVertical: -6 },
});
