import { TEST_LOGINS } from '../../../dev/test-logins.js';

const VALID_ROWS =
  'Nina Vogel\tnina@example.com\tManager\nMałgorzata Wiśniewska-Kamińska\tmalgorzata.wisniewska@example.com';

export async function captureScene(web, { pool, captureScreen }) {
  const { page, t } = web;
  await web.signIn(TEST_LOGINS.admin, '/members');
  await web.getRow('Anna Neumann').waitFor();
  await captureScreen('list');

  await web.selectRowAction('Anna Neumann', t('members.changeRole'));
  await captureScreen('role');
  await web.getButton(t('common.cancel')).click();

  await web.selectRowAction('Katrin Schröder', t('common.deactivate'));
  await web.getButton(t('common.deactivate')).click();
  await page.getByRole('alert').waitFor();
  await captureScreen('last-admin');
  await web.getButton(t('common.cancel')).click();

  await web.getButton(t('invitations.inviteMember')).click();
  await web.getButton(t('invitations.invite')).click();
  await captureScreen('invite');
  await web.getButton(t('common.cancel')).click();

  await web.getButton(t('invitations.bulk.open')).click();
  await web
    .getField(t('invitations.bulk.field'))
    .fill(`${VALID_ROWS}\nAnna Neumann\tanna@example.com\nTom Berg\ttom@example.com\tChef`);
  await captureScreen('paste');
  await web.getField(t('invitations.bulk.field')).fill(VALID_ROWS);
  await web.getButton(t('invitations.bulk.submit', { count: 2 })).click();
  await web.getField('Nina Vogel').waitFor();
  await captureScreen('links');

  await web.getButton(t('common.done')).click();
  await web.getButton(t('common.actionsFor', { name: 'Nina Vogel' })).click();
  await captureScreen('invitations');
  await page.keyboard.press('Escape');

  await web.getButton(t('invitations.bulk.open')).click();
  await web.getField(t('invitations.bulk.field')).fill('Tom Berg\ttom@example.com');
  await pool.query('DELETE FROM sessions');
  await web.getButton(t('invitations.bulk.submit', { count: 1 })).click();
  await web.getHeading(t('auth.signIn')).waitFor();
  await captureScreen('session-expired');
}
