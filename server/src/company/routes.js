export function registerCompanyRoutes() {}
