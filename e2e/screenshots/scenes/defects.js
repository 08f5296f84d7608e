import { TEST_LOGINS } from '../../../dev/test-logins.js';

export async function captureScene(phone) {
  const { page, t, callFake, captureScreen, getText, openTab, pressButton, signIn } = phone;
  const enterText = (label, text) => page.getByLabel(label, { exact: true }).fill(text);

  await signIn(TEST_LOGINS.manager.email);
  await openTab('defects');
  await getText('Shower is leaking').waitFor();
  await captureScreen('list');

  await getText('Shower is leaking').click();
  await getText(t('defects.history.title')).waitFor();
  await captureScreen('detail');
  await pressButton(t('photos.position', { position: 2, total: 2 }));
  await captureScreen('photo-viewer');
  await pressButton(t('common.back'));
  await pressButton(t('defects.actions.reassign'));
  await getText('Jonas Keller').waitFor();
  await captureScreen('assign');
  await page.mouse.click(10, 10);

  await callFake('networkMonitor', 'setConnected', false);
  await pressButton(t('photos.add'));
  await getText(t('photos.sources.camera')).click();
  await page.getByRole('button', { name: t('photos.add'), disabled: false }).waitFor();
  await captureScreen('photo-pending');
  await enterText(t('defects.comment.label'), 'The room is blocked until tomorrow.');
  await pressButton(t('defects.comment.send'));
  await captureScreen('history');
  await pressButton(t('common.back'));

  await pressButton(t('defects.report.action'));
  await callFake('photoService', 'setBehavior', { isCameraAllowed: false });
  await pressButton(t('photos.sources.camera'));
  await pressButton(t('defects.report.save'));
  await captureScreen('report-errors');
  await enterText(t('defects.fields.title'), 'Lift door does not close');
  await pressButton(t('defects.fields.location'));
  await getText('Lobby').click();
  await getText(t('defects.priorities.high')).click();
  await pressButton(t('photos.sources.library'));
  await page.getByRole('button', { name: t('defects.report.save'), disabled: false }).waitFor();
  await captureScreen('report');
  await pressButton(t('defects.report.save'));
  await captureScreen('list-pending');

  await callFake('networkMonitor', 'setConnected', true);
  await pressButton(t('defects.filters.assigned'));
  await pressButton(t('defects.filters.status'));
  await captureScreen('status-filter');
  await getText(t('defects.statuses.resolved')).click();
  await getText(t('defects.empty')).waitFor();
  await captureScreen('no-matches');
}
