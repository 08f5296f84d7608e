import * as z from 'zod';
import { idParamsSchema, pageQuerySchema } from '@dutytap/domain/schemas/common';
import { companyUpdateSchema } from '@dutytap/domain/schemas/company';
import { invitationCreationSchema, bulkInvitationsSchema } from '@dutytap/domain/schemas/invitations';
import {
  bulkLocationsSchema,
  locationCreationSchema,
  locationUpdateSchema,
} from '@dutytap/domain/schemas/locations';
import { memberParamsSchema, memberUpdateSchema, roleSchema } from '@dutytap/domain/schemas/members';
import { tagCreationSchema, tagUpdateSchema } from '@dutytap/domain/schemas/nfc-tags';
import { createPageSchema, id, instant } from '../common-schemas.js';

export const companySchema = z.object({ id, name: z.string(), timezone: z.string() }).meta({ id: 'Company' });

const memberSchema = z
  .object({ userId: id, displayName: z.string(), email: z.string(), role: roleSchema, active: z.boolean() })
  .meta({ id: 'Member' });

const invitationSchema = z
  .object({
    id,
    email: z.string(),
    displayName: z.string(),
    role: roleSchema,
    expiresAt: instant,
    status: z.enum(['pending', 'expired', 'email_failed']),
    invitationUrl: z.url().optional().describe('Only when issued by a server that sends no e-mail'),
  })
  .meta({ id: 'Invitation' });

export const locationSchema = z
  .object({ id, companyId: id, name: z.string(), active: z.boolean() })
  .meta({ id: 'Location' });

export const tagSchema = z
  .object({
    id,
    companyId: id,
    tagUid: z.string(),
    locationId: id,
    locationName: z.string(),
    label: z.string(),
    active: z.boolean(),
    lastUsedAt: instant.nullable(),
  })
  .meta({ id: 'NfcTag' });

export const COMPANY_OPERATIONS = {
  'PATCH /company': {
    summary: "Change the company's name or time zone",
    role: 'admin',
    body: companyUpdateSchema,
    responses: { 200: companySchema },
  },
  'GET /members': {
    summary: 'List active and deactivated members by name',
    role: 'manager',
    query: pageQuerySchema,
    responses: { 200: createPageSchema(memberSchema) },
  },
  'PATCH /members/:userId': {
    summary: "Change a member's role or active state",
    role: 'admin',
    params: memberParamsSchema,
    body: memberUpdateSchema,
    responses: { 200: memberSchema },
    errors: { 409: ['last_admin'] },
  },
  'GET /invitations': {
    summary: 'List unaccepted invitations by e-mail address',
    role: 'admin',
    query: pageQuerySchema,
    responses: { 200: createPageSchema(invitationSchema) },
  },
  'POST /invitations': {
    summary: 'Invite a person',
    role: 'admin',
    body: invitationCreationSchema,
    responses: { 201: invitationSchema },
    errors: { 409: ['already_member'] },
  },
  'POST /invitations/bulk': {
    summary: 'Invite several people atomically',
    role: 'admin',
    body: bulkInvitationsSchema,
    responses: { 201: z.object({ items: z.array(invitationSchema) }) },
    errors: { 409: ['already_member'] },
  },
  'POST /invitations/:id/reissue': {
    summary: "Replace an invitation's URL and restart its lifetime",
    role: 'admin',
    params: idParamsSchema,
    responses: { 200: invitationSchema },
  },
  'DELETE /invitations/:id': {
    summary: 'Revoke an invitation',
    role: 'admin',
    params: idParamsSchema,
    responses: { 204: null },
  },
  'GET /locations': {
    summary: 'List active and archived locations by name',
    role: 'staff',
    query: pageQuerySchema,
    responses: { 200: createPageSchema(locationSchema) },
  },
  'POST /locations': {
    summary: 'Create a location',
    role: 'admin',
    body: locationCreationSchema,
    responses: { 201: locationSchema },
    errors: { 409: ['location_name_taken'] },
  },
  'POST /locations/bulk': {
    summary: 'Create a location for each name that does not exist yet',
    role: 'admin',
    body: bulkLocationsSchema,
    responses: { 201: z.object({ items: z.array(locationSchema), skippedNames: z.array(z.string()) }) },
  },
  'PATCH /locations/:id': {
    summary: 'Rename, archive or restore a location',
    role: 'admin',
    params: idParamsSchema,
    body: locationUpdateSchema,
    responses: { 200: locationSchema },
    errors: { 409: ['location_name_taken'] },
  },
  'GET /nfc-tags': {
    summary: 'List NFC tags by label',
    role: 'admin',
    query: pageQuerySchema,
    responses: { 200: createPageSchema(tagSchema) },
  },
  'POST /nfc-tags': {
    summary: 'Register an NFC tag',
    role: 'admin',
    body: tagCreationSchema,
    responses: { 201: tagSchema },
    errors: { 404: ['not_found'], 409: ['tag_already_registered'] },
  },
  'PATCH /nfc-tags/:id': {
    summary: "Change an NFC tag's label, location or active state",
    role: 'admin',
    params: idParamsSchema,
    body: tagUpdateSchema,
    responses: { 200: tagSchema },
    errors: { 422: ['tag_uid_immutable'] },
  },
};
