import { getCalendars, getLocales } from 'expo-localization';

/** The first of the device's preferred languages that the app speaks, or else the app's first. */
export const deviceLanguage = (spoken) =>
  getLocales().find(({ languageCode }) => spoken.includes(languageCode))?.languageCode ?? spoken[0];

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';
