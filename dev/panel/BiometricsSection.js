export function BiometricsSection() {
  return null;
}
