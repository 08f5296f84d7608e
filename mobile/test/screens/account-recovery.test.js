import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchApp, launchSignedIn, pressButton } from '../support/app-driver';
import { insertCompanyWithMember, pool } from '../support/database';
import { createTestDevice } from '../support/device';

test('after a rejected refresh, Sign-in says so and keeps the e-mail address', async () => {
  const { member } = await insertCompanyWithMember();
  const device = await launchSignedIn(member);
  await pool.query('DELETE FROM sessions WHERE user_id = $1', [member.userId]);

  device.appStateMonitor.simulateForegrounding();

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(member.email);
});

test("Forgot password opens the server's page in the app's language", async () => {
  const device = createTestDevice({ languageCodes: ['de'] });
  launchApp(device);

  await pressButton('Passwort vergessen?');

  expect(Linking.openURL).toHaveBeenCalledWith(`${device.apiConfig.baseUrl}/web/forgot-password?language=de`);
});
