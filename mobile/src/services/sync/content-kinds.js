// Queue item kinds for defects and the feed. Every payload has `photos`: the photos that are not attached
// yet, each `{ clientId, uploadClientId, fileName, takenAt, storageKey? }`.

/** Payload: `{ fields, photos, defectId? }`. `defectId` is set once the server has the report's text. */
export const DEFECT_REPORT_KIND = 'defect_report';

/** Payload: `{ defectId, defectTitle, photos }`. */
export const DEFECT_PHOTOS_KIND = 'defect_photos';

/** Payload: `{ defectId, defectTitle, text, photos: [] }`. */
export const DEFECT_COMMENT_KIND = 'defect_comment';

/** Payload: `{ text, photos }`, with at most one photo. */
export const FEED_POST_KIND = 'feed_post';
