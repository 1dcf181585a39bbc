// expo-localization also works out each locale's number formats, which holds up the start.
export const deviceLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'UTC';
