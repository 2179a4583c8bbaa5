import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { englishResources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources },
  initAsync: false,
  // React escapes the strings that it renders.
  interpolation: { escapeValue: false },
});
