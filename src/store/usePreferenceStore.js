import { getLocales } from 'expo-localization';

import { LANGUAGES } from '../utils/languages';
import { createPersistedStore } from './createPersistedStore';

function getDeviceLanguage() {
  const deviceLanguages = getLocales().map((locale) => locale.languageCode);
  return deviceLanguages.find((language) => LANGUAGES.includes(language)) ?? 'en';
}

export const usePreferenceStore = createPersistedStore(
  {
    name: 'preferences',
    version: 1,
    persistedKeys: ['language', 'themeMode', 'areTipsEnabled', 'dismissedTipIds'],
  },
  (set) => ({
    language: getDeviceLanguage(),
    themeMode: 'system',
    areTipsEnabled: true,
    dismissedTipIds: [],
    setLanguage: (language) => set({ language }),
    setThemeMode: (themeMode) => set({ themeMode }),
    setTipsEnabled: (areTipsEnabled) => set({ areTipsEnabled }),
    dismissTip: (tipId) => set((state) => ({ dismissedTipIds: [...state.dismissedTipIds, tipId] })),
    resetTips: () => set({ areTipsEnabled: true, dismissedTipIds: [] }),
  }),
);
