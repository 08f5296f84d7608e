import { createContext, useContext, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** The value is `[sheetIds, setSheetIds]`. The last of `sheetIds` is the topmost sheet. */
const OpenSheetsContext = createContext(null);

// A collapsable view would reattach its native children whenever `aria-hidden` changes.
function AccessibilityLayer({ isCovered, children }) {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

/**
 * Shows each SheetPortal above `children`, and hides everything below the topmost one from screen readers.
 * `accessibilityViewIsModal` cannot do that: it exists only on iOS, and hides only sibling views.
 */
export function SheetHost({ children }) {
  const [sheetIds, setSheetIds] = useState([]);
  return (
    <OpenSheetsContext value={[sheetIds, setSheetIds]}>
      <Portal.Host>
        <AccessibilityLayer isCovered={sheetIds.length > 0}>{children}</AccessibilityLayer>
      </Portal.Host>
    </OpenSheetsContext>
  );
}

/** Renders `children` as a modal layer of the nearest SheetHost. */
export function SheetPortal({ children }) {
  const [sheetIds, setSheetIds] = useContext(OpenSheetsContext);
  const sheetId = useId();
  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [setSheetIds, sheetId]);
  return (
    <Portal>
      <AccessibilityLayer isCovered={sheetIds.slice(0, -1).includes(sheetId)}>{children}</AccessibilityLayer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
