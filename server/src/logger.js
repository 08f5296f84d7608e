import { pino } from 'pino';

// An allowlist: other properties, such as the `detail` of a PostgreSQL error, can contain row values.
function serializeError({ name, code, message, stack }) {
  return { type: name, code, message, stack };
}

export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
