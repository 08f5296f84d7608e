import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateIssue } from '@dutytap/domain/schemas/issues';

/** A form validated by a zod `schema`. Its messages come from the texts of `feature`. */
export function useSchemaForm(schema, defaultValues, feature = 'common') {
  const { t } = useTranslation();
  const resolver = zodResolver(schema, { error: (issue) => translateIssue(issue, t, feature) });
  return useForm({ defaultValues, resolver });
}
