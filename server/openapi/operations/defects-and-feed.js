import * as z from 'zod';
import { DEFECT_PRIORITIES, DEFECT_STATUSES } from '@dutytap/domain/defects';
import { commentCreationSchema } from '@dutytap/domain/schemas/comments';
import { idParamsSchema, pageQuerySchema } from '@dutytap/domain/schemas/common';
import {
  attachDefectPhotosSchema,
  defectCommentSchema,
  defectCreationSchema,
  defectListQuerySchema,
  defectTransitionSchema,
} from '@dutytap/domain/schemas/defects';
import { photoParamsSchema, photoQuerySchema, uploadPhotoSchema } from '@dutytap/domain/schemas/photos';
import { createPageSchema, id, instant } from '../common-schemas.js';

const statusSchema = z.enum(DEFECT_STATUSES);
const fileSchema = z.string().meta({ format: 'binary' });

const defectSchema = z
  .object({
    id,
    companyId: id,
    clientId: id,
    title: z.string(),
    description: z.string().nullable(),
    locationId: id.nullable(),
    locationName: z.string().nullable(),
    priority: z.enum(DEFECT_PRIORITIES),
    status: statusSchema,
    reporterId: id,
    assigneeId: id.nullable(),
    assigneeName: z.string().nullable(),
    thumbnailKey: id.nullable(),
    createdAt: instant,
    updatedAt: instant,
    resolvedAt: instant.nullable(),
  })
  .meta({ id: 'Defect' });

const defectPhotoSchema = z.object({
  id,
  defectId: id,
  clientId: id,
  storageKey: id,
  takenAt: instant,
  uploaderId: id,
  uploaderName: z.string(),
  statusAtUpload: statusSchema,
});

const defectEventSchema = z
  .object({
    id,
    defectId: id,
    clientId: id,
    actorId: id,
    actorName: z.string(),
    type: z.enum(['created', 'assigned', 'status_changed', 'photo_added', 'comment']),
    fromStatus: statusSchema.nullable(),
    toStatus: statusSchema.nullable(),
    assigneeId: id.nullable(),
    assigneeName: z.string().nullable(),
    text: z.string().nullable(),
    at: instant,
  })
  .meta({ id: 'DefectEvent' });

const defectDetailSchema = defectSchema
  .extend({ photos: z.array(defectPhotoSchema), events: z.array(defectEventSchema) })
  .meta({ id: 'DefectDetail' });

const commentSchema = z
  .object({
    id,
    companyId: id,
    clientId: id,
    authorId: id,
    authorName: z.string(),
    text: z.string(),
    photoKey: id.nullable(),
    createdAt: instant,
  })
  .meta({ id: 'Comment' });

export const DEFECT_AND_FEED_OPERATIONS = {
  'GET /defects': {
    summary: 'List the defects that the caller sees, newest first',
    role: 'staff',
    query: defectListQuerySchema,
    responses: { 200: createPageSchema(defectSchema) },
  },
  'POST /defects': {
    summary: 'Report a defect',
    role: 'staff',
    body: defectCreationSchema,
    responses: { 201: defectDetailSchema },
    errors: { 404: ['not_found'] },
  },
  'GET /defects/:id': {
    summary: 'Get a defect with its photos and history',
    role: 'staff',
    params: idParamsSchema,
    responses: { 200: defectDetailSchema },
  },
  'POST /defects/:id/transition': {
    summary: "Change a defect's status as its assignee, its reporter or a manager",
    role: 'staff',
    params: idParamsSchema,
    body: defectTransitionSchema,
    responses: { 200: defectDetailSchema },
    errors: { 403: ['forbidden'], 409: ['invalid_transition'] },
  },
  'POST /defects/:id/comments': {
    summary: 'Comment on a defect',
    role: 'staff',
    params: idParamsSchema,
    body: defectCommentSchema,
    responses: { 201: defectEventSchema },
  },
  'POST /defects/:id/photos': {
    summary: "Attach the caller's uploads to a defect",
    role: 'staff',
    params: idParamsSchema,
    body: attachDefectPhotosSchema,
    responses: { 201: defectDetailSchema },
    errors: { 422: ['photo_limit_exceeded'] },
  },
  'POST /photos': {
    summary: 'Upload a JPEG, PNG or WebP photo, which is deleted unless attached within 7 days',
    role: 'staff',
    body: uploadPhotoSchema.extend({ photo: fileSchema }),
    bodyType: 'multipart/form-data',
    responses: { 201: z.object({ storageKey: id }) },
    errors: { 422: ['invalid_photo'] },
  },
  'GET /photos/:storageKey': {
    summary: 'Download a photo of a defect or comment that the caller sees',
    role: 'staff',
    params: photoParamsSchema,
    query: photoQuerySchema,
    responses: { 200: fileSchema },
    responseType: 'image/jpeg',
  },
  'GET /comments': {
    summary: 'List the team feed, newest first',
    role: 'staff',
    query: pageQuerySchema,
    responses: { 200: createPageSchema(commentSchema) },
  },
  'POST /comments': {
    summary: 'Post to the team feed',
    role: 'staff',
    body: commentCreationSchema,
    responses: { 201: commentSchema },
    errors: { 404: ['not_found'] },
  },
  'DELETE /comments/:id': {
    summary: 'Delete a post as its author or a manager',
    role: 'staff',
    params: idParamsSchema,
    responses: { 204: null },
    errors: { 403: ['forbidden'] },
  },
};
