import { StyleSheet, View } from 'react-native';
import { Chip, Switch, Text } from 'react-native-paper';

export function PanelSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Text variant="titleSmall">{title}</Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

export function PanelButton({ label, isSelected = false, onPress }) {
  return (
    <Chip compact mode="outlined" selected={isSelected} accessibilityLabel={label} onPress={() => onPress()}>
      {label}
    </Chip>
  );
}

export function PanelSwitch({ label, value, onChange }) {
  return (
    <View style={styles.switchRow}>
      <Text variant="bodyMedium">{label}</Text>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingHorizontal: 20, paddingVertical: 12 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  switchRow: { width: '100%', flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
