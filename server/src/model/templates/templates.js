import { randomUUID } from 'node:crypto';
import { findIn, madeEarlier } from '../../access/lookup.js';
import { visibleTemplates } from '../../access/setup.js';
import { insertRow, named, newRecord, readPageByName, updateRow, writeSetup } from '../setupRecords.js';
import { afterTemplateChange } from '../visits/followSetup.js';

export const presentTemplate = ({ id, companyId, name, items, version, createdAt }) => ({
  id,
  companyId,
  name,
  items: JSON.parse(items),
  version,
  createdAt,
});

/** An item sent with no id keeps that of an earlier item with its label, so that ticks made offline still find it. */
function itemsColumn(items, earlierItems = []) {
  const unclaimed = earlierItems.filter((earlier) => !items.some(({ id }) => id === earlier.id));
  function idFor(label) {
    const at = unclaimed.findIndex((earlier) => earlier.label === label);
    return at === -1 ? randomUUID() : unclaimed.splice(at, 1)[0].id;
  }
  return JSON.stringify(
    items.map(({ label, id = idFor(label), required, needsPhoto }, order) => ({
      id,
      label,
      required,
      needsPhoto,
      order,
    })),
  );
}

export async function listTemplates({ db }, actor, query) {
  const { items, next } = await readPageByName(visibleTemplates(db.read, actor), query);
  return { items: items.map(presentTemplate), next };
}

export const readTemplate = async ({ db }, actor, id) =>
  presentTemplate(await findIn(visibleTemplates(db.read, actor), id));

export const createTemplate = (deps, actor, body) =>
  writeSetup(deps, actor.companyId, async (trx, seq) => {
    const earlier = await madeEarlier(trx, 'templates', visibleTemplates(trx, actor), body.id);
    const row = { ...newRecord(deps, actor.companyId, body), items: itemsColumn(body.items), version: seq };
    return presentTemplate(earlier ?? (await insertRow(trx, 'templates', row)));
  });

const saveTemplate = (deps, actor, id, columnsFor) =>
  writeSetup(deps, actor.companyId, async (trx, seq) => {
    const before = await findIn(visibleTemplates(trx, actor), id);
    const after = await updateRow(trx, 'templates', before, { ...columnsFor(before), version: seq });
    await afterTemplateChange(deps, trx, seq, { before, after });
    return presentTemplate(after);
  });

export const changeTemplate = (deps, actor, id, { name, items }) =>
  saveTemplate(deps, actor, id, (before) => ({
    ...named(name),
    items: items && itemsColumn(items, JSON.parse(before.items)),
  }));

export const deleteTemplate = (deps, actor, id) =>
  saveTemplate(deps, actor, id, () => ({ deletedAt: deps.clock.now().toISOString() }));
