import { screen, waitFor } from '@testing-library/react-native';
import { DARK_THEME } from '../../src/constants/theme';
import { launchSignedIn, pressButton, pressByRole, restartApp } from '../support/app-driver';
import { insertCompanyWithMember, pool } from '../support/database';

async function launchOffline() {
  const { member } = await insertCompanyWithMember();
  const device = await launchSignedIn(member);
  device.networkMonitor.setConnected(false);
  return { device, member };
}

async function selectPreference(title, optionLabel) {
  await pressButton('Settings');
  await pressButton(title);
  await pressByRole('radio', optionLabel);
}

async function getStoredLocale({ userId }) {
  const { rows } = await pool.query('SELECT locale FROM users WHERE id = $1', [userId]);
  return rows[0].locale;
}

test('a language applies at once without a connection', async () => {
  await launchOffline();
  await pressButton('Clock in');

  await selectPreference('Language', 'Polski');

  expect(await screen.findByRole('heading', { name: 'Ustawienia' })).toBeOnTheScreen();
  expect(await screen.findByText('1 wpis czeka')).toBeOnTheScreen();
});

test('a language chosen offline survives a restart and reaches the server after reconnection', async () => {
  const { device, member } = await launchOffline();
  await selectPreference('Language', 'Polski');
  await screen.findByText('Język');
  restartApp(device);
  await screen.findByLabelText('Ustawienia');

  device.networkMonitor.setConnected(true);

  await waitFor(async () => expect(await getStoredLocale(member)).toBe('pl'));
});

test('a profile response that was in flight does not revert a new language', async () => {
  const { device, member } = await launchOffline();
  // Faults match by prefix, so this one keeps the delay for GET /me.
  device.faultInjector.injectFault('lost_request', { request: 'GET /me/companies' });
  const { waitForResponse, releaseResponse } = device.faultInjector.delayResponse('GET /me');
  device.networkMonitor.setConnected(true);
  await waitForResponse();
  await selectPreference('Language', 'Deutsch');

  releaseResponse();

  await waitFor(async () => expect(await getStoredLocale(member)).toBe('de'));
  expect(screen.getByText('Sprache')).toBeOnTheScreen();
});

test('the dark theme is restored at launch', async () => {
  const { device } = await launchOffline();
  await selectPreference('Theme', 'Dark');
  await screen.findByRole('button', { name: 'Dark' });
  device.appearance.overrideColorScheme(null);

  restartApp(device);

  expect(await screen.findByText('Hotel Seeblick')).toHaveStyle({ color: DARK_THEME.colors.onSurface });
});
