import * as z from 'zod';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../languages.js';
import { dateRangeSchema } from './common.js';

export const exportQuerySchema = dateRangeSchema.safeExtend({
  locale: z.enum(LANGUAGES).default(DEFAULT_LANGUAGE),
});
