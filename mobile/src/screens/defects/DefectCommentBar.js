import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { commentFieldsSchema } from '@dutytap/domain/schemas/comments';
import { CommentInput, CommentInputFooter } from '../../components/CommentInput';
import { DiscardGuard } from '../../components/DiscardGuard';
import { IconAction } from '../../components/IconAction';
import { RADIUS, SPACING } from '../../constants/theme';
import { useQueueSubmit } from '../../hooks/useQueueSubmit';
import { useEnqueueItem } from '../../hooks/useQueuedContent';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { DEFECT_COMMENT_KIND } from '../../services/sync/content-kinds';

export function DefectCommentBar({ defect, onSent }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const form = useSchemaForm(commentFieldsSchema, { text: '' });
  const { control } = form;
  const hasText = useWatch({ control, name: 'text' }).trim() !== '';
  const enqueueItem = useEnqueueItem();
  const submitComment = useQueueSubmit(form, async ({ text }) => {
    await enqueueItem(DEFECT_COMMENT_KIND, {
      defectId: defect.id,
      defectTitle: defect.title,
      text,
      photos: [],
    });
    onSent();
  });

  return (
    <View style={[styles.bar, { borderColor: colors.outlineVariant }]}>
      <View style={styles.inputRow}>
        <CommentInput
          control={control}
          label={t('defects.comment.label')}
          style={[styles.input, { backgroundColor: colors.surface, borderColor: colors.outline }]}
        />
        <IconAction
          icon="send"
          color={colors.primary}
          label={t('defects.comment.send')}
          isDisabled={!hasText}
          onPress={submitComment}
        />
      </View>
      <CommentInputFooter control={control} />
      <DiscardGuard hasChanges={hasText} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACING.sm, borderTopWidth: StyleSheet.hairlineWidth },
  inputRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  input: { borderWidth: 1, borderRadius: RADIUS.xl },
});
