import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '@/translations/en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native draws strings as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});
