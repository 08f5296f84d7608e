import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { useRuntime } from '../../hooks/useRuntime';

export function PostWithoutPhotoButton({ item }) {
  const { t } = useTranslation();
  const { photoService, queueProcessor, runInBackground, syncStorage } = useRuntime();

  async function retryWithoutPhoto() {
    await syncStorage.setItemPayload(item, { ...item.payload, photos: [] });
    photoService.deletePhoto(item.payload.photos[0].fileName);
    await queueProcessor.retryFailedItem(item);
  }

  return (
    <ActionButton
      label={t('uploads.postWithoutPhoto')}
      onPress={() => runInBackground(retryWithoutPhoto())}
    />
  );
}
