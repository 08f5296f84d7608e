export function createPushServiceFake() {
  return {};
}
