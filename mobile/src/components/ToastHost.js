import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { RADIUS, SPACING } from '../constants/theme';
import { Notice } from './Notice';

const TOAST_DURATION_MS = 3000;
// A toast has the position and height of a FloatingButton, so it never covers only a part of one.
const TAB_BAR_CLEARANCE = 80;
const MIN_TOAST_HEIGHT = 56;
const TOAST_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

function renderToast({ type, text1 }) {
  return (
    <View style={styles.toast}>
      {Boolean(text1) && (
        <Notice tone={type} icon={TOAST_ICONS[type]} message={text1} style={styles.notice} />
      )}
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast, warning: renderToast, error: renderToast };

/** Shows `message` briefly and announces it to screen readers. `tone` is 'success', 'warning' or 'error'. */
export function showToast(message, tone = 'success') {
  Toast.show({ type: tone, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  Toast.hide();
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      visibilityTime={TOAST_DURATION_MS}
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: MIN_TOAST_HEIGHT },
  toast: {
    alignSelf: 'stretch',
    pointerEvents: 'none',
    marginHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
});
