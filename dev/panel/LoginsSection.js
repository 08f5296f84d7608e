import { Text } from 'react-native-paper';
import { formatTestLogins } from '../test-logins.js';
import { PanelSection } from './PanelControls.js';

export function LoginsSection() {
  return (
    <PanelSection title="Test logins">
      <Text selectable variant="bodySmall">
        {formatTestLogins()}
      </Text>
    </PanelSection>
  );
}
