import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { matchesSearch } from '@dutytap/domain/search';
import { SPACING } from '../constants/theme';
import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';
import { QueryFallback } from './QueryStatus';
import { SearchField } from './SearchField';
import { SecondaryText } from './SecondaryText';

function OptionRow({ option, isSelected, onPress }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={option.icon}
      title={option.label}
      description={option.description}
      trailing={isSelected && <Icon source="check" size={24} color={colors.primary} />}
      onPress={onPress}
    />
  );
}

/**
 * A single choice among `options`, each `{ value, label, description?, icon? }`. A choice calls
 * `onSelect(value)` and then `onDismiss`. `renderFooter(searchText)` adds content below the options.
 * While an `optionsQuery` has no data, its loading or error state replaces the options.
 */
export function OptionSheet({
  title,
  options,
  optionsQuery,
  value,
  isSearchable = false,
  renderFooter,
  onSelect,
  onDismiss,
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  function selectOption(option) {
    onSelect(option.value);
    onDismiss();
  }

  if (optionsQuery && !optionsQuery.data) {
    return (
      <BottomSheet title={title} onDismiss={onDismiss}>
        <QueryFallback query={optionsQuery} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={title} hasOwnScrolling onDismiss={onDismiss}>
      {isSearchable && <SearchField value={searchText} onChange={setSearchText} style={styles.searchField} />}
      <FlatList
        data={options.filter((option) => matchesSearch(option.label, searchText))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <OptionRow option={item} isSelected={item.value === value} onPress={() => selectOption(item)} />
        )}
        ListEmptyComponent={<SecondaryText style={styles.emptyText}>{t('common.noMatches')}</SecondaryText>}
        ListFooterComponent={renderFooter?.(searchText)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
  emptyText: { padding: SPACING.md, textAlign: 'center' },
});
