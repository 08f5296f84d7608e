export function registerLocationRoutes() {}
