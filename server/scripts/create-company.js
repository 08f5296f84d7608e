import * as z from 'zod';
import { DEFAULT_LANGUAGE } from '@dutytap/domain/languages';
import { emailSchema } from '@dutytap/domain/schemas/auth';
import { companyNameSchema, timeZoneSchema } from '@dutytap/domain/schemas/company';
import { INVITATION_LIFETIME_DAYS } from '@dutytap/domain/schemas/invitations';
import { displayNameSchema } from '@dutytap/domain/schemas/members';
import { generateSecretToken } from '../src/auth/secret-tokens.js';
import { insertCompany } from '../src/company/queries.js';
import { loadConfig } from '../src/config.js';
import { setInvitationToken, upsertInvitations } from '../src/invitations/queries.js';
import { runCommand } from '../src/operator-error.js';
import { buildInvitationUrl } from '../src/web-platform/page-urls.js';
import { parseCommandOptions } from './support/command-options.js';
import { runWithDatabase } from './support/database.js';

const USAGE =
  'npm run create-company -- --name NAME --timezone Europe/Berlin --admin-email EMAIL --admin-name NAME';

const optionsSchema = z.object({
  name: companyNameSchema,
  timezone: timeZoneSchema,
  'admin-email': emailSchema,
  'admin-name': displayNameSchema,
});

/** Returns the token of the invitation for `admin`. */
async function createCompany(client, company, admin) {
  const companyId = await insertCompany(client, company);
  const [invitation] = await upsertInvitations(client, companyId, [admin], DEFAULT_LANGUAGE);
  const { token, tokenHash } = generateSecretToken();
  await setInvitationToken(client, invitation.id, { tokenHash, deliveryChannel: 'operator' });
  return token;
}

await runCommand(async () => {
  const options = parseCommandOptions(optionsSchema, USAGE);
  const { databaseUrl, publicUrl } = loadConfig(process.env);
  const admin = { email: options['admin-email'], displayName: options['admin-name'], role: 'admin' };
  const token = await runWithDatabase(databaseUrl, (client) => createCompany(client, options, admin));
  console.log(`Created ${options.name} (${options.timezone}).`);
  console.log(`Invitation URL for ${admin.email}, valid for ${INVITATION_LIFETIME_DAYS} days:`);
  console.log(buildInvitationUrl(publicUrl, token));
});
