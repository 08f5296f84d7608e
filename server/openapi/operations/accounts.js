import * as z from 'zod';
import { LOCALES } from '@dutytap/domain/languages';
import { loginSchema, refreshSchema } from '@dutytap/domain/schemas/auth';
import { acceptInvitationSchema, lookUpInvitationSchema } from '@dutytap/domain/schemas/invitations';
import {
  notificationPreferencesSchema,
  profileUpdateSchema,
  roleSchema,
} from '@dutytap/domain/schemas/members';
import { requestPasswordResetSchema, resetPasswordSchema } from '@dutytap/domain/schemas/password-reset';
import { deviceTokenDeletionSchema, deviceTokenSchema } from '@dutytap/domain/schemas/push';
import { createPageSchema, id } from '../common-schemas.js';
import { companySchema } from './company.js';

const userSchema = z
  .object({
    id,
    email: z.string(),
    displayName: z.string(),
    locale: z.enum(LOCALES),
    notificationPreferences: notificationPreferencesSchema,
  })
  .meta({ id: 'User' });

const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });

const invitationLookupSchema = z.object({
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  companyId: id,
  companyName: z.string(),
  accountStatus: z.enum(['new', 'existing', 'password_reset_required']),
});

export const ACCOUNT_OPERATIONS = {
  'GET /health': {
    summary: 'Check that the database answers',
    role: 'none',
    responses: { 200: z.object({ status: z.literal('ok') }) },
    errors: { 503: ['database_unavailable'] },
  },
  'GET /auth/capabilities': {
    summary: 'Check whether the server sends e-mail',
    role: 'none',
    responses: { 200: z.object({ canSendEmail: z.boolean() }) },
  },
  'POST /auth/login': {
    summary: 'Start a session',
    role: 'none',
    body: loginSchema,
    responses: { 200: sessionSchema },
    errors: { 401: ['invalid_credentials'], 429: ['rate_limited'] },
  },
  'POST /auth/refresh': {
    summary: 'Exchange a refresh token for new tokens',
    role: 'none',
    body: refreshSchema,
    responses: { 200: sessionSchema },
    errors: { 401: ['unauthorized'] },
  },
  'POST /auth/logout': {
    summary: 'End a session',
    role: 'none',
    body: refreshSchema,
    responses: { 204: null },
  },
  'POST /auth/look-up-invitation': {
    summary: 'Get the invitation of a token',
    role: 'none',
    body: lookUpInvitationSchema,
    responses: { 200: invitationLookupSchema },
    errors: { 404: ['not_found'] },
  },
  'POST /auth/accept-invitation': {
    summary: 'Join a company with a new password, or with the current one of an existing account',
    role: 'none',
    body: acceptInvitationSchema,
    responses: { 200: sessionSchema },
    errors: {
      401: ['invalid_credentials'],
      404: ['not_found'],
      409: ['account_exists', 'password_reset_required'],
      429: ['rate_limited'],
    },
  },
  'POST /auth/request-password-reset': {
    summary: 'E-mail a password reset URL if the address has an account',
    role: 'none',
    body: requestPasswordResetSchema,
    responses: { 204: null },
    errors: { 409: ['email_not_configured'], 429: ['rate_limited'] },
  },
  'POST /auth/reset-password': {
    summary: 'Set a new password and revoke all sessions',
    role: 'none',
    body: resetPasswordSchema,
    responses: { 204: null },
    errors: { 404: ['not_found'] },
  },
  'GET /me': {
    summary: "Get the caller's profile",
    role: 'user',
    responses: { 200: userSchema },
  },
  'PATCH /me': {
    summary: "Change the caller's profile",
    role: 'user',
    body: profileUpdateSchema,
    responses: { 200: userSchema },
  },
  'GET /me/companies': {
    summary: "List the caller's companies, always in one page",
    role: 'user',
    responses: { 200: createPageSchema(companySchema.extend({ role: roleSchema })) },
  },
  'POST /device-tokens': {
    summary: "Register the session's push token",
    role: 'user',
    body: deviceTokenSchema,
    responses: { 201: deviceTokenSchema.extend({ id, userId: id }) },
  },
  'DELETE /device-tokens': {
    summary: 'Remove a push token',
    role: 'user',
    body: deviceTokenDeletionSchema,
    responses: { 204: null },
  },
};
