import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { EmptyState } from '../../components/StateMessage';
import { usePagedQuery } from '../../hooks/useCompanyQuery';
import { useNfcSupport } from '../../hooks/useNfcSupport';
import { TagForm } from './TagForm';
import { TagRow } from './TagRow';

export function RegisterTagScreen() {
  const { t } = useTranslation();
  const isNfcSupported = useNfcSupport();
  const tagsQuery = usePagedQuery('/nfc-tags');
  return (
    <StackScreen title={t('nfc.registration.title')}>
      <PagedList
        isGrouped
        query={tagsQuery}
        header={
          <>
            {isNfcSupported === false ? (
              <Notice tone="warning" icon="cellphone-nfc-off" message={t('nfc.registration.noReader')} />
            ) : (
              <TagForm />
            )}
            <SectionTitle>{t('nfc.tags.title')}</SectionTitle>
          </>
        }
        renderItem={(tag) => <TagRow tag={tag} />}
        emptyState={
          <EmptyState icon="nfc" title={t('nfc.tags.empty')} description={t('nfc.tags.emptyHint')} />
        }
      />
    </StackScreen>
  );
}
