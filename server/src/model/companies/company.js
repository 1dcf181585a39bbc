import { randomUUID } from 'node:crypto';
import { RADIUS_M } from '@proof/domain/limits';
import { madeEarlier } from '../../access/lookup.js';
import { loadCompany } from '../../db/loadCompany.js';
import { actAs } from '../accounts/sessions.js';
import { spendQuota } from '../quotas.js';
import { insertRow, newRecord, updateRow, writeSetup } from '../setupRecords.js';
import { afterCompanyChange } from '../visits/followSetup.js';
import { logoUrlOf } from './logoUrl.js';
import { offsetsOf } from './offsets.js';

const DEFAULTS = { brandColor: '#003F75', defaultRadiusM: RADIUS_M.initial, language: 'en', crewSeeAllSites: 1 };

const settingColumns = ({ crewSeeAllSites, ...settings }) =>
  crewSeeAllSites === undefined ? settings : { ...settings, crewSeeAllSites: Number(crewSeeAllSites) };

export function presentCompany({ clock, mailer, geocoder }, { isOffice }, company) {
  const { logoKey: _logoKey, setupSeq, restoredAt: _restoredAt, ...settings } = company;
  return {
    ...settings,
    logoUrl: logoUrlOf(company),
    offsets: offsetsOf(company.timeZone, clock.now()),
    setupVersion: setupSeq,
    geocoding: geocoder !== null,
    mailLeavesServer: isOffice ? mailer.leavesServer : undefined,
  };
}

export async function createCompany(deps, actor, { id = randomUUID(), ownerName, ...settings }, address) {
  const now = deps.clock.now();
  const company = await deps.db.write(async (trx) => {
    // First, since it also makes a repeat that arrives at the same moment wait its turn.
    await spendQuota(deps, trx, 'companiesByAddress', address);
    await spendQuota(deps, trx, 'companiesByEmail', actor.email);
    const owners = trx.selectFrom('users').where((eb) => eb.and({ email: actor.email, role: 'owner', active: 1 }));
    const owned = trx.selectFrom('companies').where('id', 'in', owners.select('companyId'));
    if (!(await madeEarlier(trx, 'companies', owned, id))) {
      await insertRow(trx, 'companies', { id, ...DEFAULTS, ...settingColumns(settings), createdAt: now.toISOString() });
      const owner = { ...newRecord(deps, id, { name: ownerName }), email: actor.email, role: 'owner', active: 1 };
      await insertRow(trx, 'users', owner);
    }
    const owner = await owners.select('id').where('companyId', '=', id).executeTakeFirstOrThrow();
    await actAs(trx, actor, owner.id, now);
    return loadCompany(trx, id);
  });
  return presentCompany(deps, { isOffice: true }, company);
}

export const changeCompany = (deps, actor, changes) =>
  writeSetup(deps, actor.companyId, async (trx, seq) => {
    const before = await loadCompany(trx, actor.companyId);
    await updateRow(trx, 'companies', before, settingColumns(changes));
    const after = await loadCompany(trx, actor.companyId);
    await afterCompanyChange(deps, trx, seq, { before, after });
    return presentCompany(deps, actor, after);
  });
