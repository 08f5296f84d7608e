import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { CompanyList } from '../../components/CompanyList';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { ScreenBackground } from '../../components/ScreenBackground';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { SignOutButton } from '../../components/SignOutButton';
import { StateMessage } from '../../components/StateMessage';
import { hideToast } from '../../components/ToastHost';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useQueueItems } from '../../hooks/useQueueItems';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { hasCompanyAccess, listAccessibleCompanies, selectActiveCompany } from '../../stores/session-store';
import { QueueItemRow } from '../uploads/QueueItemRow';

export function NoAccessScreen() {
  const { t } = useTranslation();
  const { sessionService } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const session = useSession();
  const company = selectActiveCompany(session);
  const pausedItems = useQueueItems().filter((item) => !hasCompanyAccess(session, item));
  const membershipCheck = useMutation({ mutationFn: sessionService.refreshMemberships });

  // The upload that revealed the missing access may still show its "Clocked in" toast.
  useEffect(() => hideToast(), []);

  return (
    <ScreenBackground>
      <ScrollContent isCentered>
        <StateMessage
          icon="account-lock-outline"
          tone="warning"
          title={t('common.errors.no_access')}
          description={
            company ? t('auth.noAccess.inactiveAt', { company: company.name }) : t('auth.noAccess.noCompany')
          }
        />
        {pausedItems.length > 0 && (
          <>
            <Notice tone="warning" icon="cloud-off-outline" message={t('auth.noAccess.pausedItems')} />
            <ListCard>
              {pausedItems.map((item) => (
                <QueueItemRow key={item.clientId} item={item} />
              ))}
            </ListCard>
          </>
        )}
        {listAccessibleCompanies(session).length > 0 && (
          <>
            <SectionTitle>{t('auth.noAccess.otherCompanies')}</SectionTitle>
            <CompanyList />
          </>
        )}
        {membershipCheck.isError && <Notice message={getErrorMessage(membershipCheck.error)} />}
        {membershipCheck.isSuccess && (
          <Notice tone="neutral" icon="information-outline" message={t('auth.noAccess.unchanged')} />
        )}
        <ActionButton
          variant="tonal"
          icon="refresh"
          label={t('auth.noAccess.checkAgain')}
          isLoading={membershipCheck.isPending}
          onPress={membershipCheck.mutate}
        />
        <SignOutButton />
      </ScrollContent>
    </ScreenBackground>
  );
}
