export function registerDeviceTokenRoutes() {}
