import { SEED_COMPANIES } from '../../../dev/seed/companies.js';
import { TEST_LOGINS } from '../../../dev/test-logins.js';

const RANDOM_TAG_UID = '081A2B3C';
const INACTIVE_TAG = SEED_COMPANIES.hotel.tags.find((tag) => !tag.active);

export async function captureScene({ t, callFake, captureScreen, getText, page, pressButton, signIn }) {
  async function scanTag(buttonName, tagUid) {
    await pressButton(buttonName);
    await getText(t('nfc.prompt.title')).waitFor();
    await callFake('nfcReader', 'presentTag', tagUid);
  }

  await signIn(TEST_LOGINS.admin.email);
  await pressButton(t('settings.title'));
  await getText(t('nfc.registration.title')).click();
  await getText(INACTIVE_TAG.label).waitFor();
  await captureScreen('empty-form');

  await scanTag(t('nfc.scanButton'), RANDOM_TAG_UID);
  await captureScreen('random-uid');
  await scanTag(t('nfc.scanAgain'), INACTIVE_TAG.tagUid);
  await captureScreen('second-scan');
  await scanTag(t('nfc.scanAgain'), INACTIVE_TAG.tagUid);
  await pressButton(t('common.done'));

  await page.getByLabel(t('nfc.registration.label'), { exact: true }).fill('Staff entrance');
  await pressButton(t('nfc.registration.location'));
  await captureScreen('locations');
  await page.getByPlaceholder(t('common.search')).fill('Courtyard');
  await captureScreen('new-location');
  await pressButton(t('nfc.registration.addLocation', { name: 'Courtyard' }));
  await getText('Courtyard').waitFor();
  await captureScreen('completed-form');

  await pressButton(t('nfc.registration.submit'));
  await getText(t('nfc.duplicate.title')).waitFor();
  await captureScreen('duplicate');
  await pressButton(t('nfc.duplicate.confirm'));
  await captureScreen('registered');

  await callFake('nfcReader', 'setSupported', false);
  await callFake('appStateMonitor', 'simulateForegrounding');
  await captureScreen('no-reader');
}
