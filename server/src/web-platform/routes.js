export function registerWebPlatformRoutes() {}
