import { useTranslation } from 'react-i18next';
import { chooseLanguage } from '../services/session/language';

/** The app's language on this device. Each language is offered under its own name. */
export function useLanguage() {
  const { t, i18n } = useTranslation();
  const options = Object.keys(i18n.options.resources).map((lng) => ({
    value: lng,
    label: t('common.languageName', { lng }),
  }));
  return { value: i18n.language, options, onChange: chooseLanguage };
}
