import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../components/FormSelectField';
import { Notice } from '../../components/Notice';
import { useLocations } from '../../hooks/useLocations';
import { useMemberOptions } from '../../hooks/useMemberOptions';

/** A saved shift can have a deactivated member or an archived location, which `options` omits. */
function includeSavedOption(options, value, label) {
  const isMissing = Boolean(label) && !options.some((option) => option.value === value);
  return isMissing ? [{ value, label }, ...options] : options;
}

export function ShiftAssignmentFields({ control, savedShift = {} }) {
  const { t } = useTranslation();
  const { memberOptions, membersQuery } = useMemberOptions();
  const { locationOptions, getLocationName } = useLocations();
  const { userId, displayName, locationId } = savedShift;
  return (
    <>
      <FormSelectField
        control={control}
        name="userId"
        label={t('common.member')}
        icon="account-outline"
        options={includeSavedOption(memberOptions, userId, displayName)}
        optionsQuery={membersQuery}
      />
      <FormSelectField
        control={control}
        name="locationId"
        label={t('schedule.form.location')}
        icon="map-marker-outline"
        options={includeSavedOption(locationOptions, locationId, getLocationName(locationId))}
      />
      {locationOptions.length === 0 && !locationId && (
        <Notice tone="warning" message={t('schedule.form.noLocations')} />
      )}
    </>
  );
}
