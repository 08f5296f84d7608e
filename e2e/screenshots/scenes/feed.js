import { TEST_LOGINS } from '../../../dev/test-logins.js';

export async function captureScene(phone) {
  const { page, t, callFake, captureScreen, getText, openTab, pressButton, signIn } = phone;

  await signIn(TEST_LOGINS.staff.email);
  await openTab('feed');
  await getText('Jonas Keller').waitFor();
  await captureScreen('posts');

  await page.getByLabel(t('feed.composerLabel')).fill('The spa showers are ready again.');
  await pressButton(t('photos.add'));
  await getText(t('photos.sources.camera')).click();
  await captureScreen('composer');

  await callFake('faultInjector', 'injectFault', 'forbidden', { request: 'POST /photos' });
  await pressButton(t('feed.send'));
  const rejectionText = t('uploads.notSent', { reason: t('common.errors.forbidden') });
  await getText(rejectionText).waitFor();
  await captureScreen('rejected');
  await pressButton(rejectionText);
  await captureScreen('uploads');
  await pressButton(t('uploads.postWithoutPhoto'));
  await pressButton(t('common.back'));

  await pressButton(t('feed.delete.action'));
  await captureScreen('delete');
}
