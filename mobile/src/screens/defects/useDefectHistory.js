import { getElapsedMs, MINUTE_MS } from '@dutytap/domain/time';
import { useMember } from '../../hooks/useMember';
import { useCompanyQueueItems } from '../../hooks/useQueuedContent';
import { DEFECT_COMMENT_KIND } from '../../services/sync/content-kinds';

const PHOTO_GROUP_INTERVAL_MS = 10 * MINUTE_MS;

function belongsToPhotoGroup(event, group) {
  return (
    event.type === 'photo_added' &&
    group?.type === 'photo_added' &&
    event.actorId === group.actorId &&
    getElapsedMs(group.at, event.at) < PHOTO_GROUP_INTERVAL_MS
  );
}

/** Merges the photos that one member added together into one event. `count` is the number of merged events. */
function groupPhotoEvents(events) {
  const groups = [];
  for (const event of events) {
    const lastGroup = groups.at(-1);
    if (belongsToPhotoGroup(event, lastGroup)) {
      lastGroup.count += 1;
    } else {
      groups.push({ ...event, count: 1 });
    }
  }
  return groups;
}

/** Returns the events of `defect` followed by its queued comments, which have a `queueItem`. */
export function useDefectHistory({ id, events }) {
  const { user } = useMember();
  const queuedComments = useCompanyQueueItems(DEFECT_COMMENT_KIND)
    .filter(
      (item) => item.payload.defectId === id && !events.some(({ clientId }) => clientId === item.clientId),
    )
    .map((item) => ({
      type: 'comment',
      clientId: item.clientId,
      actorName: user.displayName,
      text: item.payload.text,
      at: item.createdAt,
      queueItem: item,
    }));
  return [...groupPhotoEvents(events), ...queuedComments];
}
