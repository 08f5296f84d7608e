import { invalidateCompanyQueries } from '../api/query-client';
import { CLOCK_ACTION_KIND } from './clock-service';
import { createContentHandlers } from './content-handlers';

function createClockActionHandler({ clockService, syncStorage, queryClient, runInBackground }) {
  return {
    isOrdered: true,
    uploadItem: clockService.uploadAction,
    discardItem: (item) => syncStorage.removeItem(item),
    onSettled(item) {
      if (!clockService.hasPendingActions(item)) {
        runInBackground(clockService.refreshSnapshot(item));
        invalidateCompanyQueries(queryClient, item);
      }
    },
  };
}

/** Returns the queue processor's handler for each kind of item. */
export function createUploadHandlers(dependencies) {
  return {
    [CLOCK_ACTION_KIND]: createClockActionHandler(dependencies),
    ...createContentHandlers(dependencies),
  };
}
