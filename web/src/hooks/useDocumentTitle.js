import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

export function useDocumentTitle(title) {
  const { t } = useTranslation();
  useEffect(() => {
    const previousTitle = document.title;
    document.title = `${title} · ${t('common.appName')}`;
    return () => {
      document.title = previousTitle;
    };
  }, [t, title]);
}
