import * as z from 'zod';
import { createTextSchema, uuidSchema } from './common.js';

export const MAX_LOCATION_NAME_LENGTH = 100;
export const MAX_BULK_LOCATION_COUNT = 1000;

// Names that look the same must compare as equal, so whitespace and Unicode composition are normalized.
export const locationNameSchema = z
  .string()
  .overwrite((name) => name.normalize('NFC').replace(/\s+/g, ' '))
  .pipe(createTextSchema(1, MAX_LOCATION_NAME_LENGTH));

export const locationFormSchema = z.object({ name: locationNameSchema });

export const locationCreationSchema = locationFormSchema.extend({
  clientId: uuidSchema,
  active: z.boolean().default(true),
});

export const locationUpdateSchema = locationFormSchema.extend({ active: z.boolean() }).partial();

export const bulkLocationsSchema = z.object({
  clientId: uuidSchema,
  names: z.array(locationNameSchema).min(1).max(MAX_BULK_LOCATION_COUNT),
});
