import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, launchSignedIn, pressButton, pressByRole } from '../support/app-driver';
import { pool } from '../support/database';
import { createTestDevice } from '../support/device';
import { insertMemberWithTag, scanTag } from '../support/tag-scans';

const NEW_TAG_UID = '04D4E5F6A7B880';

async function openRegistration({ device = createTestDevice(), tagOptions } = {}) {
  const fixtures = await insertMemberWithTag({ role: 'admin' }, tagOptions);
  await launchSignedIn(fixtures.member, device);
  await pressButton('Settings');
  await pressButton(/Register NFC tag/);
  return { ...fixtures, device };
}

async function fillInForm(device, tagUid) {
  await scanTag(device, tagUid);
  await scanTag(device, tagUid, 'Scan again');
  await pressButton('Done');
  await enterText('Label', 'Staff entrance');
  await pressButton('Location');
  await pressByRole('radio', /Lobby/);
}

async function listStoredTags(company) {
  const { rows } = await pool.query(
    'SELECT tag_uid AS "tagUid", label, active FROM nfc_tags WHERE company_id = $1',
    [company.id],
  );
  return rows;
}

test('an admin registers a tag for a new location', async () => {
  const { company, device } = await openRegistration();
  await fillInForm(device, NEW_TAG_UID);
  await pressButton('Location');
  fireEvent.changeText(await screen.findByPlaceholderText('Search'), ' Boiler  room');
  await pressButton('Add “Boiler room”');
  await screen.findByText('Boiler room');

  await pressButton('Register tag');

  expect(await screen.findByText('Boiler room · not used yet')).toBeOnTheScreen();
  expect(await listStoredTags(company)).toContainEqual({
    tagUid: NEW_TAG_UID,
    label: 'Staff entrance',
    active: true,
  });
});

test('scanning an active tag for registration does not clock in', async () => {
  const { device, tag } = await openRegistration();

  await fillInForm(device, tag.tagUid);

  expect(device.faultInjector.countRequests('POST /time-entries')).toBe(0);
});

test('an inactive duplicate can be registered again with the new label', async () => {
  const { company, device, tag } = await openRegistration({ tagOptions: { active: false } });
  await fillInForm(device, tag.tagUid);
  await pressButton('Register tag');

  await pressButton('Register again');

  expect(await screen.findByText('Tag registered for Lobby')).toBeOnTheScreen();
  expect(await listStoredTags(company)).toEqual([
    { tagUid: tag.tagUid, label: 'Staff entrance', active: true },
  ]);
});

test('after a lost response the form is kept, and a retry is not a duplicate', async () => {
  const { device } = await openRegistration();
  await fillInForm(device, NEW_TAG_UID);
  device.faultInjector.injectFault('lost_response', { request: 'POST /nfc-tags' });
  await pressButton('Register tag');
  await screen.findByText(/^Registering needs a connection/);

  await pressButton('Register tag');

  expect(await screen.findByText('Tag registered for Lobby')).toBeOnTheScreen();
});

test('two scans with different UIDs leave the form without a tag', async () => {
  const { device, tag } = await openRegistration();
  await scanTag(device, NEW_TAG_UID);
  await scanTag(device, tag.tagUid, 'Scan again');
  await screen.findByText('The two scans do not match');
  await pressButton('Cancel');

  await pressButton('Register tag');

  expect(await screen.findByText('Scan the tag first.')).toBeOnTheScreen();
});

test('a phone without NFC explains why it cannot register', async () => {
  const device = createTestDevice();
  device.nfcReader.setSupported(false);

  await openRegistration({ device });

  expect(await screen.findByText(/^This phone has no NFC reader/)).toBeOnTheScreen();
});
