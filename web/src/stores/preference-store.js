import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** A tab reads localStorage only when it loads, so two tabs can show different companies. */
export const usePreferenceStore = create(
  persist(() => ({ companyId: null, language: null }), { name: 'dutytap-preferences' }),
);

export function selectCompany(companyId) {
  usePreferenceStore.setState({ companyId });
}

export function selectLanguage(language) {
  usePreferenceStore.setState({ language });
}
