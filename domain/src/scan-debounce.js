import { getElapsedMs, SECOND_MS } from './time.js';

export const SCAN_DEBOUNCE_MS = 60 * SECOND_MS;

/** Returns how much longer scans are ignored, or 0 when a scan at `scannedAt` is accepted. */
export function getScanDebounceRemainingMs(lastScanAt, scannedAt) {
  if (!lastScanAt) {
    return 0;
  }
  const elapsedMs = getElapsedMs(lastScanAt, scannedAt);
  const hasDeviceClockMovedBack = elapsedMs < 0;
  return hasDeviceClockMovedBack ? 0 : Math.max(SCAN_DEBOUNCE_MS - elapsedMs, 0);
}
