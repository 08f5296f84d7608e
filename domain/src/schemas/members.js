import * as z from 'zod';
import { LOCALES } from '../languages.js';
import { ROLES } from '../permissions.js';
import { createTextSchema, uuidSchema } from './common.js';

const MAX_DISPLAY_NAME_LENGTH = 100;

export const displayNameSchema = createTextSchema(1, MAX_DISPLAY_NAME_LENGTH);

export const roleSchema = z.enum(ROLES);

export const memberParamsSchema = z.object({ userId: uuidSchema });

export const memberUpdateSchema = z.object({ role: roleSchema.optional(), active: z.boolean().optional() });

export const notificationPreferencesSchema = z.object({
  defectAssigned: z.boolean(),
  defectResolved: z.boolean(),
  shiftChanged: z.boolean(),
});

export const profileUpdateSchema = z.object({
  displayName: displayNameSchema.optional(),
  locale: z.enum(LOCALES).optional(),
  notificationPreferences: notificationPreferencesSchema.partial().optional(),
});
