import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEFECT_FILTERS, DEFECT_STATUSES } from '@dutytap/domain/defects';
import { FilterChip } from '../../components/FilterChip';
import { IconAction } from '../../components/IconAction';
import { OptionSheet } from '../../components/OptionSheet';
import { SPACING } from '../../constants/theme';
import { STATUS_APPEARANCE } from './DefectBadges';

/** `value` is `{ filter, status }`. A null `status` means any status. */
export function DefectFilters({ value, onChange }) {
  const { t } = useTranslation();
  const [isChoosingStatus, setIsChoosingStatus] = useState(false);
  const setStatus = (status) => onChange({ ...value, status });
  const statusOptions = [
    { value: null, label: t('defects.filters.anyStatus'), icon: 'filter-variant-remove' },
    ...DEFECT_STATUSES.map((status) => ({
      value: status,
      label: t(`defects.statuses.${status}`),
      icon: STATUS_APPEARANCE[status].icon,
    })),
  ];

  return (
    <View>
      <View style={styles.filterRow}>
        <View style={styles.chips}>
          {DEFECT_FILTERS.map((filter) => (
            <FilterChip
              key={filter}
              label={t(`defects.filters.${filter}`)}
              isSelected={filter === value.filter}
              onPress={() => onChange({ ...value, filter })}
            />
          ))}
          {value.status && (
            <FilterChip
              isSelected
              icon="close"
              label={t('defects.filters.activeStatus', { status: t(`defects.statuses.${value.status}`) })}
              onPress={() => setStatus(null)}
            />
          )}
        </View>
        <IconAction
          icon="filter-variant"
          label={t('defects.filters.status')}
          onPress={() => setIsChoosingStatus(true)}
        />
      </View>
      {isChoosingStatus && (
        <OptionSheet
          title={t('defects.filters.status')}
          options={statusOptions}
          value={value.status}
          onSelect={setStatus}
          onDismiss={() => setIsChoosingStatus(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filterRow: { flexDirection: 'row', paddingRight: SPACING.xs },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingLeft: SPACING.md },
});
