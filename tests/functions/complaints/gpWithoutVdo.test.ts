import { createAreas } from '@/tests/support/areas';
import { changeStatus, fileComplaint } from '@/tests/support/complaints';
import { sharedContext as context } from '@/tests/support/context';
import { readNotifications } from '@/tests/support/documents';
import { createOfficial } from '@/tests/support/users';

let bdo;
let complaint;

beforeEach(async () => {
  const { block, gp } = await createAreas(context);
  bdo = await createOfficial(context, 'bdo', block);
  complaint = await fileComplaint({ context, gp });
});

it("puts a complaint in a GP without a VDO on the BDO's list", () => {
  expect(complaint.needsAttention).toBe(true);
});

it('notifies the BDO at once', async () => {
  expect(await readNotifications(context, bdo.uid)).toMatchObject([
    { data: { kind: 'complaintWithoutVdo', complaintId: complaint.id } },
  ]);
});

it('lets the BDO verify it', async () => {
  expect(await changeStatus({ context }, complaint, 'verified', { actor: bdo })).toMatchObject({ status: 'verified' });
});

it('notifies the BDO when it is reopened', async () => {
  const fixture = {
    context,
    vdo: bdo,
    supervisor: await createOfficial(context, 'supervisor', { id: complaint.gpId }),
  };

  for (const toStatus of ['verified', 'assigned', 'inProgress', 'resolved', 'reopened']) {
    complaint = await changeStatus(fixture, complaint, toStatus);
  }

  const [latestNotification] = await readNotifications(context, bdo.uid);
  expect(latestNotification.data.kind).toBe('complaintReopened');
});
