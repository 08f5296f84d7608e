import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@dutytap/domain/formatting';
import { MAX_PHOTOS_PER_ACTION, MAX_PHOTOS_PER_DEFECT } from '@dutytap/domain/photos';
import { useFormatters } from '../../hooks/useFormatters';
import { useQueueItems } from '../../hooks/useQueueItems';
import { useEnqueueItem } from '../../hooks/useQueuedContent';
import { DEFECT_PHOTOS_KIND } from '../../services/sync/content-kinds';
import { PhotoPickerError, PhotoSourceSheet } from '../photos/PhotoPickerControls';
import { AddPhotoTile, PhotoGrid, PhotoTile } from '../photos/PhotoTiles';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import { RejectionNotice } from '../uploads/RejectionNotice';
import { STATUS_APPEARANCE } from './DefectBadges';
import { PhotosHeading } from './PhotosHeading';

/** Returns the attached photos followed by the queued ones, each with a `caption` and a `badge`. */
function useDefectPhotos(defect) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  function describeAttachedPhoto({ storageKey, statusAtUpload, uploaderName, takenAt }) {
    const label = t(`defects.statuses.${statusAtUpload}`);
    const captionLines = [
      t('defects.statusAtUpload', { status: label }),
      joinDetails([uploaderName, formatDateTime(takenAt)]),
    ];
    return {
      storageKey,
      caption: captionLines.join('\n'),
      badge: { label, tone: STATUS_APPEARANCE[statusAtUpload].tone },
    };
  }

  function describeQueuedPhotos({ status, payload }) {
    const badge =
      status === 'pending'
        ? { label: t('common.pendingUpload'), tone: 'warning' }
        : { label: t('photos.notSent'), tone: 'error' };
    return payload.photos
      .filter((photo) => !defect.photos.some(({ clientId }) => clientId === photo.clientId))
      .map(({ fileName }) => ({ fileName, caption: badge.label, badge }));
  }

  const queueItems = useQueueItems().filter(
    ({ payload }) => payload.defectId === defect.id && payload.photos.length > 0,
  );
  return {
    queueItems,
    photos: [...defect.photos.map(describeAttachedPhoto), ...queueItems.flatMap(describeQueuedPhotos)],
  };
}

export function DefectPhotos({ defect }) {
  const { photos, queueItems } = useDefectPhotos(defect);
  const enqueueItem = useEnqueueItem();
  const picker = usePhotoPicker(`defect/${defect.id}`, (pickedPhotos) =>
    enqueueItem(DEFECT_PHOTOS_KIND, { defectId: defect.id, defectTitle: defect.title, photos: pickedPhotos }),
  );
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const maxPickCount = Math.min(MAX_PHOTOS_PER_DEFECT - photos.length, MAX_PHOTOS_PER_ACTION);

  return (
    <>
      <PhotosHeading photoCount={photos.length} maxCount={MAX_PHOTOS_PER_DEFECT} />
      <PhotoGrid>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.storageKey ?? photo.fileName}
            photos={photos}
            index={index}
            badge={photo.badge}
          />
        ))}
        {maxPickCount > 0 && (
          <AddPhotoTile isLoading={picker.isPicking} onPress={() => setIsChoosingSource(true)} />
        )}
      </PhotoGrid>
      <PhotoPickerError picker={picker} />
      {queueItems.map((item) => (
        <RejectionNotice key={item.clientId} queueItem={item} />
      ))}
      {isChoosingSource && (
        <PhotoSourceSheet
          picker={picker}
          maxCount={maxPickCount}
          onDismiss={() => setIsChoosingSource(false)}
        />
      )}
    </>
  );
}
