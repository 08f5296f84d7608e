import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

export function useDocumentTitle(title) {
  const { t } = useTranslation();
  useEffect(() => {
    document.title = `${title} · ${t('common.appName')}`;
  }, [t, title]);
}
