import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@proof/domain/time/localTime';
import ActionButton from '../../../../components/atoms/ActionButton';
import Tag from '../../../../components/atoms/Tag';
import RowCard from '../../../../components/molecules/RowCard';
import { tones } from '../../../../core/theme';
import { namesOf } from '../../../../helpers/namesOf';
import { hoursText } from '../../../../helpers/visitTimes';
import CancelButton from '../shared/CancelButton';
import HeldWorkButtons from '../shared/HeldWorkButtons';
import ReassignButton from '../shared/ReassignButton';
import ReopenButton from '../shared/ReopenButton';
import ReportFixButtons from '../shared/ReportFixButtons';

const VISIT_FIXES = {
  held: (visit) => <HeldWorkButtons visit={visit} />,
  unfinished: (visit) => <ReopenButton visit={visit} />,
  open_too_long: (visit) => <CancelButton ids={[visit.id]} />,
  report_failed: (visit) => <ReportFixButtons visit={visit} />,
  unassigned: (visit) => <ReassignButton visit={visit} kind="primary" />,
};

export default function AttentionCard({ kind, visit, site }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const failed = kind === 'report_failed';
  const tone = failed ? tones.danger : tones.warning;
  const open = () => navigation.navigate(visit ? 'VisitDetail' : 'SiteEditor', { id: (visit ?? site).id });
  const explanation = failed
    ? t(`office.report.errors.${visit.reportErrorCode}`, { defaultValue: visit.reportError })
    : t(`office.attention.kinds.${kind}.meaning`);
  return (
    <RowCard
      title={(visit?.site ?? site).name}
      lines={[explanation, visit && namesOf(visit.crew)]}
      badge={<Tag label={t(`office.attention.kinds.${kind}.name`)} tone={tone} />}
      corner={visit && `${formatDate(visit.date, i18n.language, 'weekday')} · ${hoursText(visit)}`}
      tone={tone}
      onPress={open}
      actions={
        // The list reuses its rows, and an open dialog must not pass to another visit.
        <Fragment key={(visit ?? site).id}>
          {visit ? (
            VISIT_FIXES[kind](visit)
          ) : (
            <ActionButton icon={faPen} label={t('office.attention.chooseClient')} onPress={open} />
          )}
        </Fragment>
      }
    />
  );
}
