import { registerAuthRoutes } from './auth/routes.js';
import { registerClockRoutes } from './clock/routes.js';
import { registerHealthRoutes } from './health/routes.js';
import { registerMeRoutes } from './me/routes.js';
import { registerTimeEntryRoutes } from './time-entries/routes.js';

export function registerRoutes(app, dependencies) {
  // Express tests routes in order, so the most frequent ones are first.
  registerClockRoutes(app, dependencies);
  registerHealthRoutes(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerMeRoutes(app, dependencies);
  registerTimeEntryRoutes(app, dependencies);
}
