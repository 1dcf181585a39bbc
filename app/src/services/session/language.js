import i18next from 'i18next';
import { keyValue } from '../device/keyValue';

const KEY = 'session/language';

export async function restoreLanguage() {
  const chosen = await keyValue.get(KEY).catch(() => null);
  if (chosen) await i18next.changeLanguage(chosen);
}

export async function chooseLanguage(language) {
  await i18next.changeLanguage(language);
  await keyValue.set(KEY, language);
}
