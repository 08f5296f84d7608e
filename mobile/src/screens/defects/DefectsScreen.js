export function DefectsScreen() {
  return null;
}
