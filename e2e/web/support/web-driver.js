import { createInstance } from 'i18next';
import { WEB_BASE_PATH } from '@dutytap/domain/web-platform';
import { TEST_PASSWORD } from '../../../dev/test-logins.js';
import { loadTranslations } from '../../../web/test/support/translations.js';

function createTranslator(language) {
  const resources = { [language]: { translation: loadTranslations(language) } };
  const i18n = createInstance();
  i18n.init({ lng: language, resources, initAsync: false, interpolation: { escapeValue: false } });
  return i18n.t;
}

/** Operates the web platform in a Playwright `page`. `t` translates its keys into `language`. */
export function createWebDriver(page, { serverUrl, language = 'en' }) {
  const t = createTranslator(language);

  function openPage(pagePath) {
    return page.goto(`${serverUrl}${WEB_BASE_PATH}${pagePath}`);
  }

  function getHeading(name) {
    return page.getByRole('heading', { name, exact: true });
  }

  function getButton(name) {
    return page.getByRole('button', { name, exact: true });
  }

  function getField(name) {
    return page.getByRole('textbox', { name, exact: true });
  }

  function getRow(text) {
    return page.getByRole('row').filter({ hasText: text });
  }

  async function selectMenuItem(buttonName, itemName) {
    await getButton(buttonName).click();
    await page.getByRole('menuitem', { name: itemName, exact: true }).click();
  }

  function selectRowAction(rowName, actionName) {
    return selectMenuItem(t('common.actionsFor', { name: rowName }), actionName);
  }

  async function submitCredentials(email, password = TEST_PASSWORD) {
    await getField(t('common.email')).fill(email);
    await getField(t('auth.password')).fill(password);
    await getButton(t('auth.signIn')).click();
  }

  async function signIn({ email }, pagePath = '/') {
    await openPage(pagePath);
    await submitCredentials(email);
    await getHeading(t('auth.signIn')).waitFor({ state: 'hidden' });
  }

  return {
    page,
    t,
    openPage,
    getHeading,
    getButton,
    getField,
    getRow,
    selectMenuItem,
    selectRowAction,
    submitCredentials,
    signIn,
  };
}
