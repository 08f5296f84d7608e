import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import { useRuntime } from '../hooks/useRuntime';
import { SheetPortal } from './SheetHost';
import { hideToast } from './ToastHost';

const ENTRY_DURATION_MS = 200;
const ENTRY_OFFSET = 120;

/** Calls `onDismiss` for Android's back button, and when a tapped push replaces the sheet's screen. */
function useDismissEvents(onDismiss) {
  const { backButton } = useRuntime();
  // Undefined for a sheet outside the navigator or inside another sheet.
  const navigation = useContext(NavigationContext);
  const dismissSheet = useEffectEvent(() => onDismiss());

  useEffect(() => navigation?.addListener('blur', () => dismissSheet()), [navigation]);
  useEffect(() => backButton.subscribe(() => dismissSheet()), [backButton]);
}

/**
 * A modal sheet that is visible while mounted. Screen readers announce its `title`; without one, the
 * content must announce itself. With `hasOwnScrolling`, `children` get the full width and scroll by themselves.
 *
 * It is not a native modal, so iOS can present the camera or the NFC sheet while it closes.
 */
export function BottomSheet({ title, hasOwnScrolling = false, onDismiss, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [progress] = useState(() => new Animated.Value(0));
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [ENTRY_OFFSET, 0] });
  useDismissEvents(onDismiss);

  useEffect(() => {
    if (title) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [title]);

  useEffect(() => {
    // Both would cover the sheet's buttons.
    Keyboard.dismiss();
    hideToast();
    Animated.timing(progress, { toValue: 1, duration: ENTRY_DURATION_MS, useNativeDriver: true }).start();
  }, [progress]);

  return (
    <SheetPortal>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={() => onDismiss()}
        style={[styles.overlay, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onDismiss()}
          style={[styles.backdrop, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
        />
        <Animated.View
          role="dialog"
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          {title && (
            <Text variant="titleLarge" role="heading" style={styles.title}>
              {title}
            </Text>
          )}
          {hasOwnScrolling ? (
            children
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </SheetPortal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: 'hidden' },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
  },
  title: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.gap },
  content: { gap: SPACING.gap, padding: SPACING.lg, paddingTop: SPACING.xs },
});
