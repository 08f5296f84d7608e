import * as z from 'zod';
import { emailSchema, loginSchema, secretTokenSchema } from './auth.js';
import { defineIssue, uuidSchema } from './common.js';
import { displayNameSchema, roleSchema } from './members.js';
import { mailLanguageSchema } from './password-reset.js';

export const INVITATION_LIFETIME_DAYS = 7;
export const MAX_BULK_INVITATION_COUNT = 500;

const inviteeSchema = z.object({
  email: emailSchema,
  displayName: displayNameSchema,
  role: roleSchema,
});

export const invitationFieldsSchema = inviteeSchema.extend({ language: mailLanguageSchema });

export const invitationCreationSchema = invitationFieldsSchema.extend({ clientId: uuidSchema });

export const bulkInvitationsSchema = z.object({
  clientId: uuidSchema,
  language: mailLanguageSchema,
  invitations: z
    .array(inviteeSchema)
    .min(1)
    .max(MAX_BULK_INVITATION_COUNT)
    .refine(
      (invitees) => new Set(invitees.map(({ email }) => email)).size === invitees.length,
      defineIssue('duplicate_email', 'Each email must occur only once'),
    ),
});

export const lookUpInvitationSchema = z.object({ invitationToken: secretTokenSchema });

export const currentPasswordSchema = loginSchema.pick({ password: true });

/** For an e-mail address without an account, `password` must also satisfy newPasswordSchema. */
export const acceptInvitationSchema = lookUpInvitationSchema.extend(currentPasswordSchema.shape);
