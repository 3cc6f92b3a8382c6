import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import fc from 'fast-check';

import { COMPLAINT_TYPES } from '@/domain/complaints/complaint';
import { closeResolvedComplaints } from '@/functions/src/complaints/closeResolvedComplaints';
import { flagReopenedComplaints } from '@/functions/src/complaints/flagReopenedComplaints';
import { escalateComplaints } from '@/functions/src/oversight/escalateComplaints';
import { createArea } from '@/tests/support/areas';
import { changeStatus, fileComplaint } from '@/tests/support/complaints';
import { createIsolatedContext } from '@/tests/support/context';
import { readComplaint } from '@/tests/support/documents';
import { createQueuedFields } from '@/tests/support/requests';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createCitizen, createOfficial } from '@/tests/support/users';

import { readProjectCounts, recountProject } from '../support/recount';

// Between them, the sequences of this seed change every complaint counter. PROPERTY_SEED tries others.
const SEED = Number(process.env.PROPERTY_SEED ?? 2);
const SEQUENCE_COUNT = 2;
const SEQUENCE_LENGTH = 40;

/** A status is repeated to make it more likely, so that sequences reach the later ones. */
const NEXT_STATUSES = {
  submitted: ['verified', 'verified', 'rejected', 'withdrawn'],
  verified: ['assigned'],
  assigned: ['inProgress', 'inProgress', 'inProgress', 'assigned'],
  inProgress: ['resolved', 'resolved', 'resolved', 'assigned'],
  resolved: ['reopened', 'closed'],
  reopened: ['assigned'],
};

const commandArbitrary = fc.record({
  kind: fc.constantFrom(...Array(6).fill('advanceComplaint'), 'runSchedule', 'replayRequest'),
  waitDays: fc.constantFrom(0, 0, 0, 0, 0, 1, 1, 8),
  gpIndex: fc.nat(1),
  choiceIndex: fc.nat(999),
  rating: fc.constantFrom(undefined, 1, 3, 5),
});

function pickItem(items, choiceIndex) {
  return items[choiceIndex % items.length];
}

/** Two GPs of one block, with a clock that starts shortly before a month ends at +05:30. */
async function createSystem() {
  const context = createIsolatedContext();
  const first = await createStaffedGp(context);
  const gp = await createArea(context, 'gp', first.block);
  const [vdo, supervisor] = await Promise.all(['vdo', 'supervisor'].map((role) => createOfficial(context, role, gp)));
  const fixtures = [first, { ...first, gp, vdo, supervisor }];
  return { context, fixtures, now: new Date('2026-03-31T18:25:00Z'), latestIds: [], sentRequests: [] };
}

/** Returns a request that moves the GP's latest complaint on, or files a new one when that is in a final status. */
async function createRequest({ context, fixtures, latestIds }, { gpIndex, choiceIndex, rating }) {
  const fixture = fixtures[gpIndex];
  const complaint = latestIds[gpIndex] && (await readComplaint(context, latestIds[gpIndex]));
  const nextStatuses = NEXT_STATUSES[complaint?.status];
  const { requestId } = createQueuedFields();
  const citizen = createCitizen();

  return (now) =>
    nextStatuses
      ? changeStatus(fixture, complaint, pickItem(nextStatuses, choiceIndex), { requestId, rating, now })
      : fileComplaint(fixture, { requestId, citizen, type: pickItem(COMPLAINT_TYPES, choiceIndex), now });
}

const COMMAND_HANDLERS = {
  async advanceComplaint(system, command) {
    const sendRequest = await createRequest(system, command);
    system.sentRequests.push(sendRequest);
    system.latestIds[command.gpIndex] = (await sendRequest(system.now)).id;
  },
  async replayRequest({ sentRequests, now }, { choiceIndex }) {
    await pickItem(sentRequests, choiceIndex)?.(now);
  },
  async runSchedule({ context, now }) {
    for (const handler of [escalateComplaints, flagReopenedComplaints, closeResolvedComplaints])
      await handler(context, now);
  },
};

it('keeps areaStats equal to an independent recount after any transitions, escalations and replays', async () => {
  const sequences = fc.array(commandArbitrary, { minLength: SEQUENCE_LENGTH, maxLength: SEQUENCE_LENGTH });

  const property = fc.asyncProperty(sequences, async (commands) => {
    const system = await createSystem();
    for (const command of commands) {
      system.now = addMinutes(system.now, command.waitDays * minutesInDay + 1);
      await COMMAND_HANDLERS[command.kind](system, command);

      expect(await readProjectCounts(system.context)).toEqual(await recountProject(system.context));
    }
  });

  // Shrinking would rerun hundreds of sequences against the emulator, and the first wrong step already fails.
  await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT, unbiased: true, endOnFailure: true });
});
