export function registerOnDutyRoutes() {}
