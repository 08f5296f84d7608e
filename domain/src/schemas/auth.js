import * as z from 'zod';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().min(1).max(MAX_EMAIL_LENGTH).pipe(z.email());

export const secretTokenSchema = z.string().min(1).max(200);

export const loginSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});

export const refreshSchema = z.object({ refreshToken: secretTokenSchema });
