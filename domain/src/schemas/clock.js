import * as z from 'zod';
import { instantSchema, tagUidSchema, uuidSchema } from './common.js';

const baseActionSchema = z.object({
  clientId: uuidSchema,
  occurredAt: instantSchema,
  sentAt: instantSchema,
  lastServerTime: instantSchema.nullish(),
});

export const clockActionSchema = z.discriminatedUnion('action', [
  baseActionSchema.extend({
    action: z.literal('clock_in'),
    tagUid: tagUidSchema.nullish(),
  }),
  baseActionSchema.extend({
    action: z.enum(['start_break', 'end_break']),
    entryClientId: uuidSchema,
  }),
  baseActionSchema.extend({
    action: z.literal('clock_out'),
    entryClientId: uuidSchema,
    tagUid: tagUidSchema.nullish(),
    isSelfReported: z.boolean().nullish(),
  }),
]);
