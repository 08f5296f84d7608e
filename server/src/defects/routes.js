export function registerDefectRoutes() {}
