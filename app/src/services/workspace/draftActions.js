import { folderOf } from '../storage/queue.js';

const isDraft = (item) => item?.status === 'draft' && !item.incoming;
const asDraft = ({ id, visitId, payload }) => ({ id, visitId, payload, folder: folderOf(id) });

/** A draft is a photo still to be stamped or a report still to be printed: saved and counted, but not yet sent. */
export function draftActions({ queue, files, siblings }) {
  const amend = (id, facts, status) =>
    queue.advance(id, (item) => (isDraft(item) ? { ...item, status, payload: { ...item.payload, ...facts } } : item));

  return {
    drafts: (kind) =>
      queue
        .all()
        .filter((item) => item.kind === kind && isDraft(item))
        .sort((a, b) => a.order - b.order)
        .map(asDraft),

    withDraft: (id, work) =>
      siblings.exclusive(`draft/${id}`, async () => {
        const item = await queue.reload(id);
        return isDraft(item) ? work(asDraft(item)) : undefined;
      }),

    amendDraft: (id, facts) => amend(id, facts, 'draft'),
    finishReport: (id, facts) => amend(id, facts, 'pending'),
    /** With no PDF, sending the item asks the server to build the report. */
    dropReport: (id) => amend(id, {}, 'pending'),

    async finishPhoto(id, facts) {
      const original = queue.get(id)?.payload.path;
      const item = await amend(id, facts, 'pending');
      if (!item) return files.remove(folderOf(id));
      const isNeeded = queue.isUnsaved(id) || [item.payload.path, item.payload.thumbnailPath].includes(original);
      if (original && !isNeeded) await files.remove(original);
    },
  };
}
