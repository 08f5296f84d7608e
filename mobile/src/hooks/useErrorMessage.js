import { useTranslation } from 'react-i18next';
import { translateError } from '@dutytap/domain/api-error';

/** Returns a function that gives the message for an error, from the texts of `feature`. */
export function useErrorMessage(feature = 'common') {
  const { t } = useTranslation();
  return (error) => translateError(error, t, feature);
}
