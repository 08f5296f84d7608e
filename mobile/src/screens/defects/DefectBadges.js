import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge';

export const STATUS_APPEARANCE = {
  open: { icon: 'flag-outline', tone: 'neutral' },
  assigned: { icon: 'account-arrow-right-outline', tone: 'primary' },
  in_progress: { icon: 'wrench-outline', tone: 'primary' },
  resolved: { icon: 'check', tone: 'success' },
  closed: { icon: 'lock-outline', tone: 'neutral' },
};

export const PRIORITY_APPEARANCE = {
  low: { icon: 'arrow-down' },
  normal: {},
  high: { icon: 'arrow-up', tone: 'warning' },
  urgent: { icon: 'alert', tone: 'error' },
};

export function DefectStatusBadge({ status }) {
  const { t } = useTranslation();
  return <StatusBadge label={t(`defects.statuses.${status}`)} {...STATUS_APPEARANCE[status]} />;
}

export function PriorityBadge({ priority }) {
  const { t } = useTranslation();
  return <StatusBadge label={t(`defects.priorities.${priority}`)} {...PRIORITY_APPEARANCE[priority]} />;
}
