import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS } from '../constants/theme';
import { IconAction } from './IconAction';

/** `title` between two arrows. `previousLabel` and `nextLabel` are for screen readers. */
export function PeriodNavigator({
  title,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
  onPressTitle,
  color,
}) {
  const { colors } = useTheme();
  const foreground = color ?? colors.onSurface;
  const titleText = (
    <Text variant="titleMedium" aria-live="polite" style={[styles.title, { color: foreground }]}>
      {title}
    </Text>
  );
  return (
    <View style={styles.row}>
      <IconAction icon="chevron-left" label={previousLabel} color={foreground} onPress={() => onPrevious()} />
      {onPressTitle ? (
        <TouchableRipple borderless role="button" onPress={() => onPressTitle()} style={styles.titleArea}>
          {titleText}
        </TouchableRipple>
      ) : (
        <View style={styles.titleArea}>{titleText}</View>
      )}
      <IconAction icon="chevron-right" label={nextLabel} color={foreground} onPress={() => onNext()} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  titleArea: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: RADIUS.md },
  title: { textAlign: 'center' },
});
