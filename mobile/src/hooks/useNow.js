import { useEffect, useState } from 'react';
import { MINUTE_MS, toEpochMs } from '@dutytap/domain/time';
import { useRuntime } from './useRuntime';

/** Returns the device time, updated at each multiple of `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS) {
  const { appStateMonitor, deviceClock } = useRuntime();
  const [now, setNow] = useState(deviceClock.getNow);

  useEffect(() => {
    let timer;
    function updateNow() {
      const currentTime = deviceClock.getNow();
      setNow(currentTime);
      clearTimeout(timer);
      timer = setTimeout(updateNow, intervalMs - (toEpochMs(currentTime) % intervalMs));
    }
    updateNow();
    // Timers pause in the background.
    const unsubscribe = appStateMonitor.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appStateMonitor, deviceClock, intervalMs]);

  return now;
}
