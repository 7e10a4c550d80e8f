// Hermes has no Intl.PluralRules, and i18next reads it when it initializes.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { englishResources } from './resources';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: englishResources },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders plain text. The report escapes its own HTML.
  interpolation: { escapeValue: false },
});
