export function registerPasswordResetRoutes() {}
