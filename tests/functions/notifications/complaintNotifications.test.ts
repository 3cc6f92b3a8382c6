import * as logger from 'firebase-functions/logger';

import { formatComplaintNumber } from '@/domain/complaints/complaintNumber';
import { registerCitizen } from '@/functions/src/accounts/registerCitizen';
import { createArea } from '@/tests/support/areas';
import { changeStatus, createComplaintInStatus, fileComplaint } from '@/tests/support/complaints';
import { readNotifications } from '@/tests/support/documents';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createCitizen, createOfficial, deactivateOfficial } from '@/tests/support/users';

jest.mock('firebase-functions/logger');

let fixture, context;
beforeEach(async () => {
  fixture = await createStaffedGp();
  context = fixture.context;
});

async function readKinds(userId) {
  return (await readNotifications(context, userId)).map(({ data }) => data.kind).reverse();
}

it('notifies each party of the steps that concern them', async () => {
  const { citizenId } = await createComplaintInStatus(fixture, 'reopened');

  expect(await readKinds(citizenId)).toEqual(['complaintVerified', 'complaintAssigned', 'complaintResolved']);
  expect(await readKinds(fixture.vdo.uid)).toEqual(['complaintSubmitted', 'complaintReopened']);
  expect(await readKinds(fixture.supervisor.uid)).toEqual(['workAssigned']);
});

it.each([
  ['inProgress', ['workAssigned', 'workReassigned']],
  ['reopened', ['workAssigned']],
])('after a reassignment from %s the earlier supervisor has %j', async (status, expectedKinds) => {
  const complaint = await createComplaintInStatus(fixture, status);
  const otherSupervisor = await createOfficial(context, 'supervisor', fixture.gp);

  await changeStatus(fixture, complaint, 'assigned', { assigneeId: otherSupervisor.uid });

  expect(await readKinds(fixture.supervisor.uid)).toEqual(expectedKinds);
});

it("gives the reason for a rejection in the citizen's language", async () => {
  const citizen = createCitizen();
  await registerCitizen(context, { actor: citizen, data: { gpId: fixture.gp.id, language: 'en' }, now: new Date() });

  const { id, number, rejectReason } = await createComplaintInStatus(fixture, 'rejected', { citizen });

  expect(await readNotifications(context, citizen.uid)).toMatchObject([
    {
      title: 'Complaint rejected',
      body: `Drainage (${formatComplaintNumber(number)}) · Reason: ${rejectReason}`,
      data: { complaintId: id },
    },
  ]);
});

it('writes in Hindi to a citizen who has not registered', async () => {
  const { citizenId } = await createComplaintInStatus(fixture, 'verified');

  expect(await readNotifications(context, citizenId)).toMatchObject([{ title: 'शिकायत की जाँच हुई' }]);
});

it('sends nothing to a user whose pushEnabled is false', async () => {
  await context.firestore.doc(`users/${fixture.vdo.uid}`).update({ pushEnabled: false });

  await fileComplaint(fixture);

  expect(await readKinds(fixture.vdo.uid)).toEqual([]);
});

it('sends nothing to a deactivated VDO', async () => {
  await deactivateOfficial(context, fixture.vdo);

  await fileComplaint(fixture);

  expect(await readKinds(fixture.vdo.uid)).toEqual([]);
});

it('sends nothing to the VDO of another GP', async () => {
  await fileComplaint({ context, gp: await createArea(context, 'gp', fixture.block) });

  expect(await readKinds(fixture.vdo.uid)).toEqual([]);
});

describe('when the PushSender fails', () => {
  const error = new Error('Delivery failed');

  let failingFixture;
  beforeEach(() => {
    logger.error.mockClear();
    failingFixture = { ...fixture, context: { ...context, pushSender: { send: () => Promise.reject(error) } } };
  });

  it('logs the failure and keeps a new complaint', async () => {
    expect(await fileComplaint(failingFixture)).toMatchObject({ status: 'submitted' });
    expect(logger.error).toHaveBeenCalledWith(expect.stringContaining('complaintSubmitted'), error);
  });

  it('logs the failure and keeps a status change', async () => {
    const complaint = await fileComplaint(fixture);

    expect(await changeStatus(failingFixture, complaint, 'verified')).toMatchObject({ status: 'verified' });
    expect(logger.error).toHaveBeenCalledWith(expect.stringContaining(complaint.citizenId), error);
  });
});
