import { fakeDocuments } from '../fakes/expo-document-picker';
import { fill, goTo, openApp, press, see, until } from '../support/app';
import { createFirm } from '../support/company';
import { serverForTests } from '../support/server';

const server = serverForTests();

async function ownerAtAfterPhoto() {
  const firm = await createFirm(server);
  const ana = await firm.hire('Ana Ruiz');
  const visit = await firm.complete(ana, await firm.plan({ crew: ana }));
  await openApp(server, firm.owner);
  await goTo('History');
  await press('Completed');
  await press(/^After photo at/);
  return { firm, visit, photo: visit.photos.find(({ phase }) => phase === 'after') };
}

test('a photo shows its facts, and its file is told from an edited one', async () => {
  const { firm, photo } = await ownerAtAfterPhoto();
  await press('Details');
  for (const fact of ['Taken by', '10 m', 'Taken with', photo.sha256]) await see(fact);

  const jpeg = Buffer.from(await firm.owner.get(`/photos/${photo.id}/file`));
  await press('Check a photo or report');
  fakeDocuments.offer('after.jpg', jpeg);
  await press('Choose a file');
  await see('This is the very photo that the server received');
  fakeDocuments.offer('edited.jpg', jpeg.subarray(1));
  await press('Choose a file');
  await see('The server has no record of this file');
});

test('a manager hides a photo from the client, with a reason', async () => {
  const { firm, visit } = await ownerAtAfterPhoto();
  const contact = await firm.hire('Carla Client', { role: 'client', clientId: firm.client.id });
  await press('Hide');
  await fill('Reason', 'Shows a tenant');
  await press('Hide photo');
  await until(async () =>
    expect((await contact.get(`/visits/${visit.id}`)).photos).toMatchObject([{ phase: 'before' }]),
  );
});
