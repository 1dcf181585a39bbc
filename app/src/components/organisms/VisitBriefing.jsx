import { faNoteSticky } from '@fortawesome/free-solid-svg-icons/faNoteSticky';
import { useTranslation } from 'react-i18next';
import { namesOf } from '../../helpers/namesOf';
import { momentText } from '../../helpers/visitTimes';
import FactRows from '../molecules/FactRows';
import Notice from '../molecules/Notice';

/** What a crew needs to find a site and get in. */
export default function VisitBriefing({ visit: { site, clientName, scheduledAt, crew } }) {
  const { t, i18n } = useTranslation();
  const facts = {
    site: site.name,
    address: site.address,
    client: clientName,
    due: scheduledAt && momentText(scheduledAt, site.offsets, i18n.language),
    crew: namesOf(crew),
  };
  return (
    <>
      <FactRows labelsKey="field.briefing" facts={facts} />
      {Boolean(site.notes) && <Notice icon={faNoteSticky} title={t('field.briefing.notes')} message={site.notes} />}
    </>
  );
}
