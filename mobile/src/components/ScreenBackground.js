import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

const GRADIENT_STOPS = [0, 0.35];

/** Keeps its children inside the safe area `edges` and above the keyboard. */
export function ScreenBackground({ edges, children }) {
  const { backgroundGradient } = useTheme();
  return (
    <LinearGradient colors={backgroundGradient} locations={GRADIENT_STOPS} style={styles.fill}>
      {/* Android needs padding too: an edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView edges={edges} style={styles.fill}>
          {children}
        </SafeAreaView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
