import * as z from 'zod';
import { isRandomTagUid } from '../tag-uid.js';
import { createTextSchema, defineIssue, tagUidSchema, uuidSchema } from './common.js';

const MAX_TAG_LABEL_LENGTH = 100;

export const tagLabelSchema = createTextSchema(1, MAX_TAG_LABEL_LENGTH);

const stableTagUidSchema = tagUidSchema.refine(
  (tagUid) => !isRandomTagUid(tagUid),
  defineIssue('random_tag_uid', 'Must not be a random UID (4 bytes that start with 08 or 80)'),
);

export const tagFormSchema = z.object({ label: tagLabelSchema, locationId: uuidSchema });

export const tagCreationSchema = tagFormSchema.extend({
  clientId: uuidSchema,
  tagUid: stableTagUidSchema,
  active: z.boolean().default(true),
});

/** `tagUid` is accepted only with its current value. */
export const tagUpdateSchema = tagFormSchema.extend({ tagUid: tagUidSchema, active: z.boolean() }).partial();
