import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { insertMember, updateMembership } from '../../../dev/fixtures/accounts';
import { launchSignedIn, pressButton, pressByRole, waitUntilTextIsGone } from '../support/app-driver';
import { insertCompanyWithMember, pool } from '../support/database';

async function openMembersAsAdmin() {
  const { company, member: admin } = await insertCompanyWithMember({
    role: 'admin',
    displayName: 'Katrin Schröder',
  });
  const colleague = await insertMember(pool, company, { displayName: 'Łukasz Wójcik' });
  const device = await launchSignedIn(admin);
  await pressButton('Settings');
  await pressButton('Members and roles');
  await screen.findByText(colleague.displayName);
  return { device, admin, colleague };
}

async function changeRole({ displayName }, roleLabel) {
  await pressButton(displayName);
  await pressByRole('radio', roleLabel);
  await pressButton('Save');
}

test('the search ignores letter case and diacritics', async () => {
  const { admin, colleague } = await openMembersAsAdmin();

  fireEvent.changeText(screen.getByPlaceholderText('Search'), 'lukasz');

  expect(screen.getByRole('button', { name: colleague.displayName })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: admin.displayName })).toBeNull();
});

test('the list shows a saved role', async () => {
  const { colleague } = await openMembersAsAdmin();

  await changeRole(colleague, 'Manager');

  await waitFor(() => {
    const row = screen.getByRole('button', { name: colleague.displayName });
    expect(within(row).getByText('Manager')).toBeOnTheScreen();
  });
});

test('the last admin is told why their role cannot change', async () => {
  const { admin } = await openMembersAsAdmin();

  await changeRole(admin, 'Staff');

  expect(await screen.findByText(/The company needs an admin/)).toBeOnTheScreen();
});

test('an admin who gives up the role returns to Settings without the admin rows', async () => {
  const { admin, colleague } = await openMembersAsAdmin();
  await updateMembership(pool, colleague, { role: 'admin' });

  await changeRole(admin, 'Manager');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  await waitUntilTextIsGone('Members and roles');
});

test('a role removed on the server closes the open screen on foregrounding', async () => {
  const { device, admin, colleague } = await openMembersAsAdmin();
  await updateMembership(pool, admin, { role: 'manager' });

  device.appStateMonitor.simulateForegrounding();

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  await waitUntilTextIsGone(colleague.displayName);
});
