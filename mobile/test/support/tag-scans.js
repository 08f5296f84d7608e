import { screen, waitFor } from '@testing-library/react-native';
import { insertLocation, insertTag } from '../../../dev/fixtures/time-tracking';
import { pressButton } from './app-driver';
import { insertCompanyWithMember, pool } from './database';

/** Returns a member of a new company that has the tag "Front desk tag" in its Lobby. */
export async function insertMemberWithTag(memberOptions, tagOptions) {
  const { company, member } = await insertCompanyWithMember(memberOptions);
  const lobby = await insertLocation(pool, company, { name: 'Lobby' });
  return { company, member, lobby, tag: await insertTag(pool, lobby, tagOptions) };
}

export function waitForPollingState(device, expectedIsPolling) {
  return waitFor(() => expect(device.nfcReader.store.getState().isPolling).toBe(expectedIsPolling));
}

export async function startScan(device, buttonName = 'Scan NFC tag') {
  await pressButton(buttonName);
  await screen.findByText('Ready to scan');
  await waitForPollingState(device, true);
}

export async function scanTag(device, tagUid, buttonName) {
  await startScan(device, buttonName);
  device.nfcReader.presentTag(tagUid);
}
