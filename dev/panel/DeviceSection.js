import { useStore } from 'zustand';
import { HOUR_MS, MINUTE_MS } from '@dutytap/domain/time';
import { PanelButton, PanelSection } from './PanelControls.js';

const CLOCK_STEPS = [
  { label: '−20 min', durationMs: -20 * MINUTE_MS },
  { label: '+1 min', durationMs: MINUTE_MS },
  { label: '+15 h', durationMs: 15 * HOUR_MS },
];

export function DeviceSection({ services: { appStateMonitor, deviceClock } }) {
  const { offsetMs } = useStore(deviceClock.store);

  // On a phone, changing the clock means leaving the app and returning.
  function moveClock(durationMs) {
    deviceClock.advanceTime(durationMs);
    appStateMonitor.simulateForegrounding();
  }

  return (
    <PanelSection title={`Device (clock offset ${Math.round(offsetMs / MINUTE_MS)} min)`}>
      {CLOCK_STEPS.map(({ label, durationMs }) => (
        <PanelButton key={label} label={label} onPress={() => moveClock(durationMs)} />
      ))}
      <PanelButton label="Real time" onPress={() => moveClock(-offsetMs)} />
      <PanelButton label="Leave and return" onPress={appStateMonitor.simulateForegrounding} />
      <PanelButton label="Restart app" onPress={() => window.location.reload()} />
    </PanelSection>
  );
}
