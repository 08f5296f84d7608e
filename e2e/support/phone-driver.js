import { TEST_PASSWORD } from '../../dev/test-logins.js';
import { createTranslator } from './translator.js';

/** Operates the phone preview in a Playwright `page`. `t` translates the app's keys into `language`. */
export function createPhoneDriver(page, { previewUrl, apiUrl, language = 'en' }) {
  const t = createTranslator('mobile', language);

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
