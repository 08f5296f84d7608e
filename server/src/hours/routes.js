export function registerHoursRoutes() {}
