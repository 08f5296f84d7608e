import * as z from 'zod';
import { PHOTO_SIZES } from '../photos.js';
import { uuidSchema } from './common.js';

/** The text fields of the multipart body. The file field is `photo`. */
export const uploadPhotoSchema = z.object({ clientId: uuidSchema });

export const photoParamsSchema = z.object({ storageKey: uuidSchema });

export const photoQuerySchema = z.object({ size: z.enum(PHOTO_SIZES).default('full') });
