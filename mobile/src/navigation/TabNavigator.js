import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme';
import { ClockScreen } from '../screens/clock/ClockScreen';
import { DefectsScreen } from '../screens/defects/DefectsScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { HoursScreen } from '../screens/hours/HoursScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 64;

const TABS = [
  { name: 'Clock', component: ClockScreen, labelKey: 'common.tabs.clock', icon: 'clock' },
  { name: 'Hours', component: HoursScreen, labelKey: 'common.tabs.hours', icon: 'chart-box' },
  { name: 'Schedule', component: ScheduleScreen, labelKey: 'common.tabs.schedule', icon: 'calendar-month' },
  { name: 'Defects', component: DefectsScreen, labelKey: 'common.tabs.defects', icon: 'wrench' },
  { name: 'Feed', component: FeedScreen, labelKey: 'common.tabs.feed', icon: 'forum' },
];

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.onSurfaceVariant,
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: [fonts.labelMedium, styles.label],
    tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
  };
  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {TABS.map(({ name, component, labelKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ focused, color }) => (
              <Icon source={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: SPACING.xs },
  label: { marginHorizontal: -SPACING.xs },
});
