import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { ListRow } from './ListRow';

/** A ListRow that ends in a switch. The whole row is the touch target and the accessibility element. */
export function SwitchRow({ isChecked, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isChecked}
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch value={isChecked} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  switch: { pointerEvents: 'none' },
});
