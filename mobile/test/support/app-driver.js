import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../../../dev/test-logins';
import { App } from '../../App';
import { createTestDevice } from './device';

configure({ asyncUtilTimeout: 20_000 });

// The app updates whenever the real server answers, which act() cannot enclose. Tests await the result
// with findBy queries instead.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export function launchApp(device) {
  render(<App services={device} />);
}

/** Discards everything in memory. The device's database and secure storage remain. */
export function restartApp(device) {
  screen.unmount();
  launchApp(device);
}

/** Waits for an enabled element. A sheet is last in the tree, so its element wins over one behind it. */
export async function pressByRole(role, name) {
  const elements = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(elements.at(-1));
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export async function openTab(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Sets the date or time field with `label` through the picker. */
export async function pickDateOrTime(label, value) {
  await pressButton(label);
  await enterText('Picker value', value);
  await pressButton('Done');
}

export function waitUntilTextIsGone(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function signIn({ email }, password = TEST_PASSWORD) {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

/** Launches the app and signs in a `member` of one company. Resolves with the device on the Clock tab. */
export async function launchSignedIn(member, device = createTestDevice()) {
  launchApp(device);
  await signIn(member);
  await screen.findByRole('timer');
  // The timer also shows while a slow first snapshot is loading.
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  return device;
}
