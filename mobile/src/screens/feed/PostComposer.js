import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { commentFieldsSchema } from '@dutytap/domain/schemas/comments';
import { CommentInput, CommentInputFooter } from '../../components/CommentInput';
import { IconAction } from '../../components/IconAction';
import { SecondaryText } from '../../components/SecondaryText';
import { SectionCard } from '../../components/SectionCard';
import { SPACING } from '../../constants/theme';
import { useFormDraft } from '../../hooks/useDraft';
import { useQueueSubmit } from '../../hooks/useQueueSubmit';
import { useEnqueueItem } from '../../hooks/useQueuedContent';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FEED_POST_KIND } from '../../services/sync/content-kinds';
import { PhotoPickerError, PhotoSourceSheet } from '../photos/PhotoPickerControls';
import { DraftPhotoGrid } from '../photos/PhotoTiles';
import { usePhotoPicker } from '../photos/usePhotoPicker';

const DRAFT_NAME = 'feed-post';
const EMPTY_POST = { text: '', photos: [] };

export function PostComposer() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const form = useSchemaForm(commentFieldsSchema, EMPTY_POST);
  const { isRestored, moveDraftToQueue } = useFormDraft(DRAFT_NAME, form, EMPTY_POST);
  const enqueueItem = useEnqueueItem();
  const submitPost = useQueueSubmit(form, async ({ text }) => {
    await moveDraftToQueue(() => enqueueItem(FEED_POST_KIND, { text, photos: form.getValues('photos') }));
    Keyboard.dismiss();
  });

  const { control } = form;
  const [text, photos] = useWatch({ control, name: ['text', 'photos'] });
  const setPhotos = (newPhotos) => form.setValue('photos', newPhotos);
  const picker = usePhotoPicker(DRAFT_NAME, setPhotos);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const hasText = text.trim() !== '';
  const hasPhoto = photos.length > 0;

  return (
    <>
      <SectionCard style={styles.card}>
        <View style={styles.inputRow}>
          <CommentInput
            control={control}
            label={t('feed.composerLabel')}
            isEditable={isRestored}
            style={styles.input}
          />
          <IconAction
            icon="camera-outline"
            label={t('photos.add')}
            isDisabled={hasPhoto || picker.isPicking}
            onPress={() => setIsChoosingSource(true)}
          />
          <IconAction
            icon="send"
            color={colors.primary}
            label={t('feed.send')}
            isDisabled={!hasText || picker.isPicking}
            onPress={submitPost}
          />
        </View>
        {hasPhoto && (
          <View style={styles.attachment}>
            <DraftPhotoGrid photos={photos} onChange={setPhotos} />
            {!hasText && <SecondaryText variant="bodySmall">{t('feed.textRequired')}</SecondaryText>}
          </View>
        )}
        <CommentInputFooter control={control} />
      </SectionCard>
      <PhotoPickerError picker={picker} />
      {isChoosingSource && (
        <PhotoSourceSheet picker={picker} maxCount={1} onDismiss={() => setIsChoosingSource(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', paddingRight: SPACING.xs },
  input: { paddingRight: 0 },
  attachment: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
