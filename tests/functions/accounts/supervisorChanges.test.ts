import { createArea } from '@/tests/support/areas';
import { createComplaintInStatus } from '@/tests/support/complaints';
import { createUniqueId, sharedContext as context } from '@/tests/support/context';
import { readComplaint, readEvents, readNotifications, readUser } from '@/tests/support/documents';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { changeOfficial, createOfficial } from '@/tests/support/users';

import { findDocuments } from '../support/findDocuments';

const MARCH_1 = new Date('2026-03-01T10:00:00+05:30');
const MARCH_10 = new Date('2026-03-10T00:30:00+05:30');
const MARCH_20 = new Date('2026-03-20T10:00:00+05:30');

let fixture, nextGp, supervisor;

beforeAll(async () => {
  fixture = await createStaffedGp();
  nextGp = await createArea(context, 'gp', fixture.block);
});

beforeEach(async () => {
  supervisor = await createOfficial(context, 'supervisor', fixture.gp, { now: MARCH_1 });
});

function changeSupervisor(changes) {
  return changeOfficial(context, supervisor, changes);
}

describe('postings', () => {
  async function readPostings() {
    const postings = await findDocuments(context, 'postings', 'userId', supervisor.uid);
    return postings.sort((first, second) => first.startDate.localeCompare(second.startDate));
  }

  it('keep the earlier dates in the old GP after a transfer', async () => {
    await changeSupervisor({ areaId: nextGp.id, now: MARCH_10 });

    expect(await readPostings()).toMatchObject([
      { gpId: fixture.gp.id, startDate: '2026-03-01', endDate: '2026-03-09' },
      { gpId: nextGp.id, startDate: '2026-03-10', endDate: null },
    ]);
  });

  it('keep the day of a transfer in the old GP when the supervisor was already present', async () => {
    const id = `${supervisor.uid}_2026-03-10`;
    await context.firestore.doc(`attendanceDays/${id}`).set({ id, siteIds: ['site-1'] });

    await changeSupervisor({ areaId: nextGp.id, now: MARCH_10 });

    expect(await readPostings()).toMatchObject([{ endDate: '2026-03-10' }, { startDate: '2026-03-11' }]);
  });

  it('leave no trace of a GP that is corrected on the first day', async () => {
    await changeSupervisor({ areaId: nextGp.id, now: MARCH_1 });

    expect(await readPostings()).toMatchObject([{ gpId: nextGp.id, startDate: '2026-03-01' }]);
  });

  it('leave out the dates between deactivation and reactivation', async () => {
    await changeSupervisor({ isActive: false, now: MARCH_10 });
    await changeSupervisor({ isActive: true, now: MARCH_20 });

    expect(await readPostings()).toMatchObject([{ endDate: '2026-03-09' }, { startDate: '2026-03-20', endDate: null }]);
  });

  it('credit a contractor only with the dates since the change', async () => {
    const contractorId = createUniqueId();
    await context.firestore.doc(`contractors/${contractorId}`).set({ districtId: fixture.district.id });

    await changeSupervisor({ contractorId, now: MARCH_10 });

    expect(await readPostings()).toMatchObject([{ contractorId: null }, { contractorId, startDate: '2026-03-10' }]);
  });

  it('take a new name without a new posting', async () => {
    await changeSupervisor({ name: 'Kamla Devi' });

    expect(await readPostings()).toMatchObject([{ userName: 'Kamla Devi', startDate: '2026-03-01', endDate: null }]);
  });
});

describe('open work', () => {
  const createWork = (status) => createComplaintInStatus({ ...fixture, supervisor }, status);

  it.each([
    ['deactivated', 'assigned', () => ({ isActive: false })],
    ['transferred', 'inProgress', () => ({ areaId: nextGp.id })],
    ['promoted', 'assigned', () => ({ role: 'vdo' })],
  ])("of a %s supervisor returns from %s to the VDO's to-do list", async (_title, status, getChanges) => {
    const { id } = await createWork(status);

    await changeSupervisor(getChanges());

    expect(await readComplaint(context, id)).toMatchObject({ status: 'verified', assigneeId: null });
    expect((await readEvents(context, id)).at(-1)).toMatchObject({ fromStatus: status, actorRole: 'system' });
    expect(await readUser(context, supervisor.uid)).toMatchObject({ openComplaintCount: 0 });
  });

  it('is announced to the VDO when it returns', async () => {
    const { id } = await createWork('assigned');

    await changeSupervisor({ isActive: false });

    const [latestNotification] = await readNotifications(context, fixture.vdo.uid);
    expect(latestNotification.data).toEqual({ kind: 'workReturned', complaintId: id });
  });

  it('does not include a resolved complaint', async () => {
    const resolvedComplaint = await createWork('resolved');
    await createWork('assigned');

    await changeSupervisor({ isActive: false });

    expect(await readComplaint(context, resolvedComplaint.id)).toEqual(resolvedComplaint);
  });
});
