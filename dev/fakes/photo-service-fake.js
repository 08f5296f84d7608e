export function createPhotoServiceFake() {
  return {};
}
