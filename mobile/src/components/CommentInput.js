import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MAX_COMMENT_LENGTH } from '@dutytap/domain/comments';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme';
import { FieldError } from './FieldError';
import { SecondaryText } from './SecondaryText';

const MAX_VISIBLE_LINE_COUNT = 5;
const VERTICAL_PADDING = 11;

/** A borderless input that grows with its text, bound to the field `text` of a react-hook-form `control`. */
export function CommentInput({ control, label, isEditable = true, style }) {
  const { colors, fonts } = useTheme();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'text' });
  const { fontScale } = useWindowDimensions();
  const maxLineCount = value === '' ? 1 : MAX_VISIBLE_LINE_COUNT;
  const maxHeight = maxLineCount * fonts.bodyLarge.lineHeight * fontScale + 2 * SPACING.gap;
  return (
    <TextInput
      multiline
      editable={isEditable}
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.onSurfaceVariant}
      value={value}
      onChangeText={onChange}
      style={[fonts.bodyLarge, styles.input, { maxHeight, color: colors.onSurface }, style]}
    />
  );
}

/** The character counter and the error of a CommentInput. Pasted text is never truncated. */
export function CommentInputFooter({ control }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { length } = useWatch({ control, name: 'text' }).trim();
  const { errors } = useFormState({ control });
  if (length === 0) {
    return null;
  }
  return (
    <View>
      <SecondaryText
        variant="bodySmall"
        style={[styles.counter, length > MAX_COMMENT_LENGTH && { color: colors.error }]}
      >
        {t('common.characterCount', { length, maxLength: MAX_COMMENT_LENGTH })}
      </SecondaryText>
      <FieldError message={errors.text?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
  },
  counter: { paddingHorizontal: SPACING.md, textAlign: 'right' },
});
