export function createHapticsFake() {
  const signals = [];
  return {
    signals,
    signalSuccess: () => signals.push('success'),
    signalWarning: () => signals.push('warning'),
    signalError: () => signals.push('error'),
  };
}
