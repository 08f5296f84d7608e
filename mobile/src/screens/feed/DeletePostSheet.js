import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/ToastHost';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useMember } from '../../hooks/useMember';
import { useRuntime } from '../../hooks/useRuntime';
import { removeCachedPost } from '../../services/api/content-cache';

/** After a deletion the sheet unmounts with the post's card. */
export function DeletePostSheet({ post, onDismiss }) {
  const { t } = useTranslation();
  const member = useMember();
  const { queryClient } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const deletion = useCompanyMutation((postId, { api }) => api.delete(`/comments/${postId}`), {
    async onSuccess() {
      await removeCachedPost(queryClient, member, post);
      showToast(t('feed.delete.done'));
    },
  });

  return (
    <ConfirmSheet
      title={t('feed.delete.title')}
      message={t('feed.delete.message')}
      confirmLabel={t('common.delete')}
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate(post.id)}
      onDismiss={onDismiss}
    >
      {deletion.isError && <Notice message={getErrorMessage(deletion.error)} />}
    </ConfirmSheet>
  );
}
