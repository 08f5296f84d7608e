import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from './useRuntime';

/**
 * While `isActive`, calls `onEnabled` once NFC is on: after a return from the settings app, or after a
 * change in Android's quick settings, which leaves the app in the foreground.
 */
export function useNfcRecheck(isActive, onEnabled) {
  const { appStateMonitor, nfcReader, runInBackground } = useRuntime();

  const handleNfcState = useEffectEvent((isEnabled) => {
    if (isActive && isEnabled) {
      onEnabled();
    }
  });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let isInBackground = false;

    function recheckNfc() {
      if (!isInBackground) {
        runInBackground(nfcReader.isEnabled().then((isEnabled) => handleNfcState(isEnabled)));
      }
    }

    // The iOS NFC sheet itself causes 'inactive' and 'active'. A recheck after those would loop.
    function handleAppState(appState) {
      if (appState === 'background') {
        isInBackground = true;
      } else if (appState === 'active' && isInBackground) {
        isInBackground = false;
        recheckNfc();
      }
    }

    const unsubscribeFunctions = [nfcReader.subscribe(recheckNfc), appStateMonitor.subscribe(handleAppState)];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [appStateMonitor, isActive, nfcReader, runInBackground]);
}
