import { mergeWork } from '@proof/domain/visit/mergeWork';
import { stateAt } from '@proof/domain/visit/state';
import { visiblePhotos, withPhoto } from '@proof/domain/visit/visitPhotos';
import { isUnsent, isVisitWrite } from '../outbox/items.js';

const UPLOAD_STATES = { draft: 'local', pending: 'local', failed: 'failed', sent: 'uploaded' };

const sameEntries = (a, b) => a?.length === b.length && a.every((entry, index) => entry === b[index]);

/** What the screens show: the server's last copy with this phone's items laid over it by the server's own rules. */
export function createView({ queue, copies, setup, sender, user, clock }) {
  const merged = new Map();
  let listed;
  let sites = {};

  function withOwnPhoto(visit, item, flying) {
    const { path, thumbnailPath = path, ...facts } = item.payload;
    const received = visit.photos.find(({ id }) => id === item.id);
    const photo = received ?? {
      ...facts,
      id: item.id,
      visitId: visit.id,
      takenBy: user.id,
      takenByName: user.name,
      uploadState: flying.includes(item.id) ? 'uploading' : UPLOAD_STATES[item.status],
      draft: item.status === 'draft',
    };
    return withPhoto(visit, { ...photo, local: { path, thumbnailPath } });
  }

  function withItem(visit, item, flying) {
    if (item.kind === 'photo' && !item.incoming) return withOwnPhoto(visit, item, flying);
    if (item.kind === 'photoEdit') {
      const photo = visit.photos.find(({ id }) => id === item.payload.photoId);
      return photo ? withPhoto(visit, { ...photo, ...item.payload.changes }) : visit;
    }
    if (!isVisitWrite(item)) return visit;
    try {
      return mergeWork(visit, item.payload, { user, now: item.recordedAt });
    } catch {
      // The visit changed under this item. The server decides what becomes of it, and the Outbox screen says.
      return visit;
    }
  }

  function merge(copy, lane, flying) {
    const visit = lane.reduce((partial, item) => withItem(partial, item, flying), copy.visit);
    const unsent = lane.filter(isUnsent).length;
    return { ...visit, state: stateAt(visit, clock.now()), photos: visiblePhotos(visit), unsent };
  }

  function visit(id) {
    const copy = copies.get(id);
    const lane = queue.lane(id);
    if (!copy || (copy.origin === 'local' && lane.length === 0)) return undefined;
    const flying = sender
      .flights()
      .flatMap(({ item }) => (item.visitId === id && item.kind === 'photo' ? item.id : []));
    const inputs = [copy, lane, flying.join(), stateAt(copy.visit, clock.now())];
    if (!sameEntries(merged.get(id)?.inputs, inputs)) merged.set(id, { inputs, visit: merge(copy, lane, flying) });
    return merged.get(id).visit;
  }

  return {
    visit,
    templates: () => setup.current()?.templates,

    visits() {
      const all = copies.all().flatMap((copy) => visit(copy.visit.id) ?? []);
      const own = all.filter(({ crewIds }) => crewIds.includes(user.id));
      if (!sameEntries(listed, own)) listed = own;
      return listed;
    },

    /** Undefined until the stored copy has been read. */
    sites() {
      const copy = setup.current();
      if (copy === undefined) return undefined;
      const added = queue.lanes().flatMap(([item]) => (item.kind === 'site' ? item.payload : []));
      const inputs = [copy?.sites, added.map(({ id }) => id).join()];
      if (!sameEntries(sites.inputs, inputs)) {
        const known = (copy?.sites ?? []).filter(({ id }) => !added.some((site) => site.id === id));
        sites = { inputs, all: [...known, ...added.map((site) => ({ ...site, address: '' }))] };
      }
      return sites.all;
    },
  };
}
