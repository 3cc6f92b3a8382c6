import { addDaysToInstant } from '@/domain/time';
import { getCollection } from '@/functions/src/core/collections';
import { escalateComplaints } from '@/functions/src/oversight/escalateComplaints';
import { changeStatus, createComplaintInStatus, fileComplaint } from '@/tests/support/complaints';
import { createIsolatedContext } from '@/tests/support/context';
import { readAreaStats, readComplaint, readNotifications } from '@/tests/support/documents';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createOfficial } from '@/tests/support/users';

const createdAt = new Date('2026-03-01T06:00:00Z');

let context, fixture, bdo, ceo;

beforeEach(async () => {
  context = createIsolatedContext();
  fixture = await createStaffedGp(context);
  [bdo, ceo] = await Promise.all([
    createOfficial(context, 'bdo', fixture.block),
    createOfficial(context, 'ceo', fixture.district),
  ]);
});

function getTimeAtAge(ageDays) {
  return new Date(addDaysToInstant(createdAt, ageDays));
}

async function countNotifications() {
  const countForUser = async ({ uid }) =>
    (await readNotifications(context, uid)).filter(({ data }) => /Overdue|Escalated/.test(data.kind)).length;
  return { vdo: await countForUser(fixture.vdo), bdo: await countForUser(bdo), ceo: await countForUser(ceo) };
}

describe('an open complaint', () => {
  let complaint;
  beforeEach(async () => {
    complaint = await fileComplaint(fixture, { now: createdAt });
  });

  it('reaches the VDO at 7 days, the BDO at 15 and the CEO at 30', async () => {
    const states = [];
    for (const ageDays of [6, 7, 14, 15, 29, 30]) {
      await escalateComplaints(context, getTimeAtAge(ageDays));
      const { escalationLevel } = await readComplaint(context, complaint.id);
      states.push({ ageDays, escalationLevel, ...(await countNotifications()) });
    }

    expect(states).toEqual([
      { ageDays: 6, escalationLevel: 0, vdo: 0, bdo: 0, ceo: 0 },
      { ageDays: 7, escalationLevel: 1, vdo: 1, bdo: 0, ceo: 0 },
      { ageDays: 14, escalationLevel: 1, vdo: 1, bdo: 0, ceo: 0 },
      { ageDays: 15, escalationLevel: 2, vdo: 1, bdo: 1, ceo: 0 },
      { ageDays: 29, escalationLevel: 2, vdo: 1, bdo: 1, ceo: 0 },
      { ageDays: 30, escalationLevel: 3, vdo: 1, bdo: 1, ceo: 1 },
    ]);
  });

  it('notifies each officer once when the handler runs twice', async () => {
    await escalateComplaints(context, getTimeAtAge(30));
    await escalateComplaints(context, getTimeAtAge(30));

    expect(await countNotifications()).toEqual({ vdo: 1, bdo: 1, ceo: 1 });
  });

  it('is counted once when two runs overlap', async () => {
    await Promise.all([escalateComplaints(context, getTimeAtAge(15)), escalateComplaints(context, getTimeAtAge(15))]);

    expect(await readAreaStats(context, fixture.block.id)).toMatchObject({ overdueCount: 1, attentionCount: 1 });
  });

  it("is described in each recipient's language", async () => {
    await getCollection(context, 'users').doc(ceo.uid).update({ language: 'en' });

    await escalateComplaints(context, getTimeAtAge(30));

    expect((await readNotifications(context, ceo.uid))[0].body).toContain(`Open for 30 days in ${fixture.gp.name}`);
    expect((await readNotifications(context, bdo.uid))[0].body).toContain('30 दिन से बाकी है');
  });
});

describe('a resolved complaint', () => {
  let complaint;
  beforeEach(async () => {
    complaint = await createComplaintInStatus(fixture, 'resolved', { now: createdAt });
  });

  it('is left unchanged', async () => {
    await escalateComplaints(context, getTimeAtAge(30));

    expect(await readComplaint(context, complaint.id)).toEqual(complaint);
  });

  it('keeps its age when it is reopened', async () => {
    await changeStatus(fixture, complaint, 'reopened', { now: getTimeAtAge(6) });

    await escalateComplaints(context, getTimeAtAge(7));

    expect(await readComplaint(context, complaint.id)).toMatchObject({ escalationLevel: 1 });
  });
});
