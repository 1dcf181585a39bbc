import { photoRefusal } from '@proof/domain/photo/photoRoom';
import { WorkRefusal } from '@proof/domain/visit/refusal';
import { withoutPhoto } from '@proof/domain/visit/visitPhotos';
import { folderOf } from '../storage/queue.js';
import { recordTick } from './visitActions.js';

/** Taking, captioning and discarding photos. */
export function photoActions({ recorder, queue, files, siblings, user, newId, source }) {
  const { enqueue, inTurn, onSite } = recorder;
  const settled = ({ incoming: _, ...item }) => item;

  // The record comes first and names the camera's file, so a kill before the move leaves enough to finish it.
  async function addPhoto(visitId, facts, picture) {
    const visit = onSite(visitId);
    const refusal = photoRefusal(visit, facts);
    if (refusal) throw new WorkRefusal(refusal);
    const id = newId();
    const payload = { source, ...facts, path: `${folderOf(id)}/original.jpg` };
    const incoming = { uri: source === 'phone' ? picture : null };
    await enqueue(visit, { id, kind: 'photo', status: 'draft', payload, incoming });
    try {
      await files.keep(picture, payload.path);
    } catch (error) {
      await queue.remove(id);
      throw error;
    }
    await queue.advance(id, settled);
    return id;
  }

  async function resumeAdding(id) {
    const item = await queue.reload(id);
    if (!item?.incoming) return;
    const { path } = item.payload;
    // The system may have purged the camera's file. Such a photo was never shown as saved.
    if (item.incoming.uri) await files.keep(item.incoming.uri, path).catch(() => {});
    await queue.advance(id, (await files.exists(path)) ? settled : () => null);
  }

  /** Changes a photo that the server cannot have, in place. For any other, the change follows it there. */
  async function changePhoto(visit, photoId, changes, changeInPlace) {
    const isReceived = visit.photos.some(({ id, receivedAt }) => id === photoId && receivedAt);
    let changed = false;
    await queue.update(photoId, (item) => {
      changed = !item.tried && !isReceived;
      return changed ? changeInPlace(item) : item;
    });
    if (!changed) await enqueue(visit, { kind: 'photoEdit', payload: { photoId, changes } });
  }

  function withOwnPhoto(visitId, photoId) {
    const visit = onSite(visitId);
    if (!visit.photos.some(({ id, takenBy }) => id === photoId && takenBy === user.id))
      throw new WorkRefusal('forbidden');
    return visit;
  }

  return {
    addPhoto: inTurn(addPhoto),

    async resumeAddingPhotos() {
      const unfinished = queue.all().filter((item) => item.incoming);
      for (const { id } of unfinished) await siblings.exclusive('record', () => resumeAdding(id));
    },

    captionPhoto: inTurn(async (visitId, photoId, text) => {
      const caption = text?.trim() || null;
      const inPlace = (item) => ({ ...item, payload: { ...item.payload, caption } });
      await changePhoto(withOwnPhoto(visitId, photoId), photoId, { caption }, inPlace);
    }),

    discardPhoto: inTurn(async (visitId, photoId) => {
      const visit = withOwnPhoto(visitId, photoId);
      const rest = withoutPhoto(visit, photoId);
      // An earlier tick may have named the photo, so the item is said again without it.
      for (const { itemId, at, photoIds } of visit.checklist) {
        if (!at || !photoIds.includes(photoId)) continue;
        await recordTick(recorder, rest, { itemId });
      }
      await changePhoto(visit, photoId, { hidden: true }, () => null);
    }),
  };
}
