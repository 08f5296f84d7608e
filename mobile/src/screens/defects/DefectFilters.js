import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFECT_FILTERS, DEFECT_STATUSES } from '@dutytap/domain/defects';
import { joinDetails } from '@dutytap/domain/formatting';
import { ChipRow, FilterChip } from '../../components/FilterChip';
import { OptionSheet } from '../../components/OptionSheet';
import { STATUS_APPEARANCE } from './DefectBadges';

/** `value` is `{ filter, status }`. A null `status` means any status. */
export function DefectFilters({ value, onChange }) {
  const { t } = useTranslation();
  const [isChoosingStatus, setIsChoosingStatus] = useState(false);
  const setStatus = (status) => onChange({ ...value, status });
  const statusLabel = value.status && t(`defects.statuses.${value.status}`);
  const statusOptions = [
    { value: null, label: t('defects.filters.anyStatus'), icon: 'filter-variant-remove' },
    ...DEFECT_STATUSES.map((status) => ({
      value: status,
      label: t(`defects.statuses.${status}`),
      icon: STATUS_APPEARANCE[status].icon,
    })),
  ];

  return (
    <ChipRow>
      {DEFECT_FILTERS.map((filter) => (
        <FilterChip
          key={filter}
          label={t(`defects.filters.${filter}`)}
          isSelected={filter === value.filter}
          onPress={() => onChange({ ...value, filter })}
        />
      ))}
      <FilterChip
        icon="filter-variant"
        label={statusLabel}
        accessibilityLabel={joinDetails([t('defects.filters.status'), statusLabel])}
        isSelected={value.status !== null}
        onPress={() => setIsChoosingStatus(true)}
      />
      {isChoosingStatus && (
        <OptionSheet
          title={t('defects.filters.status')}
          options={statusOptions}
          value={value.status}
          onSelect={setStatus}
          onDismiss={() => setIsChoosingStatus(false)}
        />
      )}
    </ChipRow>
  );
}
