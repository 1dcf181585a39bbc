import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';
import { es } from './locales/es';
import { deviceLanguages } from './src/services/device/region';

const resources = { en: { translation: en }, es: { translation: es } };

i18next.use(initReactI18next).init({
  resources,
  lng: deviceLanguages().find((language) => language in resources) ?? 'en',
  fallbackLng: 'en',
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});
