import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/theme';
import { SectionCard } from './SectionCard';

/** A card of a few ListRows with dividers between them. */
export function ListCard({ children }) {
  return (
    <SectionCard isFlush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </SectionCard>
  );
}

/** One row of a virtualized list. Consecutive segments look like one ListCard. */
export function ListCardSegment({ isFirst, isLast, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: SPACING.md },
  segment: { overflow: 'hidden', boxShadow: '0 2px 2px rgba(0, 0, 0, 0.1)' },
  first: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  last: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
});
