import { randomUUID } from 'node:crypto';

import { createArea } from '@/tests/support/areas';
import { changeStatus, createComplaintInStatus, fileComplaint } from '@/tests/support/complaints';
import { readEvents, readNotifications } from '@/tests/support/documents';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createCitizen, createOfficial, deactivateOfficial } from '@/tests/support/users';

import { expectRefusal } from '../support/expectRefusal';

let fixture, context, otherGp;
beforeAll(async () => {
  fixture = await createStaffedGp();
  context = fixture.context;
  otherGp = await createArea(context, 'gp', fixture.block);
});

it('writes one event for each step of the lifecycle', async () => {
  const { id, citizenId } = await createComplaintInStatus(fixture, 'closed');

  const { vdo, supervisor } = fixture;
  expect(await readEvents(context, id)).toMatchObject([
    { fromStatus: null, toStatus: 'submitted', actorId: citizenId },
    { fromStatus: 'submitted', toStatus: 'verified', actorId: vdo.uid },
    { fromStatus: 'verified', toStatus: 'assigned', actorId: vdo.uid, assigneeName: supervisor.name },
    { fromStatus: 'assigned', toStatus: 'inProgress', actorId: supervisor.uid },
    { fromStatus: 'inProgress', toStatus: 'resolved', actorId: supervisor.uid },
    { fromStatus: 'resolved', toStatus: 'closed', actorId: citizenId },
  ]);
});

it('keeps the note and photo of each resolution', async () => {
  const reopened = await createComplaintInStatus(fixture, 'reopened');
  const assigned = await changeStatus(fixture, reopened, 'assigned');
  const inProgress = await changeStatus(fixture, assigned, 'inProgress');

  const resolved = await changeStatus(fixture, inProgress, 'resolved', { note: 'Cleared again' });

  const events = await readEvents(context, resolved.id);
  expect(events.filter((event) => event.toStatus === 'resolved')).toMatchObject([
    { note: reopened.resolutionNote, photoUrl: reopened.resolutionPhotoUrl },
    { note: 'Cleared again', photoUrl: resolved.resolutionPhotoUrl },
  ]);
});

it('F10: applies a transition once when the first 2 responses are lost', async () => {
  const complaint = await fileComplaint(fixture);
  const requestId = randomUUID();

  await changeStatus(fixture, complaint, 'verified', { requestId });
  await changeStatus(fixture, complaint, 'verified', { requestId });
  await changeStatus(fixture, complaint, 'verified', { requestId });

  expect(await readEvents(context, complaint.id)).toMatchObject([{ toStatus: 'submitted' }, { toStatus: 'verified' }]);
  expect(await readNotifications(context, complaint.citizenId)).toHaveLength(1);
});

it.each([{ isFlagged: true }, { escalationLevel: 2 }])('lets the BDO assign a complaint with %j', async (fields) => {
  const bdo = await createOfficial(context, 'bdo', fixture.block);
  const complaint = await createComplaintInStatus(fixture, 'verified');
  await context.firestore.doc(`complaints/${complaint.id}`).update(fields);

  expect(await changeStatus(fixture, complaint, 'assigned', { actor: bdo })).toMatchObject({ status: 'assigned' });
});

describe('refusals', () => {
  it('names the current status when fromStatus is stale', async () => {
    const complaint = await fileComplaint(fixture);
    await changeStatus(fixture, complaint, 'verified');

    await expectRefusal(changeStatus(fixture, complaint, 'withdrawn'), 'staleStatus', { currentStatus: 'verified' });
  });

  it('refuses a supervisor whose complaint was reassigned', async () => {
    const otherSupervisor = await createOfficial(context, 'supervisor', fixture.gp);
    const complaint = await createComplaintInStatus(fixture, 'inProgress');
    await changeStatus(fixture, complaint, 'assigned', { assigneeId: otherSupervisor.uid });

    await expectRefusal(changeStatus(fixture, complaint, 'resolved'), 'notAssignee');
  });

  it('refuses another citizen', async () => {
    const complaint = await fileComplaint(fixture);

    await expectRefusal(changeStatus(fixture, complaint, 'withdrawn', { actor: createCitizen() }), 'notAllowed');
  });

  it('refuses the BDO of another block', async () => {
    const actor = await createOfficial(context, 'bdo', await createArea(context, 'block', fixture.district));

    await expectRefusal(changeStatus(fixture, await fileComplaint(fixture), 'verified', { actor }), 'outsideArea');
  });

  it('refuses an unknown complaint', async () => {
    await expectRefusal(changeStatus(fixture, { id: randomUUID(), status: 'submitted' }, 'verified'), 'notFound');
  });

  it('refuses a requestId that the caller used for another function', async () => {
    const complaint = await fileComplaint(fixture);

    await expectRefusal(
      changeStatus(fixture, complaint, 'withdrawn', { requestId: complaint.id }),
      'requestIdConflict',
    );
  });

  it.each([
    ['a rejection without a reason', 'submitted', 'rejected', { note: ' ' }],
    ['a resolution without a photo', 'inProgress', 'resolved', { photoUrl: undefined }],
    ['a resolution without a note', 'inProgress', 'resolved', { note: undefined }],
    ['a reopening without a reason', 'resolved', 'reopened', { note: '' }],
  ])('refuses %s', async (_title, status, toStatus, fields) => {
    const complaint = await createComplaintInStatus(fixture, status);

    await expectRefusal(changeStatus(fixture, complaint, toStatus, fields), 'invalidRequest');
  });

  it("refuses the citizen's photo as the resolution photo", async () => {
    const complaint = await createComplaintInStatus(fixture, 'inProgress');
    const [photoUrl] = complaint.photoUrls;

    await expectRefusal(changeStatus(fixture, complaint, 'resolved', { photoUrl }), 'unknownMedia');
  });
});

describe('assignee', () => {
  async function assignComplaint({ uid }) {
    return changeStatus(fixture, await createComplaintInStatus(fixture, 'verified'), 'assigned', { assigneeId: uid });
  }

  it('cannot be a supervisor of another GP', async () => {
    await expectRefusal(assignComplaint(await createOfficial(context, 'supervisor', otherGp)), 'invalidAssignee');
  });

  it('cannot be a deactivated supervisor', async () => {
    const supervisor = await createOfficial(context, 'supervisor', fixture.gp);
    await deactivateOfficial(context, supervisor);

    await expectRefusal(assignComplaint(supervisor), 'invalidAssignee');
  });

  it('cannot be the VDO', async () => {
    await expectRefusal(assignComplaint(fixture.vdo), 'invalidAssignee');
  });

  it('cannot be an unknown user', async () => {
    await expectRefusal(assignComplaint({ uid: 'unknown' }), 'invalidAssignee');
  });
});
