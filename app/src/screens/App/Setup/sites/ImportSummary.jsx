import { useTranslation } from 'react-i18next';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import Caption from '../../../../components/atoms/Caption';
import LabelledRow from '../../../../components/molecules/LabelledRow';
import Notice from '../../../../components/molecules/Notice';
import SectionCard from '../../../../components/molecules/SectionCard';
import { tones } from '../../../../core/theme';
import { someNames } from '../../../../helpers/someNames';

export default function ImportSummary({
  outcome: { created, updated, unchanged, errors, newClients, newTeams },
  imported,
}) {
  const { t } = useTranslation();
  const counts = { created, updated, unchanged, skipped: errors.length };
  return (
    <SectionCard
      title={t(imported ? 'setup.import.imported' : 'setup.import.preview')}
      icon={imported ? faCircleCheck : faEye}
    >
      {!imported && <Caption>{t('setup.import.nothingYet')}</Caption>}
      {Object.entries(counts).map(([kind, count]) => (
        <LabelledRow key={kind} label={t(`setup.import.counts.${kind}`)} value={String(count)} />
      ))}
      {newClients.length > 0 && (
        <Notice
          tone={tones.warning}
          title={t('setup.import.newClients', { count: newClients.length })}
          message={someNames(newClients)}
        >
          <Caption>{t('setup.import.newClientsHint')}</Caption>
        </Notice>
      )}
      {newTeams.length > 0 && (
        <Notice title={t('setup.import.newTeams', { count: newTeams.length })} message={someNames(newTeams)} />
      )}
    </SectionCard>
  );
}
