import { t } from 'i18next';

const MOST_NAMED = 6;

/** The first few names, and how many more there are. */
export function someNames(all) {
  const names = all.slice(0, MOST_NAMED).join(', ');
  return all.length > MOST_NAMED ? t('common.andMore', { names, more: all.length - MOST_NAMED }) : names;
}
