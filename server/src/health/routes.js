import { HttpError } from '../http/http-error.js';

export function registerHealthRoutes(app, { pool, logger }) {
  app.get('/health', async (request, response) => {
    try {
      await pool.query('SELECT 1');
    } catch (error) {
      logger.error({ err: error }, 'Health check failed');
      throw new HttpError(503, 'database_unavailable', 'PostgreSQL does not answer');
    }
    response.json({ status: 'ok' });
  });
}
