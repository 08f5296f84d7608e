export const DEFECT_ROUTES = [];
