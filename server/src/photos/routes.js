import { photoParamsSchema, photoQuerySchema, uploadPhotoSchema } from '@dutytap/domain/schemas/photos';
import { createNotFoundError, createValidationError } from '../http/http-error.js';
import { getIdempotencyKey } from '../http/idempotency.js';
import { readPhotoFile } from './files.js';
import { parsePhotoUpload } from './multipart.js';
import { findPhoto } from './queries.js';
import { canViewPhoto, storePhoto } from './service.js';

export function registerPhotoRoutes(app, { pool, config, guards, logger }) {
  const { photoDirectory } = config;

  app.post('/photos', guards.requireMember, parsePhotoUpload, async (request, response) => {
    if (!request.file) {
      throw createValidationError([{ field: 'photo', message: 'Must be a file in a multipart body' }]);
    }
    const { clientId } = uploadPhotoSchema.parse(request.body);
    const idempotencyKey = getIdempotencyKey(request, clientId);
    const { status, body } = await storePhoto(
      { pool, photoDirectory },
      { actor: request.actor, imageBuffer: request.file.buffer, idempotencyKey },
    );
    response.status(status).json(body);
  });

  app.get('/photos/:storageKey', guards.requireMember, async (request, response) => {
    const { storageKey } = photoParamsSchema.parse(request.params);
    const { size } = photoQuerySchema.parse(request.query);
    const photo = await findPhoto(pool, request.actor.companyId, storageKey);
    if (!photo || !canViewPhoto(request.actor, photo)) {
      throw createNotFoundError('Photo');
    }
    const jpegBuffer = await readPhotoFile(photoDirectory, storageKey, size);
    if (!jpegBuffer) {
      logger.warn(
        { storageKey },
        'Photo file is missing: deleted concurrently, or PHOTO_DIRECTORY is incomplete',
      );
      throw createNotFoundError('Photo');
    }
    response.type('jpeg').send(jpegBuffer);
  });
}
