import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { EmptyState } from '../../components/StateMessage';
import { TabScreen } from '../../components/TabScreen';
import { usePagedQuery } from '../../hooks/useCompanyQuery';
import { useMember } from '../../hooks/useMember';
import { mergeQueueItems, useCompanyQueueItems } from '../../hooks/useQueuedContent';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { FEED_POST_KIND } from '../../services/sync/content-kinds';
import { PostCard } from './PostCard';
import { PostComposer } from './PostComposer';

export function FeedScreen() {
  const { t } = useTranslation();
  const { user } = useMember();
  const formatRelativeTime = useRelativeTime({ includesTime: true });
  const postsQuery = usePagedQuery('/comments');
  const posts = mergeQueueItems(
    postsQuery.data ?? [],
    useCompanyQueueItems(FEED_POST_KIND),
    ({ payload }) => ({
      authorId: user.id,
      authorName: user.displayName,
      text: payload.text,
    }),
  );

  return (
    <TabScreen>
      <PagedList
        query={postsQuery}
        items={posts}
        getItemKey={(post) => `${post.authorId}/${post.clientId}`}
        renderItem={(post) => <PostCard post={post} timeText={formatRelativeTime(post.createdAt)} />}
        header={<PostComposer />}
        emptyState={
          <EmptyState
            icon="forum-outline"
            title={t('feed.empty.title')}
            description={t('feed.empty.description')}
          />
        }
      />
    </TabScreen>
  );
}
