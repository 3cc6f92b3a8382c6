import { submitComplaint } from '@/functions/src/complaints/submitComplaint';
import { createSubmission } from '@/tests/support/complaints';
import { createIsolatedContext } from '@/tests/support/context';
import { readAreaStats, readGpComplaints } from '@/tests/support/documents';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createCitizen } from '@/tests/support/users';

import { retryOnContention } from '../support/retryOnContention';

const SUBMISSION_COUNT = 200;

it('counts 200 concurrent submissions in one GP exactly', async () => {
  const fixture = await createStaffedGp(createIsolatedContext());
  const { context, gp, block, district } = fixture;
  const citizens = Array.from({ length: SUBMISSION_COUNT }, () => createCitizen());
  const calls = await Promise.all(
    citizens.map(async (actor) => ({ actor, data: await createSubmission(fixture, actor), now: new Date() })),
  );

  await Promise.all(calls.map((call) => retryOnContention(() => submitComplaint(context, call))));

  expect(await readGpComplaints(context, gp.id)).toHaveLength(SUBMISSION_COUNT);
  for (const area of [gp, block, district]) {
    expect(await readAreaStats(context, area.id)).toMatchObject({
      receivedCount: SUBMISSION_COUNT,
      openCount: SUBMISSION_COUNT,
    });
  }
});
