import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import { TEST_PASSWORD } from '../../dev/test-logins.js';

function createTranslator(language) {
  const directory = path.join(import.meta.dirname, '../../mobile/src/i18n', language);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  const translation = Object.fromEntries(
    fileNames.map((fileName) => [
      path.parse(fileName).name,
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]),
  );
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

/** Operates the phone preview in a Playwright `page`. `t` translates the app's keys into `language`. */
export function createPhoneDriver(page, { previewUrl, apiUrl, language = 'en' }) {
  const t = createTranslator(language);

  /** A sheet is last in the document, so its button wins over one with the same name behind it. */
  function pressButton(name) {
    return page.getByRole('button', { name, exact: true }).last().click();
  }

  function getText(text) {
    return page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  function getField(label) {
    return page.getByLabel(label, { exact: true });
  }

  async function signIn(email, password = TEST_PASSWORD) {
    await getField(t('auth.email')).fill(email);
    await getField(t('auth.password')).fill(password);
    await pressButton(t('auth.signIn'));
  }

  return {
    page,
    t,
    pressButton,
    getText,
    getField,
    signIn,
    launchApp: () => page.goto(`${previewUrl}/?apiUrl=${apiUrl}`),
    openTab: (tabKey) => page.getByRole('tab', { name: t(`common.tabs.${tabKey}`), exact: true }).click(),
    /** Calls a method of a fake, for example callFake('networkMonitor', 'setConnected', false). */
    callFake: (...call) =>
      page.evaluate(([service, method, ...values]) => window.fakeServices[service][method](...values), call),
  };
}
