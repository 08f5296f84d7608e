export function registerPhotoRoutes() {}
