import { useTranslation } from 'react-i18next';

/**
 * Returns a function that translates an error's `code`. It looks in `<feature>.errors`, then in
 * `common.errors`, and otherwise gives the general message.
 */
export function useErrorMessage(feature = 'common') {
  const { t } = useTranslation();
  return ({ code }) => t([`${feature}.errors.${code}`, `common.errors.${code}`, 'common.errors.unexpected']);
}
