export function registerClockConflictRoutes() {}
