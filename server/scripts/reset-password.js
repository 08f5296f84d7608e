import * as z from 'zod';
import { emailSchema } from '@dutytap/domain/schemas/auth';
import { loadConfig } from '../src/config.js';
import { OperatorError, runCommand } from '../src/operator-error.js';
import { createPasswordReset } from '../src/password-reset/service.js';
import { parseCommandOptions } from './support/command-options.js';
import { runWithDatabase } from './support/database.js';

const USAGE = 'npm run reset-password -- --email EMAIL';
// Longer than for an e-mailed URL, because the operator has to forward it.
const URL_LIFETIME_HOURS = 24;

await runCommand(async () => {
  const { email } = parseCommandOptions(z.object({ email: emailSchema }), USAGE);
  const { databaseUrl, publicUrl } = loadConfig(process.env);
  const passwordReset = await runWithDatabase(databaseUrl, (client) =>
    createPasswordReset(client, { email, lifetimeMinutes: URL_LIFETIME_HOURS * 60, publicUrl }),
  );
  if (!passwordReset) {
    throw new OperatorError(`No account has the e-mail address ${email}.`);
  }
  console.log(`Password reset URL for ${email}, valid for ${URL_LIFETIME_HOURS} hours:`);
  console.log(passwordReset.url);
});
