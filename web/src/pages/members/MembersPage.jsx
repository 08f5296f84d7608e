import { mdiAccountPlusOutline, mdiClipboardTextOutline } from '@mdi/js';
import { Button, Tab, Tabs } from '@mui/material';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { QueryStatus } from '../../components/QueryStatus';
import { useCapabilitiesQuery } from '../../hooks/useCapabilitiesQuery';
import { useFullListQuery } from '../../hooks/useCompanyQuery';
import { useDialog } from '../../hooks/useDialog';
import { showToast } from '../../stores/toast-store';
import { BulkInviteDialog } from './BulkInviteDialog';
import { InvitationLinksDialog } from './InvitationLinksDialog';
import { InvitationTable } from './InvitationTable';
import { InviteDialog } from './InviteDialog';
import { MemberTable } from './MemberTable';

export default function MembersPage() {
  const { t } = useTranslation();
  const { dialog, openDialog } = useDialog();
  const [tabName, setTabName] = useState('members');
  const membersQuery = useFullListQuery('/members');
  const invitationsQuery = useFullListQuery('/invitations');
  const capabilitiesQuery = useCapabilitiesQuery();

  function showDeliveryResult(invitations) {
    setTabName('invitations');
    const failedCount = invitations.filter(({ status }) => status === 'email_failed').length;
    const invitationsWithUrl = invitations.filter(({ invitationUrl }) => invitationUrl);
    if (invitationsWithUrl.length > 0) {
      openDialog(InvitationLinksDialog, { invitations: invitationsWithUrl });
    } else if (failedCount > 0) {
      showToast(t('invitations.emailFailed', { count: failedCount }), 'error');
    } else {
      showToast(t('invitations.sent', { count: invitations.length }));
    }
  }

  return (
    <>
      <PageHeader title={t('members.title')} description={t('members.description')}>
        <Button
          variant="outlined"
          startIcon={<Icon path={mdiClipboardTextOutline} />}
          onClick={() => openDialog(BulkInviteDialog, { onInvited: showDeliveryResult })}
        >
          {t('invitations.bulk.open')}
        </Button>
        <Button
          variant="contained"
          startIcon={<Icon path={mdiAccountPlusOutline} />}
          onClick={() => openDialog(InviteDialog, { onInvited: showDeliveryResult })}
        >
          {t('invitations.inviteMember')}
        </Button>
      </PageHeader>
      <QueryStatus queries={[membersQuery, invitationsQuery, capabilitiesQuery]}>
        {(members, invitations) => (
          <>
            <Tabs value={tabName} onChange={(event, name) => setTabName(name)} sx={{ mb: 2 }}>
              <Tab id="members-tab" value="members" label={t('members.tab', { total: members.length })} />
              <Tab
                id="invitations-tab"
                value="invitations"
                label={t('invitations.tab', { total: invitations.length })}
              />
            </Tabs>
            <div role="tabpanel" aria-labelledby={`${tabName}-tab`}>
              {tabName === 'members' ? (
                <MemberTable members={members} />
              ) : (
                <InvitationTable invitations={invitations} onReissued={showDeliveryResult} />
              )}
            </div>
          </>
        )}
      </QueryStatus>
      {dialog}
    </>
  );
}
