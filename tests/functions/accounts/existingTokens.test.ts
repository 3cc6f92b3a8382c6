import { randomUUID } from 'node:crypto';

import { EMULATOR_PORTS } from '@/dev/emulators';
import { createArea } from '@/tests/support/areas';
import { fileComplaint } from '@/tests/support/complaints';
import { SHARED_FIRESTORE_PROJECT_ID, sharedContext as context } from '@/tests/support/context';
import { callFunction, fetchMedia, postMedia, signInOfficial } from '@/tests/support/http';
import { createJpeg } from '@/tests/support/photos';
import { createQueuedFields } from '@/tests/support/requests';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { changeOfficial } from '@/tests/support/users';

const DOCUMENTS_URL = `http://127.0.0.1:${EMULATOR_PORTS.firestore}/v1/projects/${SHARED_FIRESTORE_PROJECT_ID}/databases/(default)/documents`;

let fixture, complaint, session;

beforeEach(async () => {
  fixture = await createStaffedGp();
  complaint = await fileComplaint(fixture);
  session = await signInOfficial(fixture.vdo);
});

/** Uses the VDO's token on a complaint of their first GP, and returns the HTTP status of each kind of request. */
async function fetchStatuses() {
  const headers = { authorization: `Bearer ${session.idToken}` };
  const transition = {
    ...createQueuedFields(),
    complaintId: complaint.id,
    fromStatus: 'submitted',
    toStatus: 'verified',
  };
  return {
    rules: (await fetch(`${DOCUMENTS_URL}/complaints/${complaint.id}`, { headers })).status,
    callable: (await callFunction('transitionComplaint', session, transition)).httpStatus,
    download: (await fetchMedia(session, { url: complaint.photoUrls[0] })).status,
    upload: (await postMedia(session, randomUUID(), await createJpeg())).status,
  };
}

async function transferVdo() {
  await changeOfficial(context, fixture.vdo, { areaId: (await createArea(context, 'gp', fixture.block)).id });
}

it('accepts the token of a renamed officer', async () => {
  await changeOfficial(context, fixture.vdo, { name: 'Geeta Bhil' });

  expect(await fetchStatuses()).toEqual({ rules: 200, callable: 200, download: 200, upload: 200 });
});

it('refuses the token of a transferred officer', async () => {
  await transferVdo();

  expect(await fetchStatuses()).toEqual({ rules: 403, callable: 401, download: 401, upload: 401 });
});

it("refuses a transferred officer's new token in the old GP", async () => {
  await transferVdo();
  session = await signInOfficial(fixture.vdo);

  expect(await fetchStatuses()).toEqual({ rules: 403, callable: 403, download: 403, upload: 200 });
});

// Only the emulator's verifyIdToken asks Auth about the account, so Auth is kept out of this deactivation.
it('refuses the token of a deactivated officer even before Auth knows', async () => {
  jest.spyOn(context.auth, 'updateUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
  await expect(changeOfficial(context, fixture.vdo, { isActive: false })).rejects.toThrow('Auth is unavailable');

  expect(await fetchStatuses()).toEqual({ rules: 403, callable: 403, download: 403, upload: 403 });
});
