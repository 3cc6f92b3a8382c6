import { closeResolvedComplaints } from '@/functions/src/complaints/closeResolvedComplaints';
import { flagReopenedComplaints } from '@/functions/src/complaints/flagReopenedComplaints';
import { changeStatus, createComplaintInStatus } from '@/tests/support/complaints';
import { createIsolatedContext } from '@/tests/support/context';
import { readComplaint, readEvents, readNotifications } from '@/tests/support/documents';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createOfficial } from '@/tests/support/users';

const context = createIsolatedContext();

let fixture;
beforeEach(async () => {
  fixture = await createStaffedGp(context);
});

describe('closeResolvedComplaints', () => {
  const deadline = new Date('2026-03-09T06:00:00Z');

  let complaint;
  beforeEach(async () => {
    const inProgress = await createComplaintInStatus(fixture, 'inProgress', { now: new Date('2026-03-01T06:00:00Z') });
    complaint = await changeStatus(fixture, inProgress, 'resolved', { now: new Date('2026-03-02T06:00:00Z') });
  });

  it('closes a complaint 7 days after its resolution', async () => {
    await closeResolvedComplaints(context, deadline);

    expect(await readComplaint(context, complaint.id)).toMatchObject({ status: 'closed', autoCloseAt: null });
  });

  it('leaves it resolved 1 ms earlier', async () => {
    await closeResolvedComplaints(context, new Date(deadline.getTime() - 1));

    expect(await readComplaint(context, complaint.id)).toEqual(complaint);
  });

  it('leaves a reopened complaint open', async () => {
    const reopened = await changeStatus(fixture, complaint, 'reopened');

    await closeResolvedComplaints(context, deadline);

    expect(await readComplaint(context, complaint.id)).toEqual(reopened);
  });

  it('writes one system event when it runs twice', async () => {
    await closeResolvedComplaints(context, deadline);
    await closeResolvedComplaints(context, deadline);

    const events = await readEvents(context, complaint.id);
    expect(events.filter((event) => event.toStatus === 'closed')).toMatchObject([
      { actorId: null, actorRole: 'system' },
    ]);
  });
});

describe('flagReopenedComplaints', () => {
  async function createReopenedComplaint(reopenCount) {
    let complaint = await createComplaintInStatus(fixture, 'reopened');
    while (complaint.reopenCount < reopenCount) {
      for (const status of ['assigned', 'inProgress', 'resolved', 'reopened']) {
        complaint = await changeStatus(fixture, complaint, status);
      }
    }
    return complaint;
  }

  it.each([
    [false, 2],
    [true, 3],
  ])('leaves isFlagged %s after %d reopenings', async (isFlagged, reopenCount) => {
    const { id } = await createReopenedComplaint(reopenCount);

    await flagReopenedComplaints(context, new Date());

    expect(await readComplaint(context, id)).toMatchObject({ isFlagged, status: 'reopened' });
  });

  it('notifies the BDO once when it runs twice', async () => {
    const bdo = await createOfficial(context, 'bdo', fixture.block);
    const { id } = await createReopenedComplaint(3);

    await flagReopenedComplaints(context, new Date());
    await flagReopenedComplaints(context, new Date());

    expect(await readNotifications(context, bdo.uid)).toMatchObject([
      { data: { kind: 'complaintFlagged', complaintId: id } },
    ]);
  });
});
