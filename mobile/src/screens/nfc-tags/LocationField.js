import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { locationNameSchema, MAX_LOCATION_NAME_LENGTH } from '@dutytap/domain/schemas/locations';
import { ActionButton } from '../../components/ActionButton';
import { FormSelectField } from '../../components/FormSelectField';
import { Notice } from '../../components/Notice';
import { SecondaryText } from '../../components/SecondaryText';
import { SPACING } from '../../constants/theme';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLocations } from '../../hooks/useLocations';

function postLocation(name, { api, clientId }) {
  return api.post('/locations', { clientId, name });
}

/** Offers to create the location that was searched for, unless it is among `options`. */
function CreateLocationFooter({ searchText, options, onCreated }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage('nfc');
  const locationMutation = useCompanyMutation(postLocation);
  const name = locationNameSchema.safeParse(searchText).data;

  if (!name) {
    return (
      <SecondaryText style={styles.footer}>
        {searchText.length > MAX_LOCATION_NAME_LENGTH
          ? t('common.validation.too_long', { count: MAX_LOCATION_NAME_LENGTH })
          : t('nfc.registration.newLocationHint')}
      </SecondaryText>
    );
  }
  if (options.some(({ label }) => label.toLowerCase() === name.toLowerCase())) {
    return null;
  }
  const hasFailed = locationMutation.isError && locationMutation.variables === name;
  return (
    <View style={styles.footer}>
      {hasFailed && <Notice message={getErrorMessage(locationMutation.error)} />}
      <ActionButton
        variant="tonal"
        icon="map-marker-plus-outline"
        label={t('nfc.registration.addLocation', { name })}
        isLoading={locationMutation.isPending}
        onPress={() => locationMutation.mutate(name, { onSuccess: onCreated })}
      />
    </View>
  );
}

/** Sets the form's `locationId` to an existing or a newly created location. */
export function LocationField({ control }) {
  const { t } = useTranslation();
  const { locationOptions } = useLocations();
  const { onChange } = useController({ control, name: 'locationId' }).field;
  // The stored locations contain a new one only after the next snapshot refresh.
  const [createdOption, setCreatedOption] = useState(null);
  const isCreatedOptionMissing =
    createdOption && !locationOptions.some(({ value }) => value === createdOption.value);
  const options = isCreatedOptionMissing ? [...locationOptions, createdOption] : locationOptions;

  function renderFooter({ searchText, closeSheet }) {
    function selectCreatedLocation({ id, name }) {
      setCreatedOption({ value: id, label: name });
      onChange(id);
      closeSheet();
    }
    return (
      <CreateLocationFooter searchText={searchText} options={options} onCreated={selectCreatedLocation} />
    );
  }

  return (
    <FormSelectField
      control={control}
      name="locationId"
      label={t('nfc.registration.location')}
      icon="map-marker-outline"
      options={options}
      renderFooter={renderFooter}
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
