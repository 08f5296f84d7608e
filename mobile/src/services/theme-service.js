import { createStore } from 'zustand';

export const SYSTEM_THEME = 'system';
const THEME_KEY = 'theme';

/** The theme is 'light', 'dark' or SYSTEM_THEME. It belongs to the device, so it applies to Sign-in too. */
export function createThemeService({ appearance, keyValueStorage }) {
  const store = createStore(() => ({ theme: SYSTEM_THEME }));

  function applyTheme(theme) {
    store.setState({ theme });
    appearance.overrideColorScheme(theme === SYSTEM_THEME ? null : theme);
  }

  async function restoreTheme() {
    applyTheme((await keyValueStorage.getValue(THEME_KEY)) ?? SYSTEM_THEME);
  }

  async function selectTheme(theme) {
    applyTheme(theme);
    await keyValueStorage.setValue(THEME_KEY, theme);
  }

  return { store, restoreTheme, selectTheme };
}
