import * as z from 'zod';
import { MAX_COMMENT_LENGTH } from '../comments.js';
import { createTextSchema, uuidSchema } from './common.js';

export const commentFieldsSchema = z.object({ text: createTextSchema(1, MAX_COMMENT_LENGTH) });

export const commentCreationSchema = commentFieldsSchema.extend({
  clientId: uuidSchema,
  photoKey: uuidSchema.nullish(),
});
