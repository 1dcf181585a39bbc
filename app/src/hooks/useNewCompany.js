import { useTranslation } from 'react-i18next';
import { deviceTimeZone } from '../services/device/region';
import { useNewId } from './useNewId';
import { useSession } from './useSession';

/** Creates a company in this device's time zone and language. Company setup, which opens next, can change both. */
export function useNewCompany() {
  const { language } = useTranslation().i18n;
  const { createCompany } = useSession();
  const id = useNewId();
  return (names) =>
    createCompany(
      { ...names, id, language, timeZone: deviceTimeZone() },
      { name: 'CompanySetup', params: { step: 'first' } },
    );
}
