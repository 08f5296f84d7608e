import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme';
import { IconAction } from './IconAction';
import { ScreenBackground } from './ScreenBackground';

/** The frame of a screen above the tabs: Back, `title` and an optional `headerAction` (an IconAction). */
export function StackScreen({ title, headerAction, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenBackground>
      <View style={styles.header}>
        <IconAction icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
        <Text variant="titleLarge" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <View style={styles.headerAction}>{headerAction}</View>
      </View>
      {children}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  title: { flex: 1, textAlign: 'center' },
  headerAction: { minWidth: MIN_TOUCH_SIZE },
});
