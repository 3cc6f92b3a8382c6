import { addHours } from 'date-fns/addHours';

import { submitComplaint } from '@/functions/src/complaints/submitComplaint';
import { changeStatus, createSubmission, fileComplaint } from '@/tests/support/complaints';
import { readGpComplaints, readNotifications } from '@/tests/support/documents';
import { createPosition } from '@/tests/support/requests';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createCitizen } from '@/tests/support/users';

import { retryOnContention } from '../support/retryOnContention';

const now = new Date('2026-03-10T06:00:00Z');

let fixture, citizen;
beforeAll(async () => {
  fixture = await createStaffedGp();
});
beforeEach(() => {
  citizen = createCitizen();
});

function fileAtDistance(distanceM, options = {}) {
  return fileComplaint(fixture, { citizen, now, position: createPosition({ distanceM }), ...options });
}

function submitConcurrently(submissions) {
  return Promise.all(
    submissions.map((data) => retryOnContention(() => submitComplaint(fixture.context, { actor: citizen, data, now }))),
  );
}

it('returns the existing complaint for the same type within 50 m and 24 hours', async () => {
  const first = await fileAtDistance(0);

  expect(await fileAtDistance(50, { now: addHours(now, 23) })).toEqual(first);
});

it.each([
  ['51 m away', 51, {}],
  ['24 hours later', 0, { now: addHours(now, 24) }],
  ['of another type', 0, { type: 'sweeping' }],
  ['from another citizen', 0, { citizen: createCitizen() }],
  ['without a position', 0, { position: null }],
])('stores a complaint %s', async (_title, distanceM, options) => {
  const first = await fileAtDistance(0);

  expect((await fileAtDistance(distanceM, options)).id).not.toBe(first.id);
});

it('finds a duplicate of a complaint that is not the latest', async () => {
  const first = await fileAtDistance(0);
  await fileAtDistance(500);

  expect((await fileAtDistance(10)).id).toBe(first.id);
});

it('compares capture times when a duplicate arrives days late', async () => {
  const first = await fileAtDistance(0);
  await fileAtDistance(500, { now: addHours(now, 100) });

  const lateComplaint = await fileAtDistance(0, {
    now: addHours(now, 101),
    capturedAt: addHours(now, 1).toISOString(),
  });

  expect(lateComplaint.id).toBe(first.id);
});

it('stores a complaint after the earlier one is withdrawn', async () => {
  const first = await fileAtDistance(0);
  await changeStatus(fixture, first, 'withdrawn');

  expect((await fileAtDistance(0)).id).not.toBe(first.id);
});

it('stores one complaint for 20 concurrent duplicates', async () => {
  const emptyFixture = await createStaffedGp();
  const submissions = [];
  for (let index = 0; index < 20; index++) {
    submissions.push(await createSubmission(emptyFixture, citizen, { position: createPosition({ distanceM: index }) }));
  }

  const results = await submitConcurrently(submissions);

  const complaints = await readGpComplaints(fixture.context, emptyFixture.gp.id);
  expect(complaints).toHaveLength(1);
  expect(results.filter(({ outcome }) => outcome === 'duplicate')).toEqual(
    Array(19).fill({ outcome: 'duplicate', complaintId: complaints[0].id }),
  );
});

it('applies 20 concurrent replays of one request once', async () => {
  const emptyFixture = await createStaffedGp();
  const submission = await createSubmission(emptyFixture, citizen);

  const results = await submitConcurrently(Array(20).fill(submission));

  expect(results).toEqual(Array(20).fill({ outcome: 'created', complaintId: submission.requestId }));
  expect(await readNotifications(fixture.context, emptyFixture.vdo.uid)).toHaveLength(1);
});
