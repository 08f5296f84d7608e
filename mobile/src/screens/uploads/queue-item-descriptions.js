import { CLOCK_ACTION_KIND } from '../../services/sync/clock-service';
import { CLOCK_ACTION_ICONS } from '../clock/clock-action-icons';

const DESCRIBERS_BY_KIND = {
  [CLOCK_ACTION_KIND]: ({ payload }, t) => ({
    icon: CLOCK_ACTION_ICONS[payload.action],
    title: t(`uploads.clockActions.${payload.action}`),
    instant: payload.occurredAt,
  }),
};

/** Returns the `icon`, `title` and `instant` that identify a queue item to the user. */
export function describeQueueItem(item, t) {
  return DESCRIBERS_BY_KIND[item.kind](item, t);
}
