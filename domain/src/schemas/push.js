import * as z from 'zod';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../languages.js';
import { dateSchema, uuidSchema } from './common.js';

/** The Android notification channel that the app creates and that every push names. */
export const ANDROID_CHANNEL_ID = 'default';

// Below PostgreSQL's limit of about 2,700 bytes for an index entry.
const MAX_TOKEN_LENGTH = 2048;

export const deviceTokenSchema = z.object({
  token: z
    .string()
    .trim()
    .min(1)
    .max(MAX_TOKEN_LENGTH)
    .regex(/^[!-~]*$/, 'Must contain only printable ASCII characters without spaces'),
  platform: z.enum(['ios', 'android']),
  locale: z.enum(LANGUAGES).default(DEFAULT_LANGUAGE),
});

export const deviceTokenDeletionSchema = deviceTokenSchema.pick({ token: true });

const recipientSchema = z.object({ userId: uuidSchema, companyId: uuidSchema });

/** The `data` of a push: its recipient and the item that a tap opens. */
export const pushTargetSchema = z.discriminatedUnion('type', [
  recipientSchema.extend({ type: z.enum(['defectAssigned', 'defectResolved']), defectId: uuidSchema }),
  recipientSchema.extend({ type: z.literal('shiftChanged'), date: dateSchema }),
]);
