import { createContext, useContext, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SetSheetCountContext = createContext(null);

/** Shows each SheetPortal above `children`, and hides `children` from TalkBack while one is open. */
export function SheetHost({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  // React Native implements a sheet's aria-modal on iOS only.
  const isHidden = Platform.OS === 'android' && sheetCount > 0;
  return (
    <SetSheetCountContext value={setSheetCount}>
      <Portal.Host>
        <View aria-hidden={isHidden} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SetSheetCountContext>
  );
}

/** Renders `children` as a modal layer of the nearest SheetHost. */
export function SheetPortal({ children }) {
  const setSheetCount = useContext(SetSheetCountContext);
  useEffect(() => {
    setSheetCount((sheetCount) => sheetCount + 1);
    return () => setSheetCount((sheetCount) => sheetCount - 1);
  }, [setSheetCount]);
  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
