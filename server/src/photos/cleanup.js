export async function deleteUnattachedPhotos() {}
