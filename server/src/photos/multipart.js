import multer from 'multer';
import { MAX_PHOTO_BYTES } from '@dutytap/domain/photos';
import { createValidationError, HttpError } from '../http/http-error.js';

const parseMultipartBody = multer({
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 },
}).single('photo');

function toHttpError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new HttpError(413, 'payload_too_large', `Photo exceeds ${MAX_PHOTO_BYTES} bytes`);
  }
  return createValidationError([{ field: error.field ?? 'body', message: error.message }]);
}

/** Sets `request.file` and `request.body`. The file stays in memory, so any parser error is the client's. */
export function parsePhotoUpload(request, response, next) {
  parseMultipartBody(request, response, (error) => next(error && toHttpError(error)));
}
