import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

export const NEW_PASSWORD = 'a new long password';

export function buildInvitee(overrides) {
  return { email: `${randomUUID()}@example.com`, displayName: 'Nina Vogel', role: 'staff', ...overrides };
}

export function postInvitation(admin, overrides) {
  return admin.post('/invitations', { clientId: randomUUID(), ...buildInvitee(overrides) });
}

export function extractUrl(text) {
  return text.match(/https?:\/\/\S+/)[0];
}

/** Returns the `token` parameter of the first URL in `text`. */
export function extractToken(text) {
  return new URL(extractUrl(text)).searchParams.get('token');
}

/** Runs a file of server/scripts with `options` as `--name value` pairs. */
export function runScript(scriptName, options, environment) {
  const scriptPath = path.join(import.meta.dirname, `../../scripts/${scriptName}.js`);
  const scriptArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [scriptPath, ...scriptArguments],
      { env: environment },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
