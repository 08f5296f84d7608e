import { useTranslation } from 'react-i18next';
import { editReasonFormSchema } from '@dutytap/domain/schemas/time-entries';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { SecondaryText } from '../../components/SecondaryText';
import { showToast } from '../../components/ToastHost';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSchemaForm } from '../../hooks/useSchemaForm';

/** Asks for the reason of `action`, which is 'void' or 'restore'. */
export function VoidEntrySheet({ entry, action, onDismiss }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage('hours');
  const { control, handleSubmit } = useSchemaForm(editReasonFormSchema, { editReason: '' });
  const isVoided = action === 'void';
  const mutation = useCompanyMutation(
    (body, { api, clientId }) => api.patch(`/time-entries/${entry.id}`, { ...body, clientId }),
    {
      onSuccess() {
        onDismiss();
        showToast(t(`hours.${action}.confirmation`));
      },
    },
  );
  const submitForm = handleSubmit((values) =>
    mutation.mutate({ ...values, isVoided, version: entry.version }),
  );

  return (
    <BottomSheet title={t(`hours.${action}.title`)} onDismiss={onDismiss}>
      <SecondaryText variant="bodyLarge">{t(`hours.${action}.message`)}</SecondaryText>
      <FormTextField control={control} name="editReason" label={t('hours.form.reason')} />
      {mutation.isError && <Notice message={getErrorMessage(mutation.error)} />}
      <ActionButton
        isDestructive={isVoided}
        label={t(`hours.${action}.action`)}
        isLoading={mutation.isPending}
        onPress={submitForm}
      />
      <ActionButton variant="outlined" label={t('common.cancel')} onPress={onDismiss} />
    </BottomSheet>
  );
}
