import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { insertDefect } from '../../../dev/fixtures/defects';
import { launchSignedIn, openTab, pressButton } from '../support/app-driver';
import { insertCompanyWithMember, pool } from '../support/database';
import { createPushDevice } from '../support/push-device';

const SHEET_TITLE = 'Close this defect?';

async function openSheet() {
  const { member } = await insertCompanyWithMember({ role: 'manager' });
  const defect = await insertDefect(pool, member);
  const device = await launchSignedIn(member, createPushDevice());
  await openTab('Defects');
  await pressButton(defect.title);
  await pressButton('Close');
  await screen.findByText(SHEET_TITLE);
  return { member, device };
}

test('screen readers cannot reach the screen behind an open sheet', async () => {
  await openSheet();

  expect(screen.queryAllByRole('button', { name: 'Assign' }).length).toBe(0);
});

test('screen readers announce the title of a sheet that opens', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await openSheet();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(SHEET_TITLE);
});

test("one defect's confirmation closes when a push opens another defect", async () => {
  const { member, device } = await openSheet();
  const { userId, companyId } = member;
  const otherDefect = await insertDefect(pool, member, { title: 'Lift is stuck' });

  device.pushService.tapPush({
    data: { type: 'defectAssigned', userId, companyId, defectId: otherDefect.id },
  });

  await screen.findByText(otherDefect.title);
  expect(screen.queryAllByText(SHEET_TITLE).length).toBe(0);
});
