export function registerNfcTagRoutes() {}
