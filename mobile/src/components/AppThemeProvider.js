import { StatusBar } from 'expo-status-bar';
import { useSyncExternalStore } from 'react';
import { PaperProvider } from 'react-native-paper';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';

export function AppThemeProvider({ appearance, children }) {
  const isDark = useSyncExternalStore(appearance.subscribe, appearance.getColorScheme) === 'dark';
  return (
    <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
