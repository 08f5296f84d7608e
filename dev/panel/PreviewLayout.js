import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, ThemeProvider } from 'react-native-paper';
import { LIGHT_THEME } from '../../mobile/src/constants/theme';
import { DevPanel } from './DevPanel.js';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const PANEL_WIDTH = 360;

/** Frames the app at phone size beside the panel. In a narrow window the panel slides over the app. */
export function PreviewLayout({ services, children }) {
  const isWide = useWindowDimensions().width > PHONE_WIDTH + PANEL_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(isWide);
  return (
    <View style={styles.page}>
      <View style={[styles.appArea, isWide && styles.centered]}>
        <View style={[styles.appFrame, isWide && styles.phoneFrame]}>{children}</View>
      </View>
      <ThemeProvider theme={LIGHT_THEME}>
        {isPanelOpen && (
          <ScrollView style={[styles.panel, !isWide && styles.overlayPanel]}>
            <DevPanel services={services} />
          </ScrollView>
        )}
        <Pressable
          id="dev-panel-toggle"
          role="button"
          aria-label="Development panel"
          aria-expanded={isPanelOpen}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.toggle}
        >
          <Icon source={isPanelOpen ? 'chevron-right' : 'chevron-left'} size={14} color="#FFFFFF" />
        </Pressable>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', backgroundColor: '#DDE1E8' },
  appArea: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center', padding: 12 },
  appFrame: { flex: 1, overflow: 'hidden' },
  phoneFrame: { width: PHONE_WIDTH, maxHeight: PHONE_HEIGHT, borderRadius: 24 },
  panel: { flexGrow: 0, width: PANEL_WIDTH, maxWidth: '90%', backgroundColor: '#FFFFFF' },
  overlayPanel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    boxShadow: '0 0 24px rgba(0, 0, 0, 0.4)',
  },
  toggle: {
    position: 'absolute',
    top: '40%',
    right: 0,
    height: 56,
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#5F6368',
  },
});
