import { useTranslation } from 'react-i18next';
import { joinDetails } from '@dutytap/domain/formatting';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { SecondaryText } from '../../components/SecondaryText';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLocations } from '../../hooks/useLocations';
import { TagRow } from './TagRow';

/** Shows `existingTag`, and offers to activate it with the label and location of `registration`. */
export function DuplicateTagSheet({ existingTag, registration, onRegistered, onDismiss }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage('nfc');
  const { getLocationName } = useLocations();
  const { label, locationId } = registration;
  const updateMutation = useCompanyMutation(
    (changes, { api }) => api.patch(`/nfc-tags/${existingTag.id}`, changes),
    { onSuccess: onRegistered },
  );
  const messageKey = existingTag.active ? 'nfc.duplicate.activeMessage' : 'nfc.duplicate.inactiveMessage';
  return (
    <BottomSheet title={t('nfc.duplicate.title')} onDismiss={onDismiss}>
      <ListCard>
        <TagRow tag={existingTag} />
      </ListCard>
      <SecondaryText variant="bodyLarge">
        {t(messageKey, { details: joinDetails([label, getLocationName(locationId)]) })}
      </SecondaryText>
      {updateMutation.isError && <Notice message={getErrorMessage(updateMutation.error)} />}
      <ActionButton
        label={t('nfc.duplicate.confirm')}
        isLoading={updateMutation.isPending}
        onPress={() => updateMutation.mutate({ label, locationId, active: true })}
      />
      <ActionButton variant="outlined" label={t('common.cancel')} onPress={onDismiss} />
    </BottomSheet>
  );
}
