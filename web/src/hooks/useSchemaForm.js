import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeIssue } from '@dutytap/domain/schemas/issues';

/** A form validated by a zod `schema`. Messages come from `<feature>.validation`, then `common.validation`. */
export function useSchemaForm(schema, defaultValues, feature = 'common') {
  const { t } = useTranslation();

  function translateIssue(issue) {
    const { code, count } = describeIssue(issue);
    return t([`${feature}.validation.${code}`, `common.validation.${code}`, 'common.validation.invalid'], {
      count,
    });
  }

  return useForm({ defaultValues, resolver: zodResolver(schema, { error: translateIssue }) });
}
