import * as z from 'zod';
import {
  dateRangePageQuerySchema,
  dateRangeSchema,
  dateSchema,
  pageQuerySchema,
  uuidSchema,
} from './common.js';

function checkDateRange({ from, to }, context) {
  for (const issue of dateRangeSchema.safeParse({ from, to }).error?.issues ?? []) {
    context.addIssue(issue);
  }
}

/** Accepts both `from` and `to`, or neither. */
export const reviewCountQuerySchema = z
  .object({ from: dateSchema.optional(), to: dateSchema.optional() })
  .superRefine((query, context) => {
    if (query.from || query.to) {
      checkDateRange(query, context);
    }
  });

export const teamEntriesQuerySchema = reviewCountQuerySchema
  .safeExtend({
    ...pageQuerySchema.shape,
    userId: uuidSchema.optional(),
    needsReview: z.stringbool().optional(),
  })
  .refine(({ from, needsReview }) => from || needsReview, {
    error: 'Required unless needsReview is true',
    path: ['from'],
  });

export const hoursQuerySchema = dateRangePageQuerySchema.safeExtend({
  groupBy: z.literal('shift').optional(),
});

export const teamHoursQuerySchema = hoursQuerySchema.safeExtend({ userId: uuidSchema.optional() });
