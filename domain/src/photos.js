export const MAX_PHOTOS_PER_ACTION = 5;
export const MAX_PHOTOS_PER_DEFECT = 20;
export const MAX_PHOTO_EDGE_PX = 2048;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXEL_COUNT = 50_000_000;

export const PHOTO_SIZES = ['full', 'thumbnail'];
