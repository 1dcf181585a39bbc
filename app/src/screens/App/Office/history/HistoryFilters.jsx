import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { CLIENT_VISIBLE_STATES } from '@proof/domain/visit/clientView';
import { VISIT_STATES } from '@proof/domain/visit/state';
import ChoiceChip from '../../../../components/atoms/ChoiceChip';
import Cluster from '../../../../components/atoms/Cluster';
import FilterChip from '../../../../components/molecules/FilterChip';
import { isManager } from '../../../../data/roles';
import { useSession } from '../../../../hooks/useSession';
import PeriodChip from '../shared/PeriodChip';
import ScopeChips from '../shared/ScopeChips';
import PersonChip from '../shared/PersonChip';
import SiteChip from '../shared/SiteChip';

export default function HistoryFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const states = user.role === 'client' ? CLIENT_VISIBLE_STATES : VISIT_STATES;
  return (
    <Cluster>
      {filters.figure && (
        <ChoiceChip
          role="button"
          selected
          icon={faXmark}
          label={t(`office.dashboard.figures.${filters.figure}`)}
          onPress={() => onChange({ figure: undefined })}
        />
      )}
      <PeriodChip optional period={filters} onChange={onChange} />
      {isManager(user) ? (
        <>
          <ScopeChips filters={filters} onChange={onChange} />
          <PersonChip value={filters.crewId} onChange={(crewId) => onChange({ crewId })} />
        </>
      ) : (
        <SiteChip value={filters.siteId} onChange={(siteId) => onChange({ siteId })} />
      )}
      <FilterChip
        label={t('office.fields.state')}
        options={states.map((value) => ({ value, label: t(`office.states.${value}`) }))}
        value={filters.state}
        onChange={(state) => onChange({ state })}
      />
    </Cluster>
  );
}
