// These serve the web platform's page, which is public and contains no data.
const PAGE_ROUTES = ['GET /', 'GET /web{/*pagePath}'];

/** Returns each API route of the Express `app` as 'METHOD /path', sorted. */
export function listRegisteredRoutes(app) {
  if (app.router.stack.some((layer) => layer.handle.stack)) {
    throw new Error('The app has a nested router, whose routes listRegisteredRoutes does not read');
  }
  return app.router.stack
    .filter((layer) => layer.route)
    .flatMap(({ route }) =>
      Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`),
    )
    .filter((route) => !PAGE_ROUTES.includes(route))
    .sort();
}
