import * as z from 'zod';
import { DEFECT_FILTERS, DEFECT_PRIORITIES, DEFECT_STATUSES } from '../defects.js';
import { MAX_PHOTOS_PER_ACTION } from '../photos.js';
import { commentFieldsSchema } from './comments.js';
import { createTextSchema, instantSchema, pageQuerySchema, uuidSchema } from './common.js';

const statusSchema = z.enum(DEFECT_STATUSES);

export const defectFieldsSchema = z.object({
  title: createTextSchema(3, 120),
  description: createTextSchema(0, 2000).nullish(),
  locationId: uuidSchema.nullish(),
  priority: z.enum(DEFECT_PRIORITIES).default('normal'),
});

export const defectCreationSchema = defectFieldsSchema.extend({ clientId: uuidSchema });

export const defectListQuerySchema = pageQuerySchema.extend({
  filter: z.enum(DEFECT_FILTERS).default('all'),
  status: statusSchema.optional(),
});

export const defectTransitionSchema = z
  .object({
    clientId: uuidSchema,
    // The status that the client displayed. If set, the transition fails unless the defect still has it.
    fromStatus: statusSchema.optional(),
    toStatus: statusSchema,
    assigneeId: uuidSchema.nullish(),
  })
  .refine(({ toStatus, assigneeId }) => toStatus !== 'assigned' || Boolean(assigneeId), {
    error: 'Required when toStatus is assigned',
    path: ['assigneeId'],
  });

export const defectCommentSchema = commentFieldsSchema.extend({ clientId: uuidSchema });

export const attachDefectPhotosSchema = z.object({
  clientId: uuidSchema,
  photos: z
    .array(z.object({ storageKey: uuidSchema, takenAt: instantSchema }))
    .min(1)
    .max(MAX_PHOTOS_PER_ACTION),
});
