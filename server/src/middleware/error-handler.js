import { ZodError } from 'zod';
import { createNotFoundError, createValidationError, HttpError } from '../http/http-error.js';

const MAX_REPORTED_ISSUE_COUNT = 50;

function toValidationDetail(issue) {
  return { field: issue.path.join('.') || 'body', message: issue.params?.message ?? issue.message };
}

/** Returns the HttpError for a client's mistake, or null for a server fault. */
function toClientError(error) {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof ZodError) {
    return createValidationError(error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(toValidationDetail));
  }
  if (error.type === 'entity.too.large') {
    return new HttpError(413, 'payload_too_large', `Request body exceeds ${error.limit} bytes`);
  }
  if (error.type === 'entity.parse.failed') {
    return createValidationError([{ field: 'body', message: 'Must be a JSON object' }]);
  }
  // Express sets a 4xx `status` for an undecodable path, charset or content encoding.
  if (error.status >= 400 && error.status < 500) {
    return createValidationError([{ field: 'request', message: error.message }]);
  }
  return null;
}

export function rejectUnknownRoute() {
  throw createNotFoundError('Route');
}

export function createErrorHandler(logger) {
  // Express recognizes an error handler by its four parameters.
  return (error, request, response, _next) => {
    const clientError = toClientError(error);
    if (!clientError) {
      logger.error({ err: error, method: request.method, path: request.path }, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { status, code, message, details } =
      clientError ?? new HttpError(500, 'internal_error', 'Internal server error');
    response.status(status).json({ code, message, details });
  };
}
