import sharp from 'sharp';
import { MAX_PHOTO_EDGE_PX, MAX_PHOTO_PIXEL_COUNT } from '@dutytap/domain/photos';
import { HttpError } from '../http/http-error.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const THUMBNAIL_EDGE_PX = 480;
const JPEG_QUALITY = 82;

function rejectInvalidPhoto() {
  throw new HttpError(422, 'invalid_photo', 'Field photo must be a complete JPEG, PNG or WebP image');
}

// sharp omits all metadata, including the GPS position, unless asked to keep it.
function encodeJpeg(imageBuffer, maxEdgePx) {
  // The default level, 'warning', rejects the intact JPEG files of some phone cameras.
  return sharp(imageBuffer, { autoOrient: true, failOn: 'error' })
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Returns `{ full, thumbnail }`: upright JPEG buffers without metadata. Throws a 4xx for an unusable image. */
export async function encodePhoto(imageBuffer) {
  if (imageBuffer.length === 0) {
    rejectInvalidPhoto();
  }
  const { format, width, height } = await sharp(imageBuffer, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(rejectInvalidPhoto);
  if (!ACCEPTED_FORMATS.includes(format)) {
    rejectInvalidPhoto();
  }
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new HttpError(
      413,
      'payload_too_large',
      `Photo of ${width}x${height} exceeds ${MAX_PHOTO_PIXEL_COUNT} pixels`,
    );
  }
  const full = await encodeJpeg(imageBuffer, MAX_PHOTO_EDGE_PX).catch(rejectInvalidPhoto);
  return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_EDGE_PX) };
}
