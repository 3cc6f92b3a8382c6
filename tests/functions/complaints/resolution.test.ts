import { changeStatus, createComplaintInStatus } from '@/tests/support/complaints';
import { readAreaStats, readNotifications } from '@/tests/support/documents';
import { createJpeg, uploadPhoto } from '@/tests/support/photos';
import { createPosition } from '@/tests/support/requests';
import { createStaffedGp, type StaffedGp } from '@/tests/support/staffedGp';
import { createCitizen } from '@/tests/support/users';

import { expectRefusal } from '../support/expectRefusal';

let fixture: StaffedGp;

beforeEach(async () => {
  fixture = await createStaffedGp();
});

async function resolveWithPhoto(content: Buffer, submission = {}) {
  const complaint = await createComplaintInStatus(fixture, 'inProgress', submission);
  const photoUrl = await uploadPhoto(fixture.context, fixture.supervisor, { content });
  return changeStatus(fixture, complaint, 'resolved', { photoUrl });
}

async function resolveAt(position) {
  const complaint = await createComplaintInStatus(fixture, 'inProgress', { position: createPosition() });
  return changeStatus(fixture, complaint, 'resolved', { position });
}

async function readProofNotifications() {
  return (await readNotifications(fixture.context, fixture.vdo.uid)).filter(({ data }) => data.kind === 'proofFlagged');
}

describe('checked proof', () => {
  it('F20: refuses an after photo that is identical to one on another complaint', async () => {
    const content = await createJpeg();
    await resolveWithPhoto(content);

    await expectRefusal(resolveWithPhoto(content), 'photoReused');
  });

  it("refuses the citizen's own photo as the after photo", async () => {
    const content = await createJpeg();
    const citizen = createCitizen();
    const photoUrls = [await uploadPhoto(fixture.context, citizen, { content })];

    await expectRefusal(resolveWithPhoto(content, { citizen, photoUrls }), 'photoReused');
  });

  it('F20: accepts an after photo taken 2 km away and flags it to the VDO with the distance', async () => {
    const complaint = await resolveAt(createPosition({ distanceM: 2000 }));

    expect(complaint).toMatchObject({
      status: 'resolved',
      proofFlag: 'distant',
      proofDistanceM: expect.closeTo(2000, -1),
    });
    expect(await readProofNotifications()).toMatchObject([
      { body: expect.stringContaining(`${complaint.proofDistanceM}`) },
    ]);
  });

  it('flags a mocked position to the VDO', async () => {
    await resolveAt(createPosition({ isMocked: true }));

    expect(await readProofNotifications()).toHaveLength(1);
  });

  it('does not flag an after photo taken at the spot', async () => {
    await resolveAt(createPosition({ distanceM: 6 }));

    expect(await readProofNotifications()).toEqual([]);
  });
});

describe('rating', () => {
  async function closeWithRating(rating?: number) {
    return changeStatus(fixture, await createComplaintInStatus(fixture, 'resolved'), 'closed', { rating });
  }

  it('counts only the complaints that were rated', async () => {
    for (const rating of [5, 2, undefined]) await closeWithRating(rating);

    expect(await readAreaStats(fixture.context, fixture.gp.id)).toMatchObject({ ratingCount: 2, ratingSum: 7 });
  });

  it('refuses a rating above 5', async () => {
    await expectRefusal(closeWithRating(6), 'invalidRequest');
  });
});
