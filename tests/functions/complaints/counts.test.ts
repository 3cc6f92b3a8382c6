import { COUNTER_NAMES } from '@/domain/stats/areaStats';
import { changeStatus, createComplaintInStatus, fileComplaint } from '@/tests/support/complaints';
import { readAreaStats, readUser } from '@/tests/support/documents';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createOfficial } from '@/tests/support/users';

let fixture, context;
beforeEach(async () => {
  fixture = await createStaffedGp();
  context = fixture.context;
});

describe('areaStats', () => {
  const now = new Date('2026-03-30T06:00:00Z');

  it('holds every counter for the GP, block and district, by month and for all time', async () => {
    await fileComplaint(fixture, { now, type: 'sweeping' });

    const zeroCounts = Object.fromEntries(COUNTER_NAMES.map((name) => [name, 0]));
    const expectedCounts = { ...zeroCounts, receivedCount: 1, openCount: 1, sweepingCount: 1 };
    for (const area of [fixture.gp, fixture.block, fixture.district]) {
      expect(await readAreaStats(context, area.id, '2026-03')).toMatchObject(expectedCounts);
      expect(await readAreaStats(context, area.id, 'allTime')).toMatchObject(expectedCounts);
    }
  });

  it('counts a later change in the month of creation', async () => {
    const complaint = await createComplaintInStatus(fixture, 'inProgress', { now });

    await changeStatus(fixture, complaint, 'resolved', { now: new Date('2026-04-20T06:00:00Z') });

    expect(await readAreaStats(context, fixture.gp.id, '2026-03')).toMatchObject({
      openCount: 0,
      resolvedLateCount: 1,
    });
    expect(await readAreaStats(context, fixture.gp.id, '2026-04')).toBeUndefined();
  });

  it('subtracts a resolution when the complaint is reopened', async () => {
    await createComplaintInStatus(fixture, 'reopened');

    expect(await readAreaStats(context, fixture.gp.id)).toMatchObject({
      openCount: 1,
      resolvedOnTimeCount: 0,
      reopenedCount: 1,
    });
  });
});

describe('openComplaintCount', () => {
  async function readOpenCount({ uid }) {
    return (await readUser(context, uid)).openComplaintCount;
  }

  it.each([
    [1, 'assigned'],
    [1, 'inProgress'],
    [0, 'resolved'],
    [0, 'reopened'],
  ])('is %d with one complaint in status %s', async (expectedCount, status) => {
    await createComplaintInStatus(fixture, status);

    expect(await readOpenCount(fixture.supervisor)).toBe(expectedCount);
  });

  it('moves to the new assignee on reassignment', async () => {
    const otherSupervisor = await createOfficial(context, 'supervisor', fixture.gp);
    const complaint = await createComplaintInStatus(fixture, 'assigned');

    await changeStatus(fixture, complaint, 'assigned', { assigneeId: otherSupervisor.uid });

    expect(await readOpenCount(fixture.supervisor)).toBe(0);
    expect(await readOpenCount(otherSupervisor)).toBe(1);
  });

  it('rises again when a reopened complaint returns to the same supervisor', async () => {
    await changeStatus(fixture, await createComplaintInStatus(fixture, 'reopened'), 'assigned');

    expect(await readOpenCount(fixture.supervisor)).toBe(1);
  });
});
