import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAdapter } from 'axios/dist/node/axios.cjs';
import {
  insertCompany,
  insertMember,
  insertMembership,
  updateMembership,
} from '../../../dev/fixtures/accounts';
import { insertDefect } from '../../../dev/fixtures/defects';
import { relayPushes } from '../../../dev/push-relay';
import { listDefectEvents } from '../../../server/src/defects/history-queries';
import { findDefect } from '../../../server/src/defects/queries';
import {
  enterText,
  launchApp,
  launchSignedIn,
  openTab,
  pressButton,
  pressByRole,
  signIn,
  waitUntilTextIsGone,
} from '../support/app-driver';
import { insertCompanyWithMember, pool } from '../support/database';
import {
  buildShiftPush,
  createPushDevice,
  SHIFT_DATE_HEADING,
  waitForRegistration,
} from '../support/push-device';

let company;
let member;
let device;

beforeEach(async () => {
  ({ company, member } = await insertCompanyWithMember());
  device = await launchSignedIn(member, createPushDevice());
});

function buildDefectPush({ userId, companyId }, defect) {
  return { data: { type: 'defectAssigned', userId, companyId, defectId: defect.id } };
}

async function assignDefectOnManagerDevice(manager, defect) {
  screen.unmount();
  await launchSignedIn(manager, createPushDevice());
  await openTab('Defects');
  fireEvent.press(await screen.findByText(defect.title));
  await pressButton('Assign');
  await pressByRole('radio', member.displayName);
}

async function insertOtherMembership() {
  return insertMembership(pool, await insertCompany(pool, { name: 'Wisła Facility' }), member);
}

async function tapOtherCompanyPushWithUnsavedInput() {
  await updateMembership(pool, member, { role: 'admin' });
  device.appStateMonitor.simulateForegrounding();
  await pressButton('Settings');
  await pressButton('Register NFC tag');
  await enterText('Label', 'Staff entrance');
  device.pushService.tapPush(buildShiftPush(await insertOtherMembership()));
}

function waitForServerPush() {
  return waitFor(async () => {
    await relayPushes(device, getAdapter('http'));
    const { presentedPushes } = device.pushService.store.getState();
    expect(presentedPushes).toHaveLength(1);
    return presentedPushes[0];
  });
}

test('acceptance check 5: an assignment sets the status, logs an event and sends the assignee a push', async () => {
  const manager = await insertMember(pool, company, { role: 'manager', displayName: 'Marta Wagner' });
  const defect = await insertDefect(pool, manager);
  await waitForRegistration(device, member);

  await assignDefectOnManagerDevice(manager, defect);

  expect(await screen.findByRole('button', { name: 'Reassign' })).toBeOnTheScreen();
  expect(await findDefect(pool, company.id, defect.id)).toMatchObject({ status: 'assigned' });
  expect(await listDefectEvents(pool, defect.id)).toMatchObject([
    { type: 'assigned', actorId: manager.userId },
  ]);
  expect(await waitForServerPush()).toMatchObject({
    ...buildDefectPush(member, defect),
    title: 'Defect assigned to you',
    body: 'Shower is leaking · Hotel Seeblick',
  });
});

test('a tapped shift push closes the open screen and shows its day', async () => {
  await pressButton('Settings');

  device.pushService.tapPush(buildShiftPush(member));

  expect(await screen.findByText(SHIFT_DATE_HEADING)).toBeOnTheScreen();
});

test('a tapped push selects its company, even one joined after sign-in', async () => {
  const otherMembership = await insertOtherMembership();

  device.pushService.tapPush(buildShiftPush(otherMembership));

  expect(await screen.findByText(SHIFT_DATE_HEADING)).toBeOnTheScreen();
  expect(screen.getByText('Wisła Facility')).toBeOnTheScreen();
});

test("unsaved input stays when the user declines another company's push", async () => {
  await tapOtherCompanyPushWithUnsavedInput();

  await pressButton('Keep editing');

  await waitUntilTextIsGone('Keep editing');
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Staff entrance');
});

test("another company's push opens after the user discards unsaved input", async () => {
  await tapOtherCompanyPushWithUnsavedInput();

  await pressButton('Discard');

  expect(await screen.findByText(SHIFT_DATE_HEADING)).toBeOnTheScreen();
});

test('a tapped push from a company that the user has left says so', async () => {
  const formerMembership = await insertOtherMembership();
  await updateMembership(pool, formerMembership, { active: false });

  device.pushService.tapPush(buildShiftPush(formerMembership));

  expect(await screen.findByText(/^You no longer have access to the company/)).toBeOnTheScreen();
});

test('a tapped push from an unknown company says that it needs a connection', async () => {
  const otherMembership = await insertOtherMembership();
  device.networkMonitor.setConnected(false);

  device.pushService.tapPush(buildShiftPush(otherMembership));

  expect(await screen.findByText(/^No connection\./)).toBeOnTheScreen();
});

test('a push that is tapped after sign-out opens nothing for the next user', async () => {
  const colleague = await insertMember(pool, company);
  await pressButton('Settings');
  await pressButton('Sign out');
  await screen.findByLabelText('E-mail');

  device.pushService.tapPush(buildShiftPush(member));
  await signIn(colleague);
  await waitForRegistration(device, colleague);

  expect(await screen.findByLabelText('Clock')).toBeSelected();
});

test("signing out removes the user's pushes from the phone", async () => {
  await waitForRegistration(device, member);
  device.pushService.receivePush(buildShiftPush(member));
  await pressButton('Settings');

  await pressButton('Sign out');
  await screen.findByLabelText('E-mail');

  expect(device.pushService.store.getState().presentedPushes).toEqual([]);
});

test('a defect push that launches the app opens the defect', async () => {
  const defect = await insertDefect(pool, member, { status: 'assigned', assignee: member });
  screen.unmount();

  device.pushService.tapPush(buildDefectPush(member, defect));
  launchApp(device);

  expect(await screen.findByText(defect.title)).toBeOnTheScreen();
});

test('a defect push in the foreground refreshes the open list', async () => {
  await openTab('Defects');
  await screen.findByText(/^No defects/);
  const defect = await insertDefect(pool, member, { status: 'assigned', assignee: member });

  device.pushService.receivePush(buildDefectPush(member, defect));

  expect(await screen.findByText(defect.title)).toBeOnTheScreen();
});
