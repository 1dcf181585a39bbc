import { useTranslation } from 'react-i18next';
import { companyApi } from '../../services/api/company';
import { pickLogo } from '../../services/device/pickLogo';
import { useSave } from '../useSave';
import { useSession } from '../useSession';

export function useCompanyChanges() {
  const { t } = useTranslation();
  const { refresh } = useSession();
  const { save, attempt, saving } = useSave();

  async function chooseLogo() {
    const file = await pickLogo();
    if (file) await companyApi.setLogo(file).then(refresh);
  }

  return {
    saving,
    submit: (body, changes) => save(() => companyApi.update(changes).then(refresh), t('common.saved')),
    chooseLogo: () => attempt(chooseLogo),
    removeLogo: () => attempt(() => companyApi.removeLogo().then(refresh)),
  };
}
