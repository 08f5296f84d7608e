import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../constants/theme';
import { ActionButton } from './ActionButton';
import { Notice } from './Notice';

/** Keeps a form's main button and its `errorMessage` visible below the scrolling fields. */
export function FormFooter({ errorMessage, ...buttonProps }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>
      {Boolean(errorMessage) && (
        <ScrollView alwaysBounceVertical={false}>
          <Notice message={errorMessage} />
        </ScrollView>
      )}
      <ActionButton {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    maxHeight: '50%',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.gap,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
