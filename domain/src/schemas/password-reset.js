import * as z from 'zod';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../languages.js';
import { emailSchema, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, secretTokenSchema } from './auth.js';

/** The language of an e-mail whose recipient has not chosen one. */
export const mailLanguageSchema = z.enum(LANGUAGES).default(DEFAULT_LANGUAGE);

export const newPasswordSchema = z.object({
  password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
});

export const requestPasswordResetSchema = z.object({ email: emailSchema, language: mailLanguageSchema });

export const resetPasswordSchema = newPasswordSchema.extend({ resetToken: secretTokenSchema });
