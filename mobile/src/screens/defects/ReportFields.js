import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DEFECT_PRIORITIES } from '@dutytap/domain/defects';
import { MAX_PHOTOS_PER_ACTION } from '@dutytap/domain/photos';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormFooter } from '../../components/FormFooter';
import { FormSelectField } from '../../components/FormSelectField';
import { FormTextField } from '../../components/FormTextField';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLocations } from '../../hooks/useLocations';
import { PhotoPickerError, PhotoSourceButtons } from '../photos/PhotoPickerControls';
import { DraftPhotoGrid } from '../photos/PhotoTiles';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import { PRIORITY_APPEARANCE } from './DefectBadges';
import { PhotosHeading } from './PhotosHeading';

export const REPORT_DRAFT_NAME = 'defect-report';

export function ReportFields({ form, onSubmit }) {
  const { t } = useTranslation();
  const { locationOptions } = useLocations();
  const { control } = form;
  const [locationId, priority, photos] = useWatch({ control, name: ['locationId', 'priority', 'photos'] });
  const setPhotos = (newPhotos) => form.setValue('photos', newPhotos);
  const picker = usePhotoPicker(REPORT_DRAFT_NAME, (pickedPhotos) =>
    setPhotos([...form.getValues('photos'), ...pickedPhotos]),
  );
  const noLocationOption = { value: null, label: t('defects.report.noLocation') };
  const priorityOptions = DEFECT_PRIORITIES.map((value) => ({
    value,
    label: t(`defects.priorities.${value}`),
    tone: PRIORITY_APPEARANCE[value].tone,
  }));

  return (
    <>
      <ScrollContent>
        <FormTextField
          control={control}
          name="title"
          label={t('defects.fields.title')}
          returnKeyType="done"
        />
        <FormTextField
          multiline
          control={control}
          name="description"
          label={t('defects.fields.description')}
          contentStyle={styles.description}
        />
        <FormSelectField
          control={control}
          name="locationId"
          label={t('defects.fields.location')}
          icon="map-marker-outline"
          options={locationId ? [noLocationOption, ...locationOptions] : locationOptions}
        />
        <SectionTitle>{t('defects.fields.priority')}</SectionTitle>
        <SegmentedControl
          label={t('defects.fields.priority')}
          options={priorityOptions}
          value={priority}
          onChange={(value) => form.setValue('priority', value)}
        />
        <PhotosHeading photoCount={photos.length} maxCount={MAX_PHOTOS_PER_ACTION} />
        <DraftPhotoGrid photos={photos} onChange={setPhotos} />
        <PhotoPickerError picker={picker} />
        <PhotoSourceButtons picker={picker} maxCount={MAX_PHOTOS_PER_ACTION - photos.length} />
      </ScrollContent>
      <FormFooter label={t('defects.report.save')} isDisabled={picker.isPicking} onPress={onSubmit} />
      {/* A photo that is still being resized is not in the draft yet. */}
      <DiscardGuard hasChanges={picker.isPicking} />
    </>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: 96 },
});
