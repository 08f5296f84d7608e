export function registerCommentRoutes() {}
