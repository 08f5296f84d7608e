import { screen } from '@testing-library/react-native';
import { insertMember } from '../../../dev/fixtures/accounts';
import { insertDefect } from '../../../dev/fixtures/defects';
import {
  enterText,
  launchSignedIn,
  openTab,
  pressButton,
  pressByRole,
  waitUntilTextIsGone,
} from '../support/app-driver';
import { insertCompanyWithMember, pool } from '../support/database';
import { listStoredDefects } from '../support/team-content';

/** `actorName` is 'reporter', 'assignee' or 'manager'. */
async function openDefectList(actorName, status) {
  const { company, member: reporter } = await insertCompanyWithMember();
  const assignee = await insertMember(pool, company, { displayName: 'Piotr Zieliński' });
  const manager = await insertMember(pool, company, { displayName: 'Marta Wagner', role: 'manager' });
  const defect = await insertDefect(pool, reporter, {
    status,
    assignee: status === 'open' ? null : assignee,
  });
  const device = await launchSignedIn({ reporter, assignee, manager }[actorName]);
  await openTab('Defects');
  await screen.findByText(defect.title);
  return { device, reporter, defect };
}

async function openDefect(actorName, status) {
  const context = await openDefectList(actorName, status);
  await pressButton(context.defect.title);
  await screen.findByText('Photos');
  return context;
}

test('acceptance check 6: staff who did not report a resolved defect cannot close it but can add a photo', async () => {
  const { reporter } = await openDefect('assignee', 'resolved');

  await pressButton('Add photo');
  await pressByRole('radio', 'Camera');
  await screen.findByText('Photo added');

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  expect(await listStoredDefects(reporter)).toMatchObject([{ status: 'resolved', photoCount: 1 }]);
});

test('the reporter closes a resolved defect after a confirmation', async () => {
  await openDefect('reporter', 'resolved');

  await pressButton('Close');
  await pressButton('Close defect');

  expect(await screen.findByText('Defect closed')).toBeOnTheScreen();
});

test('a manager assigns an open defect', async () => {
  await openDefect('manager', 'open');

  await pressButton('Assign');
  await pressByRole('radio', 'Piotr Zieliński');

  expect(await screen.findByRole('button', { name: 'Reassign' })).toBeOnTheScreen();
});

test('a transition without a connection says that it needs one', async () => {
  const { device } = await openDefect('assignee', 'assigned');
  device.networkMonitor.setConnected(false);

  await pressButton('Start work');

  expect(await screen.findByText(/Changing the status needs a connection/)).toBeOnTheScreen();
});

test('a comment on a defect that was opened offline is pending and then shows once', async () => {
  const { device, defect } = await openDefectList('assignee', 'in_progress');
  device.networkMonitor.setConnected(false);
  await pressButton(defect.title);
  await enterText('Add a comment', 'Needs a new cartridge.');
  await pressButton('Send comment');
  await screen.findByText('Pending upload');

  device.networkMonitor.setConnected(true);
  await waitUntilTextIsGone('Pending upload');

  expect(await screen.findAllByText('Needs a new cartridge.')).toHaveLength(1);
});

test('a status filter hides defects in other statuses', async () => {
  await openDefectList('reporter', 'open');

  await pressButton('Filter by status');
  await pressByRole('radio', 'Resolved');

  expect(await screen.findByText('Change the filters to see other defects.')).toBeOnTheScreen();
});
