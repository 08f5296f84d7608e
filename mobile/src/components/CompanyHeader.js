import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { joinDetails } from '@dutytap/domain/formatting';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import { useMember } from '../hooks/useMember';
import { CompanySheet } from './CompanyList';
import { IconAction } from './IconAction';
import { RoleBadge } from './StatusBadge';

export function CompanyHeader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { company, role } = useMember();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.header}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={t('common.switchCompany')}
        aria-valuetext={joinDetails([company.name, t(`common.roles.${role}`)])}
        onPress={() => setIsSheetOpen(true)}
        style={styles.switcher}
      >
        <View style={styles.switcherContent}>
          <Text variant="titleLarge" numberOfLines={1} style={styles.companyName}>
            {company.name}
          </Text>
          <Icon source="chevron-down" size={24} color={colors.onSurfaceVariant} />
          <RoleBadge role={role} />
        </View>
      </TouchableRipple>
      <IconAction
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
      {isSheetOpen && <CompanySheet onDismiss={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
  switcher: { flexShrink: 1, borderRadius: RADIUS.md },
  switcherContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
  },
  companyName: { flexShrink: 1 },
});
