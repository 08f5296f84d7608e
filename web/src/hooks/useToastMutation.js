import { showToast } from '../stores/toast-store';
import { useCompanyMutation } from './useCompanyMutation';
import { useErrorMessage } from './useErrorMessage';

/** A useCompanyMutation for an action without a dialog. A toast shows `successMessage` or the error. */
export function useToastMutation(sendRequest, { feature, successMessage }) {
  const getErrorMessage = useErrorMessage(feature);
  return useCompanyMutation(sendRequest, {
    onSuccess: () => showToast(successMessage),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
}
