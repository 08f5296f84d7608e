import path from 'node:path';
import * as z from 'zod';
import { OperatorError } from './operator-error.js';

const MIN_JWT_SECRET_LENGTH = 32;

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  JWT_SECRET: z.string().min(MIN_JWT_SECRET_LENGTH),
  PUBLIC_URL: httpUrlSchema,
  PHOTO_DIRECTORY: z.string(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z.coerce.number('Must be the number of reverse proxies').int().min(0).default(0),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  PUSH_GATEWAY_URL: httpUrlSchema.optional(),
});

function parseEnvironment(environment) {
  const nonEmptyVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = environmentSchema.safeParse(nonEmptyVariables, {
    error: (issue) => (issue.input === undefined ? 'Required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path[0]}: ${issue.message}`);
    throw new OperatorError(`Invalid environment variables:\n${lines.join('\n')}`);
  }
  return result.data;
}

export function loadConfig(environment) {
  const variables = parseEnvironment(environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    jwtSecret: variables.JWT_SECRET,
    publicUrl: variables.PUBLIC_URL,
    isHttps: new URL(variables.PUBLIC_URL).protocol === 'https:',
    photoDirectory: path.resolve(variables.PHOTO_DIRECTORY),
    port: variables.PORT,
    host: variables.HOST,
    trustedProxyCount: variables.TRUST_PROXY,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM ?? `Dutytap <no-reply@${new URL(variables.PUBLIC_URL).hostname}>`,
    pushGatewayUrl: variables.PUSH_GATEWAY_URL,
  };
}
