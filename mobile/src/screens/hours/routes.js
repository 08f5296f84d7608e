export const HOURS_ROUTES = [];
