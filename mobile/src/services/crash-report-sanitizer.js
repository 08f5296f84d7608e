const REDACTED_TEXT = '[redacted]';
const SECRET_PATTERNS = [
  // A password can contain any delimiter, so the match extends to the end of the line.
  /(password|token|authorization)[\\"']*\s*[:=].*/gi,
  /Bearer\s+\S+/gi,
  // An access token is a JWT.
  /eyJ[\w-]+\.[\w-]+\.[\w-]+/g,
  // Refresh tokens and push tokens are longer than a UUID.
  /[\w-]{40,}/g,
];

function redactSecrets(text) {
  if (typeof text !== 'string') {
    return undefined;
  }
  return SECRET_PATTERNS.reduce((result, pattern) => result.replace(pattern, REDACTED_TEXT), text);
}

function sanitizeRequestData({ method, status_code, url }) {
  return { method, status_code, url: redactSecrets(String(url).split(/[?#]/)[0]) };
}

/** Returns null for a breadcrumb to drop. It must not throw, or Sentry keeps the original breadcrumb. */
export function sanitizeBreadcrumb({ type, category, level, timestamp, message, data }) {
  if (category === 'console') {
    return null;
  }
  const requestData = data?.url ? sanitizeRequestData(data) : undefined;
  return { type, category, level, timestamp, message: redactSecrets(message), data: requestData };
}

function sanitizeException(exception) {
  return { ...exception, value: redactSecrets(exception.value) };
}

/** Omits `request` and `extra`, in which Sentry serializes a thrown object, such as an axios response. */
export function sanitizeEvent({ request, extra, ...event }) {
  return {
    ...event,
    message: redactSecrets(event.message),
    exception: event.exception && { values: event.exception.values?.map(sanitizeException) },
    // Native breadcrumbs are added to the event without passing through beforeBreadcrumb.
    breadcrumbs: event.breadcrumbs?.map(sanitizeBreadcrumb).filter(Boolean),
  };
}
