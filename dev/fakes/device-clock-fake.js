import { createStore } from 'zustand';
import { addMilliseconds, getElapsedMs } from '@dutytap/domain/time';

/** Runs at real speed with an adjustable offset. */
export function createDeviceClockFake() {
  const store = createStore(() => ({ offsetMs: 0 }));
  return {
    store,
    getNow: () => addMilliseconds(Date.now(), store.getState().offsetMs),
    setNow: (instant) => store.setState({ offsetMs: getElapsedMs(Date.now(), instant) }),
    advanceTime: (durationMs) => store.setState(({ offsetMs }) => ({ offsetMs: offsetMs + durationMs })),
  };
}
