import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '@dutytap/domain/languages';
import { FormSelectField } from '../../components/FormSelectField';
import { useCapabilitiesQuery } from '../../hooks/useCapabilitiesQuery';

/** Renders nothing when the server sends no e-mail. */
export function MailLanguageField() {
  const { t } = useTranslation();
  const capabilities = useCapabilitiesQuery().data;
  if (!capabilities?.canSendEmail) {
    return null;
  }
  const options = LANGUAGES.map((language) => ({
    value: language,
    label: t('common.languageName', { lng: language }),
  }));
  return <FormSelectField name="language" label={t('invitations.mailLanguage')} options={options} />;
}
