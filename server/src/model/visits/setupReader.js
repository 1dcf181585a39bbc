import { membersOfTeams } from '../../access/setup.js';
import { oneOf } from '../../db/conditions.js';

/** Reads the setup records that visits copy from, each once. Deleted ones are found too. Lives for one transaction. */
export function setupReader(trx, companyId) {
  const known = new Map();
  const once = (key, load) => {
    if (!known.has(key)) known.set(key, load());
    return known.get(key);
  };
  const row = (table, id, ofCompany = 'companyId') =>
    id &&
    once(`${table} ${id}`, () =>
      trx.selectFrom(table).selectAll().where('id', '=', id).where(ofCompany, '=', companyId).executeTakeFirst(),
    );

  const loadCrew = (userIds, teamIds) =>
    trx
      .selectFrom('users')
      .select(['id', 'name'])
      .where('companyId', '=', companyId)
      .where('active', '=', 1)
      .where('role', '!=', 'client')
      .where((eb) => eb.or([oneOf('id', userIds), eb('id', 'in', membersOfTeams(trx, teamIds))]))
      .orderBy('sortName')
      .orderBy('id')
      .execute();

  return {
    company: () => row('companies', companyId, 'id'),
    site: (id) => row('sites', id),
    client: (id) => row('clients', id),
    async template(id) {
      const template = await row('templates', id);
      return template && { ...template, items: JSON.parse(template.items) };
    },
    /** `{id, name}` of everyone who can work, among these people and the members of these teams. */
    crew: (userIds, teamIds) => once(`crew ${userIds} / ${teamIds}`, () => loadCrew(userIds, teamIds)),
  };
}
