/** Logs one line per request. Headers, query strings and bodies can contain secrets and are left out. */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const { method, path } = request;
    const startMs = Date.now();
    response.on('close', () => {
      logger.info({ method, path, status: response.statusCode, durationMs: Date.now() - startMs }, 'Request');
    });
    next();
  };
}
