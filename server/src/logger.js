import { pino } from 'pino';
import { pinoHttp } from 'pino-http';

// Allowlists: headers, query strings, bodies and the `detail` of PostgreSQL errors can contain secrets.
const serializers = {
  req: (request) => ({ method: request.method, path: request.originalUrl.split('?')[0] }),
  res: (response) => ({ statusCode: response.statusCode }),
  err: (error) => ({ type: error.name, code: error.code, message: error.message, stack: error.stack }),
};

export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, serializers }, destination);
}

export function createRequestLogger(logger) {
  return pinoHttp({ logger, serializers, wrapSerializers: false });
}
