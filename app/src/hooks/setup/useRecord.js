import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { clientsApi } from '../../services/api/clients';
import { membersApi } from '../../services/api/members';
import { sitesApi } from '../../services/api/sites';
import { teamsApi } from '../../services/api/teams';
import { templatesApi } from '../../services/api/templates';
import { useCachedQuery } from '../useCachedQuery';
import { useNewId } from '../useNewId';
import { useSave } from '../useSave';

const APIS = { clients: clientsApi, crew: membersApi, sites: sitesApi, teams: teamsApi, templates: templatesApi };
const BLANK = { data: {} };

/** The record that an editor opens on. Without an id it is an empty one. */
export function useRecord(kind, id) {
  const query = useCachedQuery(['record', kind, id], () => APIS[kind].get(id), {
    enabled: Boolean(id),
    persist: false,
    gcTime: 0,
  });
  return id ? query : BLANK;
}

export function useRecordChanges(kind, id) {
  const { t } = useTranslation();
  const { save, attempt, saving } = useSave();
  const newId = useNewId();
  const mayExist = useRef(false);
  const api = APIS[kind];

  async function create(body) {
    // When an earlier try arrived but its answer did not, repeating it ignores whatever was changed since.
    const again = mayExist.current;
    const created = await api.create({ ...body, id: newId }).catch((error) => {
      mayExist.current ||= error.network;
      throw error;
    });
    return again ? api.update(newId, body) : created;
  }

  return {
    saving,
    submit: (body, changes) => save(() => (id ? api.update(id, changes) : create(body)), t('common.saved')),
    change: (changes, doneMessage) => attempt(() => api.update(id, changes), doneMessage),
    remove: () => attempt(() => api.remove(id), t('setup.deleted')),
  };
}
