import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../../components/molecules/EmptyState';
import Loaded from '../../../../components/molecules/Loaded';
import { useSchedule } from '../../../../hooks/office/useSchedules';
import { useSites, useTemplates } from '../../../../hooks/useSetupLists';
import ScheduleForm from './ScheduleForm';

export default function ScheduleEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id, date, like } = route.params ?? {};
  const queries = [useSites(), useTemplates(), useSchedule(id ?? like)].slice(0, id || like ? 3 : 2);
  return (
    <Loaded queries={queries}>
      {(sites, templates, schedule) =>
        sites.length > 0 ? (
          <ScheduleForm
            sites={sites}
            templates={templates}
            schedule={id && schedule}
            model={like && schedule}
            date={date}
          />
        ) : (
          <EmptyState
            icon={faLocationDot}
            title={t('office.schedule.noSites')}
            message={t('office.schedule.noSitesHint')}
            actionLabel={t('office.schedule.addSite')}
            onAction={() => navigation.navigate('SiteEditor')}
          />
        )
      }
    </Loaded>
  );
}
