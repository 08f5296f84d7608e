import { View } from 'react-native';
import { useHasOpenSheet } from '../hooks/useOpenSheets';

/**
 * Hides `children` from screen readers while a BottomSheet is open. The sheet cannot do that itself:
 * `accessibilityViewIsModal` exists only on iOS, and hides only sibling views.
 */
export function SheetUnderlay({ style, children }) {
  const hasOpenSheet = useHasOpenSheet();
  // A collapsable view would reattach its native children whenever `aria-hidden` changes.
  return (
    <View collapsable={false} aria-hidden={hasOpenSheet} style={style}>
      {children}
    </View>
  );
}
