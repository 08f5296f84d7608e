import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../constants/theme';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { ActionButton } from './ActionButton';
import { Notice } from './Notice';
import { EmptyState } from './StateMessage';

export function LoadingIndicator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      aria-label={t('common.loading')}
      style={styles.indicator}
    />
  );
}

/** Shown instead of the content while `query` has no data: loading, offline, or an error with a retry. */
export function QueryFallback({ query }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!query.isError) {
    return <LoadingIndicator />;
  }
  const messageProps =
    query.error.code === 'network_error'
      ? {
          icon: 'cloud-off-outline',
          tone: 'neutral',
          title: t('common.offline.title'),
          description: t('common.offline.description'),
        }
      : {
          icon: 'alert-circle-outline',
          tone: 'error',
          title: t('common.loadFailed'),
          description: getErrorMessage(query.error),
        };
  return (
    <EmptyState {...messageProps}>
      <ActionButton variant="tonal" icon="refresh" label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}

/** Shown above content that stays visible although `query` failed. */
export function StaleDataNotice({ query }) {
  const { t } = useTranslation();
  if (!query.isError) {
    return null;
  }
  const message =
    query.error.code === 'network_error' ? t('common.offline.staleData') : t('common.refreshFailed');
  return (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      actionIcon="refresh"
      message={message}
      onPress={query.refetch}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACING.lg },
});
