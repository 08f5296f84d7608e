import { SEED_COMPANIES } from '../../../dev/seed/companies.js';
import { TEST_LOGINS } from '../../../dev/test-logins.js';

// permission_denied is last, because its sheet has no "Scan again" button.
const READ_ERROR_CODES = [
  'timeout',
  'tag_lost',
  'unsupported_tag',
  'reader_busy',
  'unexpected',
  'permission_denied',
];

export async function captureScene({ t, callFake, captureScreen, getText, pressButton, signIn }) {
  async function startScan(buttonName) {
    await pressButton(buttonName);
    await getText(t('nfc.prompt.title')).waitFor();
  }

  await callFake('faultInjector', 'injectFault', 'lost_request', { request: 'GET /clock', count: Infinity });
  await signIn(TEST_LOGINS.staff.email);
  await getText(t('common.offline.title')).waitFor();
  await captureScreen('no-snapshot');

  await startScan(t('nfc.scanButton'));
  await callFake('nfcReader', 'presentTag', SEED_COMPANIES.hotel.tags[0].tagUid);
  await captureScreen('tag-list-missing');

  for (const code of READ_ERROR_CODES) {
    await startScan(t('nfc.scanAgain'));
    await callFake('nfcReader', 'failRead', code);
    await captureScreen(code.replaceAll('_', '-'));
  }
}
