// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { usePreferenceStore } from '../store/usePreferenceStore';
import en from './locales/en';
import nl from './locales/nl';
import tr from './locales/tr';

export const resources = { tr, en, nl };

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: usePreferenceStore.getState().language,
  fallbackLng: 'en',
  ns: Object.keys(en),
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

usePreferenceStore.subscribe(({ language }) => {
  if (language !== i18n.language) i18n.changeLanguage(language);
});
