import { addNetworkStateListener } from 'expo-network';
import { networkMonitor } from '../../src/services/device/network-monitor';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const CAPTIVE_WIFI = { ...WIFI, isInternetReachable: false };
const CELLULAR = { ...WIFI, type: 'CELLULAR' };
const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };

/** Emits `networkStates` from the library, and returns the `isConnected` of each listener call. */
function emitNetworkStates(networkStates) {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);
  const [emitNetworkState] = addNetworkStateListener.mock.lastCall;
  networkStates.forEach((networkState) => emitNetworkState({ ...networkState }));
  return listener.mock.calls.flat();
}

test('an event that repeats the network state is not reported', () => {
  expect(emitNetworkStates([WIFI, WIFI, WIFI])).toEqual([true]);
});

test('a disconnection and a reconnection are reported', () => {
  expect(emitNetworkStates([WIFI, OFFLINE, WIFI])).toEqual([true, false, true]);
});

test('a change from Wi-Fi to cellular is reported', () => {
  expect(emitNetworkStates([WIFI, CELLULAR])).toEqual([true, true]);
});

test('a completed Wi-Fi login is reported', () => {
  expect(emitNetworkStates([CAPTIVE_WIFI, WIFI])).toEqual([true, true]);
});
