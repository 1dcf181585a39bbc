import { setImmediate as nextTurn } from 'node:timers/promises';
import { record, text } from '@proof/domain/schemas/fields';
import { LONGEST } from '@proof/domain/schemas/lengths';
import { describeProblem } from '@proof/domain/schemas/problems';
import { newSite } from '@proof/domain/schemas/site';
import { validate } from '@proof/domain/schemas/validate';
import { inBatches } from '../../db/batches.js';
import { columnName } from './headers.js';

const siteRow = record({
  ...newSite.pick(['address', 'lat', 'lng', 'radiusM', 'notes', 'timeZone']).partial().fields,
  name: newSite.fields.name,
  client: text(LONGEST.name).required(),
  team: text(LONGEST.name),
});

/** Names match whatever their case, spacing and style of apostrophe. Accents count, since Peña and Pena may be two clients. */
export const nameKey = (name) => name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').replace(/[‘’]/g, "'");
export const siteKey = (clientName, name) => `${nameKey(clientName)}\n${nameKey(name)}`;

export function rowError(row, problem, field) {
  const column = field && columnName(field);
  return { row, message: [column, describeProblem(problem)].filter(Boolean).join(': '), column, problem };
}

// 41.88° N, 87.63 W, and the apostrophe with which a spreadsheet keeps "-87.63" from becoming a formula.
const plainDegrees = (cell) =>
  cell
    ?.slice(0, 50)
    .normalize('NFKC')
    .replace(/^'|\s*°/g, '')
    .replace(/^([\d.,]+)\s*[NE]$/i, '$1')
    .replace(/^([\d.,]+)\s*[SWO]$/i, '-$1');

function checkRow({ row, cells, overflows }) {
  if (overflows) return { error: rowError(row, { code: 'too_many_cells' }) };
  const radiusM = cells.radiusM?.replace(/(?<=\d ?)(m|meters|metres|metros)$/i, '');
  const { value, problems } = validate(siteRow, {
    ...cells,
    lat: plainDegrees(cells.lat),
    lng: plainDegrees(cells.lng),
    radiusM,
  });
  if (problems) {
    const field = Object.keys(cells).find((each) => each in problems);
    return { error: rowError(row, problems[field], field) };
  }
  if ((value.lat === undefined) !== (value.lng === undefined)) {
    return { error: rowError(row, { code: 'required' }, value.lat === undefined ? 'lat' : 'lng') };
  }
  return { site: { row, ...value } };
}

/** Splits a sheet's rows into valid sites and errors. Of two rows for one site, the second is an error. */
export async function checkRows(rows) {
  const sites = new Map();
  const errors = [];
  for (const batch of inBatches(rows)) {
    for (const { site, error } of batch.map(checkRow)) {
      const key = site && siteKey(site.client, site.name);
      if (error) errors.push(error);
      else if (sites.has(key)) errors.push(rowError(site.row, { code: 'repeats_row', row: sites.get(key).row }));
      else sites.set(key, site);
    }
    await nextTurn();
  }
  return { sites: [...sites.values()], errors };
}
