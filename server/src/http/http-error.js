/** An error that the error handler sends as `{ code, message, details? }` with `status`. */
export class HttpError extends Error {
  constructor(status, code, message, details) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** `details` is a list of `{ field, message }`. */
export function createValidationError(details) {
  const [{ field, message }] = details;
  return new HttpError(400, 'validation_failed', `Invalid ${field}: ${message}`, details);
}

export function createUnauthorizedError(message) {
  return new HttpError(401, 'unauthorized', message);
}

export function createForbiddenError(message) {
  return new HttpError(403, 'forbidden', message);
}

export function createNotFoundError(resourceName) {
  return new HttpError(404, 'not_found', `${resourceName} not found`);
}
