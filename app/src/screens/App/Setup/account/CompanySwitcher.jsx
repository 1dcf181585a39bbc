import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import ActionButton from '../../../../components/atoms/ActionButton';
import LabelledRow from '../../../../components/molecules/LabelledRow';
import SectionCard from '../../../../components/molecules/SectionCard';
import { useLeaving } from '../../../../hooks/useLeaving';
import { useSession } from '../../../../hooks/useSession';
import InviteForm from '../../../Auth/InviteForm';

/** The open company, the person's others, and the invites that they have not yet accepted. */
export default function CompanySwitcher() {
  const { t } = useTranslation();
  const { user, company, companies, invites, refresh } = useSession();
  const { mayLeave, switchCompany } = useLeaving();
  useEffect(() => {
    // Offline, the stored list is the best there is.
    refresh().catch(() => {});
  }, [refresh]);

  return (
    <>
      <SectionCard title={t('setup.company.title')} icon={faBuilding}>
        <LabelledRow label={t('common.name')} value={company.name} />
        <LabelledRow label={t('setup.crew.role')} value={t(`common.roles.${user.role}`)} />
        {companies
          .filter(({ id }) => id !== company.id)
          .map(({ id, name }) => (
            <ActionButton
              key={id}
              kind="secondary"
              label={t('auth.switchTo', { name })}
              onPress={() => switchCompany(id)}
            />
          ))}
      </SectionCard>
      {invites.map((invite) => (
        <InviteForm key={invite.id} invite={invite} mayLeave={mayLeave} />
      ))}
    </>
  );
}
