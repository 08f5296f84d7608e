const RETRYABLE_CODES = ['network_error', 'unauthorized', 'no_access', 'rate_limited'];

/** A failed request. Unlike an axios error it holds no headers or body, so it is safe to report. */
export class ApiError extends Error {
  /** `status` is null when the API did not answer. */
  constructor({ status = null, code, message, details }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** Returns true when the API refused the request for a reason that a retry cannot change. */
export function isPermanentRejection(error) {
  return error instanceof ApiError && !RETRYABLE_CODES.includes(error.code) && error.status < 500;
}

/** Translates an error's `code` with i18next's `t`: from `<feature>.errors`, else from `common.errors`. */
export function translateError({ code }, t, feature) {
  return t([`${feature}.errors.${code}`, `common.errors.${code}`, 'common.errors.unexpected']);
}
