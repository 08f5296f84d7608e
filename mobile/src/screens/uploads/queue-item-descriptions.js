import { CLOCK_ACTION_KIND } from '../../services/sync/clock-service';
import {
  DEFECT_COMMENT_KIND,
  DEFECT_PHOTOS_KIND,
  DEFECT_REPORT_KIND,
  FEED_POST_KIND,
} from '../../services/sync/content-kinds';
import { CLOCK_ACTION_ICONS } from '../clock/clock-action-icons';

function describeDefectPhotos(title, photos, t) {
  return {
    icon: 'image-multiple-outline',
    title: t('uploads.defectPhotos', { title, count: photos.length }),
  };
}

function describeDefectReport({ payload: { fields, photos, defectId } }, t) {
  if (defectId && photos.length > 0) {
    return describeDefectPhotos(fields.title, photos, t);
  }
  return {
    icon: 'wrench-outline',
    title: t('uploads.defectReport', { title: fields.title }),
    text: fields.description,
  };
}

const DESCRIBERS_BY_KIND = {
  [CLOCK_ACTION_KIND]: ({ payload }, t) => ({
    icon: CLOCK_ACTION_ICONS[payload.action],
    title: t(`uploads.clockActions.${payload.action}`),
    instant: payload.occurredAt,
  }),
  [DEFECT_REPORT_KIND]: describeDefectReport,
  [DEFECT_PHOTOS_KIND]: ({ payload }, t) => describeDefectPhotos(payload.defectTitle, payload.photos, t),
  [DEFECT_COMMENT_KIND]: ({ payload }, t) => ({
    icon: 'comment-outline',
    title: t('uploads.defectComment', { title: payload.defectTitle }),
    text: payload.text,
  }),
  [FEED_POST_KIND]: ({ payload }, t) => ({
    icon: 'forum-outline',
    title: t('uploads.feedPost'),
    text: payload.text,
  }),
};

/** Returns the `icon`, `title`, `instant` and optional `text` that identify a queue item to the user. */
export function describeQueueItem(item, t) {
  return { instant: item.createdAt, ...DESCRIBERS_BY_KIND[item.kind](item, t) };
}
