import { findNearbyComplaints } from '@/functions/src/supports/findNearbyComplaints';
import { createComplaintInStatus, fileComplaint } from '@/tests/support/complaints';
import { createIsolatedContext } from '@/tests/support/context';
import { createPosition } from '@/tests/support/requests';
import { createStaffedGp, type StaffedGp } from '@/tests/support/staffedGp';
import { createCitizen } from '@/tests/support/users';

const citizen = createCitizen();
let fixture: StaffedGp;

beforeEach(async () => {
  fixture = await createStaffedGp(createIsolatedContext());
});

async function findComplaints() {
  return (await findNearbyComplaints(fixture.context, { actor: citizen, data: createPosition(), now: new Date() }))
    .complaints;
}

it('returns the nearest complaint of each type within 100 m', async () => {
  await fileComplaint(fixture, { type: 'drainage', position: createPosition({ distanceM: 95 }) });
  const drain = await fileComplaint(fixture, { type: 'drainage', position: createPosition({ distanceM: 30 }) });
  const road = await fileComplaint(fixture, { type: 'sweeping', position: createPosition({ distanceM: 100 }) });

  expect(await findComplaints()).toMatchObject([{ id: road.id }, { id: drain.id }]);
});

it.each([
  ['200 m away', 'submitted', { position: createPosition({ distanceM: 200 }) }],
  ['with an approximate position', 'submitted', { position: createPosition({ accuracyM: 2000 }) }],
  ['of the caller', 'submitted', { position: createPosition(), citizen }],
  ['that is resolved', 'resolved', { position: createPosition() }],
])('leaves out a complaint %s', async (_name, status, options) => {
  await createComplaintInStatus(fixture, status, options);

  expect(await findComplaints()).toEqual([]);
});

it('returns no author, note, media or coordinates', async () => {
  await fileComplaint(fixture, { note: 'Behind my house', position: createPosition() });

  const [summary] = await findComplaints();

  expect(Object.keys(summary).sort()).toEqual([
    'createdAt',
    'dueAt',
    'gpName',
    'id',
    'number',
    'resolvedAt',
    'status',
    'supporterCount',
    'type',
  ]);
});
