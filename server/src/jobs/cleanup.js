import { deleteUnattachedPhotos } from '../photos/cleanup.js';
import {
  deleteExpiredSessions,
  deletePermanentlyFailedJobs,
  deleteSupersededRefreshTokens,
} from './queries.js';

export const CLEANUP_TASK = 'delete_expired_data';

/** Daily at 03:00 UTC. With `fill`, a server that was stopped at that time runs the task when it starts. */
export const CLEANUP_CRONTAB = `0 3 * * * ${CLEANUP_TASK} ?fill=1d&max=5`;

export async function deleteExpiredData({ pool, photoDirectory }) {
  await deleteExpiredSessions(pool);
  await deleteSupersededRefreshTokens(pool);
  await deletePermanentlyFailedJobs(pool);
  await deleteUnattachedPhotos({ pool, photoDirectory });
}
