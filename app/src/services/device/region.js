import { getCalendars, getLocales } from 'expo-localization';

/** Language codes, the most preferred first. */
export const deviceLanguages = () => getLocales().map(({ languageCode }) => languageCode);

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';
