import { useTranslation } from 'react-i18next';
import { Searchbar, useTheme } from 'react-native-paper';

export function SearchField({ value, onChange, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Searchbar
      value={value}
      onChangeText={onChange}
      placeholder={t('common.search')}
      searchAccessibilityLabel={t('common.search')}
      clearAccessibilityLabel={t('common.clearSearch')}
      placeholderTextColor={colors.onSurfaceVariant}
      autoCorrect={false}
      style={[{ backgroundColor: colors.surfaceVariant }, style]}
    />
  );
}
