import { deleteUnattachedMedia } from '@/functions/src/media/deleteUnattachedMedia';
import { getMediaRef } from '@/functions/src/media/mediaRecords';
import { fileComplaint } from '@/tests/support/complaints';
import { createIsolatedContext } from '@/tests/support/context';
import { uploadPhoto } from '@/tests/support/photos';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createCitizen } from '@/tests/support/users';

const context = createIsolatedContext();
const now = new Date('2026-03-01T06:00:00Z');
const expiryTime = new Date('2026-04-30T06:00:00Z');

it('deletes the record, photo and thumbnail of an upload without a parent after 60 days', async () => {
  const url = await uploadPhoto(context, createCitizen(), { now });
  const { thumbnailUrl } = (await getMediaRef(context, url).get()).data();

  await deleteUnattachedMedia(context, expiryTime);

  expect((await getMediaRef(context, url).get()).exists).toBe(false);
  expect(await context.mediaStore.get(url)).toBeNull();
  expect(await context.mediaStore.get(thumbnailUrl)).toBeNull();
});

it('keeps the upload 1 ms earlier', async () => {
  const url = await uploadPhoto(context, createCitizen(), { now });

  await deleteUnattachedMedia(context, new Date(expiryTime.getTime() - 1));

  expect(await context.mediaStore.get(url)).not.toBeNull();
});

it("keeps a complaint's photo", async () => {
  const { photoUrls } = await fileComplaint(await createStaffedGp(context), { now });

  await deleteUnattachedMedia(context, expiryTime);

  expect(await context.mediaStore.get(photoUrls[0])).not.toBeNull();
});
