import { getMedia } from '@/functions/src/media/getMedia';
import { createComplaintInStatus } from '@/tests/support/complaints';
import { createUniqueId, sharedContext as context } from '@/tests/support/context';
import { createJpeg, uploadPhoto } from '@/tests/support/photos';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createCitizen, createOfficial } from '@/tests/support/users';

import { expectRefusal } from '../support/expectRefusal';

let complaint, actors;
beforeAll(async () => {
  const [fixture, otherFixture] = await Promise.all([createStaffedGp(), createStaffedGp()]);
  complaint = await createComplaintInStatus(fixture, 'resolved');
  actors = {
    citizen: createCitizen(complaint.citizenId),
    supervisor: fixture.supervisor,
    vdo: fixture.vdo,
    bdo: await createOfficial(context, 'bdo', fixture.block),
    ceo: await createOfficial(context, 'ceo', fixture.district),
    smd: await createOfficial(context, 'smd', null),
    otherCitizen: createCitizen(),
    otherSupervisor: await createOfficial(context, 'supervisor', fixture.gp),
    otherVdo: otherFixture.vdo,
    otherCeo: await createOfficial(context, 'ceo', otherFixture.district),
  };
});

function readMedia(actor, url) {
  return getMedia(context, { actor, data: { url }, now: new Date() });
}

it.each(['citizen', 'supervisor', 'vdo', 'bdo', 'ceo', 'smd'])(
  "serves a complaint's photos to its %s",
  async (name) => {
    expect(await readMedia(actors[name], complaint.photoUrls[0])).toMatchObject({ contentType: 'image/jpeg' });
    expect(await readMedia(actors[name], complaint.resolutionPhotoUrl)).toMatchObject({ contentType: 'image/jpeg' });
  },
);

it.each([
  ['otherCitizen', 'notAllowed'],
  ['otherSupervisor', 'notAssignee'],
  ['otherVdo', 'outsideArea'],
  ['otherCeo', 'outsideArea'],
])("refuses a complaint's photo to %s", async (name, reason) => {
  await expectRefusal(readMedia(actors[name], complaint.photoUrls[0]), reason);
});

it('refuses an upload without a parent to anyone but its owner', async () => {
  await expectRefusal(readMedia(actors.smd, await uploadPhoto(context, actors.citizen)), 'notAllowed');
});

it('refuses a file in the store that uploadMedia did not record', async () => {
  const url = await context.mediaStore.put(await createJpeg(), createUniqueId());

  await expectRefusal(readMedia(actors.smd, url), 'notFound');
});

it('reports a file that the store has lost', async () => {
  const url = await uploadPhoto(context, actors.citizen);
  await context.mediaStore.delete(url);

  await expectRefusal(readMedia(actors.citizen, url), 'notFound');
});
