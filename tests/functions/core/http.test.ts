import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { DEV_EMAIL_DOMAIN } from '@/dev/emulators';
import { createArea } from '@/tests/support/areas';
import { createSubmission, fileComplaint } from '@/tests/support/complaints';
import { createUniqueId, SHARED_FIRESTORE_PROJECT_ID } from '@/tests/support/context';
import {
  callAuthApi,
  callFunction,
  fetchMedia,
  postJson,
  postMedia,
  signInCitizen,
  signInOfficial,
} from '@/tests/support/http';
import { createJpeg } from '@/tests/support/photos';
import { createQueuedFields } from '@/tests/support/requests';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createOfficial, deactivateOfficial, incrementAccessVersion } from '@/tests/support/users';

let fixture, context, complaint;
beforeEach(async () => {
  fixture = await createStaffedGp();
  context = fixture.context;
  complaint = await fileComplaint(fixture);
});

function verifyComplaint(session) {
  const transition = { complaintId: complaint.id, fromStatus: 'submitted', toStatus: 'verified' };
  return callFunction('transitionComplaint', session, { ...createQueuedFields(), ...transition });
}

async function fetchComplaintPhoto(session) {
  const response = await fetchMedia(session, { url: complaint.photoUrls[0] });
  return { httpStatus: response.status, ...(response.ok ? {} : await response.json()) };
}

function createForbiddenResponse(reason) {
  return { httpStatus: 403, error: { status: 'PERMISSION_DENIED', message: expect.any(String), details: { reason } } };
}

describe('acceptance check 11: a VDO who requests complaints from another GP is refused with 403', () => {
  let otherVdo;
  beforeEach(async () => {
    const otherGp = await createArea(context, 'gp', fixture.block);
    otherVdo = await signInOfficial(await createOfficial(context, 'vdo', otherGp));
  });

  function queryComplaints(session) {
    const databaseUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${SHARED_FIRESTORE_PROJECT_ID}/databases/(default)`;
    const fieldFilter = { field: { fieldPath: 'gpId' }, op: 'EQUAL', value: { stringValue: fixture.gp.id } };
    return postJson(`${databaseUrl}/documents:runQuery`, session, {
      structuredQuery: { from: [{ collectionId: 'complaints' }], where: { fieldFilter } },
    });
  }

  it("by Firestore, for a query that the GP's own VDO can run", async () => {
    expect((await queryComplaints(otherVdo)).status).toBe(403);
    expect((await queryComplaints(await signInOfficial(fixture.vdo))).status).toBe(200);
  });

  it('by transitionComplaint', async () => {
    expect(await verifyComplaint(otherVdo)).toEqual(createForbiddenResponse('outsideArea'));
  });

  it('by getMedia', async () => {
    expect(await fetchComplaintPhoto(otherVdo)).toEqual(createForbiddenResponse('outsideArea'));
  });
});

describe.each([
  ['a callable function', verifyComplaint],
  ['an HTTP function', fetchComplaintPhoto],
])('authentication of %s', (_name, sendRequest) => {
  const retryableResponse = { httpStatus: 401, error: { status: 'UNAUTHENTICATED', message: expect.any(String) } };

  it('answers 401 without a reason when the token is missing', async () => {
    expect(await sendRequest(null)).toEqual(retryableResponse);
  });

  it('answers 401 without a reason until a stale token is refreshed', async () => {
    const staleSession = await signInOfficial(fixture.vdo);
    await incrementAccessVersion(context, fixture.vdo);

    expect(await sendRequest(staleSession)).toEqual(retryableResponse);
    expect(await sendRequest(await signInOfficial(fixture.vdo))).toMatchObject({ httpStatus: 200 });
  });

  it('refuses the existing token of a deactivated official', async () => {
    const session = await signInOfficial(fixture.vdo);
    await deactivateOfficial(context, fixture.vdo);
    await incrementAccessVersion(context, fixture.vdo);

    expect(await sendRequest(session)).toEqual(createForbiddenResponse('accountInactive'));
  });

  it('refuses an email account without claims', async () => {
    const session = await callAuthApi('signUp', {
      email: `${createUniqueId()}@${DEV_EMAIL_DOMAIN}`,
      password: 'self-chosen',
    });

    expect(await sendRequest(session)).toEqual(createForbiddenResponse('notAllowed'));
  });
});

describe('an anonymous user', () => {
  let citizen;
  beforeEach(async () => {
    citizen = await signInCitizen();
  });

  it('files a complaint', async () => {
    const submission = await createSubmission(fixture, citizen);

    expect(await callFunction('submitComplaint', citizen, submission)).toEqual({
      httpStatus: 200,
      result: { outcome: 'created', complaintId: submission.requestId },
    });
  });

  it('uploads a photo and downloads its thumbnail', async () => {
    const upload = await postMedia(citizen, randomUUID(), await createJpeg({ width: 640, height: 480 }));

    const response = await fetchMedia(citizen, { url: (await upload.json()).url, size: 'thumbnail' });

    expect(response.headers.get('content-type')).toBe('image/jpeg');
    expect(await sharp(Buffer.from(await response.arrayBuffer())).metadata()).toMatchObject({
      width: 320,
      height: 240,
    });
  });

  it('gets a refusal that names the limit for an upload of 500,001 bytes', async () => {
    const response = await postMedia(citizen, randomUUID(), Buffer.alloc(500_001));

    expect(response.status).toBe(400);
    expect((await response.json()).error.details).toEqual({ reason: 'mediaTooLarge', limit: 500_000 });
  });

  it('gets a refusal for an empty upload', async () => {
    const response = await postMedia(citizen, randomUUID(), Buffer.alloc(0));

    expect(await response.json()).toMatchObject({ error: { status: 'INVALID_ARGUMENT' } });
  });
});

it('answers 401 to a malformed token on an HTTP function', async () => {
  expect(await fetchComplaintPhoto({ idToken: 'malformed' })).toMatchObject({ httpStatus: 401 });
});

it('lets only a private cache keep a photo, keyed by token', async () => {
  const { headers } = await fetchMedia(await signInOfficial(fixture.vdo), { url: complaint.photoUrls[0] });

  expect(headers.get('cache-control')).toContain('private');
  expect(headers.get('vary')).toContain('Authorization');
});
