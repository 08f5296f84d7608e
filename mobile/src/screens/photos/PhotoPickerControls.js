import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/OptionSheet';

const PHOTO_SOURCES = [
  { source: 'camera', icon: 'camera-outline', variant: 'tonal' },
  { source: 'library', icon: 'image-multiple-outline', variant: 'outlined' },
];

/** `picker` is the result of usePhotoPicker. */
export function PhotoSourceButtons({ picker, maxCount }) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {PHOTO_SOURCES.map(({ source, icon, variant }) => (
        <ActionButton
          key={source}
          variant={variant}
          icon={icon}
          label={t(`photos.sources.${source}`)}
          isLoading={picker.activeSource === source}
          isDisabled={picker.isPicking || maxCount === 0}
          onPress={() => picker.pickPhotos(source, maxCount)}
        />
      ))}
    </ButtonRow>
  );
}

export function PhotoSourceSheet({ picker, maxCount, onDismiss }) {
  const { t } = useTranslation();
  return (
    <OptionSheet
      title={t('photos.add')}
      options={PHOTO_SOURCES.map(({ source, icon }) => ({
        value: source,
        icon,
        label: t(`photos.sources.${source}`),
      }))}
      onSelect={(source) => picker.pickPhotos(source, maxCount)}
      onDismiss={onDismiss}
    />
  );
}

export function PhotoPickerError({ picker: { errorCode } }) {
  const { t } = useTranslation();
  if (errorCode === 'camera_denied') {
    return (
      <Notice
        tone="warning"
        icon="camera-off-outline"
        actionIcon="cog-outline"
        message={t('photos.cameraDenied')}
        onPress={() => Linking.openSettings()}
      />
    );
  }
  return errorCode && <Notice message={t('photos.pickFailed')} />;
}
