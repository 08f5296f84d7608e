import { TEST_LOGINS } from '../../../dev/test-logins.js';

export async function captureScene(web, { captureScreen }) {
  const { page, t } = web;
  await web.signIn(TEST_LOGINS.admin, '/locations');
  await web.selectRowAction('Kitchen', t('locations.archive'));
  await captureScreen('archive-location');
  await web.getButton(t('locations.archive')).click();
  await page.getByRole('alert').waitFor();
  await captureScreen('locations');

  await web.getButton(t('common.close')).click();
  await web.getButton(t('locations.add')).click();
  await web.getField(t('locations.names')).fill('Room 301\nRoom 302\nlobby');
  await captureScreen('add-locations');

  await web.openPage('/nfc-tags');
  await web.getRow('Kitchen door').waitFor();
  await captureScreen('tags');
  await web.selectRowAction('Kitchen door', t('nfc.edit'));
  await captureScreen('edit-tag');

  await web.openPage('/company');
  await page.getByRole('combobox').fill('london');
  await page.getByRole('option').click();
  await captureScreen('settings');

  const menuButton = web.getButton(t('common.openMenu'));
  if (await menuButton.isVisible()) {
    await menuButton.click();
    await captureScreen('menu');
  }
}
