import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@dutytap/domain/formatting';
import { ChipRow, FilterChip } from '../../components/FilterChip';
import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/OptionSheet';
import { useCompanyQuery } from '../../hooks/useCompanyQuery';
import { useMemberOptions } from '../../hooks/useMemberOptions';

function MemberFilter({ userId, onChange }) {
  const { t } = useTranslation();
  const { memberOptions, membersQuery } = useMemberOptions({ includesInactive: true });
  const [isOpen, setIsOpen] = useState(false);
  const options = [{ value: null, label: t('hours.everyone') }, ...memberOptions];
  return (
    <>
      <FilterChip
        icon="account-search-outline"
        label={options.find(({ value }) => value === userId)?.label ?? t('common.member')}
        isSelected={userId !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          isSearchable
          title={t('common.member')}
          options={options}
          value={userId}
          optionsQuery={membersQuery}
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
