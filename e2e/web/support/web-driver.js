import { COOKIE_SESSION_HEADER, WEB_BASE_PATH } from '@dutytap/domain/web-platform';
import { TEST_PASSWORD } from '../../../dev/test-logins.js';
import { createTranslator } from '../../support/translator.js';

/** Operates the web platform in a Playwright `page`. `t` translates its keys into `language`. */
export function createWebDriver(page, { serverUrl, language = 'en' }) {
  const t = createTranslator('web', language);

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

  async function selectOption(fieldName, optionName) {
    await page.getByRole('combobox', { name: fieldName, exact: true }).press('ArrowDown');
    await page.getByRole('option', { name: optionName }).click();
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

  /** Gets the session cookie from the API, which is faster than the form of signIn. */
  async function openPageAs({ email }, pagePath) {
    await page.request.post(`${serverUrl}/auth/login`, {
      data: { email, password: TEST_PASSWORD },
      headers: { [COOKIE_SESSION_HEADER]: '1' },
      failOnStatusCode: true,
    });
    await openPage(pagePath);
  }

  return {
    page,
    t,
    openPage,
    openPageAs,
    getHeading,
    getButton,
    getField,
    getRow,
    selectMenuItem,
    selectOption,
    selectRowAction,
    submitCredentials,
    signIn,
  };
}
