export function registerShiftRoutes() {}
