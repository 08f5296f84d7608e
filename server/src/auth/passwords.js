import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode characters such as "ä" and "ó", so passwords are normalized.
const UNICODE_FORM = 'NFKC';

/** The library's defaults are Argon2id with 19 MiB and 2 iterations. */
export function hashPassword(password) {
  return hash(password.normalize(UNICODE_FORM));
}

/** Without a `passwordHash` it still computes one, so the response time does not reveal unknown accounts. */
export async function verifyPassword(password, passwordHash) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize(UNICODE_FORM));
}
