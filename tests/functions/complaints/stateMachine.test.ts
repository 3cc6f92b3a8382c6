import { randomUUID } from 'node:crypto';

import { ROLES } from '@/domain/accounts/roles';
import { COMPLAINT_STATUSES } from '@/domain/complaints/complaint';
import { changeStatus, createComplaintInStatus } from '@/tests/support/complaints';
import { createIsolatedContext } from '@/tests/support/context';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createCitizen, createOfficial } from '@/tests/support/users';

// Written out here, and not imported, so that a change to the table in domain/ fails this test.
const EXPECTED_STATUSES = {
  submitted: { citizen: ['withdrawn'], vdo: ['verified', 'rejected'] },
  verified: { vdo: ['assigned'] },
  rejected: {},
  assigned: { vdo: ['assigned'], supervisor: ['inProgress'] },
  inProgress: { vdo: ['assigned'], supervisor: ['resolved'] },
  resolved: { citizen: ['reopened', 'closed'] },
  reopened: { vdo: ['assigned'] },
  closed: {},
  withdrawn: {},
};
const TARGET_STATUSES = COMPLAINT_STATUSES.filter((status) => status !== 'submitted');

let fixture, actorByRole, template;
beforeAll(async () => {
  const context = createIsolatedContext();
  fixture = await createStaffedGp(context);
  template = await createComplaintInStatus(fixture, 'assigned');
  actorByRole = {
    citizen: createCitizen(template.citizenId),
    supervisor: fixture.supervisor,
    vdo: fixture.vdo,
    bdo: await createOfficial(context, 'bdo', fixture.block),
    ceo: await createOfficial(context, 'ceo', fixture.district, { isAdmin: true }),
    smd: await createOfficial(context, 'smd', null, { isAdmin: true }),
  };
});

async function isAccepted(status, toStatus, actor) {
  const complaint = { ...template, id: randomUUID(), status };
  await fixture.context.firestore.doc(`complaints/${complaint.id}`).create(complaint);

  try {
    return (await changeStatus(fixture, complaint, toStatus, { actor })).status === toStatus;
  } catch (error) {
    if (!['invalidTransition', 'notAllowed'].includes(error.details?.reason)) throw error;
    return false;
  }
}

describe.each(COMPLAINT_STATUSES)('from %s', (status) => {
  const cases = ROLES.map((role) => [role, EXPECTED_STATUSES[status][role] ?? []]);

  it.each(cases)('role %s reaches exactly %j', async (role, expectedStatuses) => {
    const results = await Promise.all(
      TARGET_STATUSES.map((toStatus) => isAccepted(status, toStatus, actorByRole[role])),
    );

    expect(TARGET_STATUSES.filter((_toStatus, index) => results[index])).toEqual(expectedStatuses);
  });
});
