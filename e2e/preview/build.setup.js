import { test as setup } from '@playwright/test';
import { MINUTE_MS } from '@dutytap/domain/time';
import { buildPreview } from '../support/preview-server.js';

const COLD_BUILD_TIMEOUT_MS = 10 * MINUTE_MS;

setup('build the phone preview', () => {
  setup.setTimeout(COLD_BUILD_TIMEOUT_MS);
  buildPreview();
});
