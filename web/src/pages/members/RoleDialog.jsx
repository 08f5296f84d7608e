import { useTranslation } from 'react-i18next';
import { memberUpdateSchema } from '@dutytap/domain/schemas/members';
import { FormDialog } from '../../components/FormDialog';
import { Notice } from '../../components/Notice';
import { PersonLabel } from '../../components/PersonLabel';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useMember } from '../../hooks/useMember';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../stores/toast-store';
import { RoleField } from './RoleField';

export function RoleDialog({ member, onClose }) {
  const { t } = useTranslation();
  const isOwnMembership = useMember().userId === member.userId;
  const form = useSchemaForm(memberUpdateSchema, { role: member.role });
  const mutation = useCompanyMutation((changes, { api }) => api.patch(`/members/${member.userId}`, changes), {
    onSuccess: () => showToast(t('members.roleChanged')),
  });
  return (
    <FormDialog
      title={t('members.changeRole')}
      feature="members"
      form={form}
      mutation={mutation}
      onClose={onClose}
    >
      <PersonLabel displayName={member.displayName} detail={member.email} />
      <RoleField autoFocus />
      {isOwnMembership && <Notice tone="warning">{t('members.ownRoleWarning')}</Notice>}
    </FormDialog>
  );
}
