import { photoChanges, photoUpload } from '@proof/domain/schemas/photo';
import { deviceTimeOf } from '../http/deviceTime.js';
import { sendFile } from '../http/sendFile.js';
import { withUpload } from '../http/withUpload.js';
import { changePhoto } from '../model/photos/changePhoto.js';
import { readablePhoto } from '../model/photos/findPhoto.js';
import { photoCopy } from '../model/photos/photoCopies.js';
import { readPhotoLog } from '../model/photos/photoLog.js';
import { MOST_PHOTO_BYTES, receivePhoto } from '../model/photos/receivePhoto.js';
import { visitForWork } from '../model/visits/findVisit.js';

const sendJpeg = (reply, name, content) => sendFile(reply, { type: 'image/jpeg', fileName: `${name}.jpg`, content });

const copyRoute = (kind, summary) => ({
  method: 'GET',
  url: `/photos/:id/${kind}`,
  access: 'member',
  summary,
  async handler({ deps, actor, params, reply }) {
    const { photo, visit } = await readablePhoto(deps.db.read, actor, params.id);
    const copy = await photoCopy(deps, { kind, photo, site: visit.site, language: actor.company.language });
    return sendJpeg(reply, `${photo.id}-${kind}`, copy);
  },
});

export const routes = [
  {
    method: 'POST',
    url: '/visits/:id/photos',
    access: 'handIn',
    summary: 'Upload a photo, as multipart fields and then a JPEG `file`',
    form: photoUpload,
    status: 201,
    async handler({ deps, actor, params: { id: visitId }, request }) {
      await visitForWork(deps.db.read, actor, visitId, deps.clock.now());
      const deviceTime = deviceTimeOf(request);
      return withUpload({ request, deps }, { schema: photoUpload, mostBytes: MOST_PHOTO_BYTES }, (fields, bytes) =>
        receivePhoto(deps, { actor, visitId, fields, bytes, deviceTime }),
      );
    },
  },
  {
    method: 'GET',
    url: '/photos/:id',
    access: 'member',
    summary: "Read a photo's record",
    handler: async ({ deps, actor, params }) => (await readablePhoto(deps.db.read, actor, params.id)).view,
  },
  {
    method: 'PATCH',
    url: '/photos/:id',
    access: 'handIn',
    summary: 'Caption, hide or show a photo',
    body: photoChanges,
    handler: ({ deps, actor, params, body }) => changePhoto(deps, actor, params.id, body),
  },
  {
    method: 'GET',
    url: '/photos/:id/file',
    access: 'member',
    summary: 'Download the bytes that were uploaded',
    async handler({ deps, actor, params, reply }) {
      const { photo } = await readablePhoto(deps.db.read, actor, params.id);
      return sendJpeg(reply, photo.id, await deps.media.stream(photo.storagePath));
    },
  },
  copyRoute('thumbnail', 'Download a small copy, upright and stamped'),
  copyRoute('display', 'Download a stamped copy for the full screen'),
  {
    method: 'GET',
    url: '/photos/:id/log',
    access: 'office',
    summary: 'List who captioned, hid or showed a photo, and why',
    handler: ({ deps, actor, params }) => readPhotoLog(deps.db.read, actor, params.id),
  },
];
