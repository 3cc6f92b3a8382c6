import crypto from 'node:crypto';

import { submitComplaint } from '@/functions/src/complaints/submitComplaint';
import { createSubmission, fileComplaint } from '@/tests/support/complaints';
import { readAreaStats, readEvents, readGpComplaints, readNotifications } from '@/tests/support/documents';
import { uploadPhoto } from '@/tests/support/photos';
import { createPosition } from '@/tests/support/requests';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createCitizen } from '@/tests/support/users';

import { setDailyUsage } from '../support/dailyUsage';
import { expectRefusal } from '../support/expectRefusal';

const now = new Date('2026-03-10T06:00:00.000Z');

let fixture, context, citizen;
beforeAll(async () => {
  fixture = await createStaffedGp();
  context = fixture.context;
});
beforeEach(() => {
  citizen = createCitizen();
});

it('stores the complaint of a citizen who has not registered', async () => {
  const position = createPosition();

  const complaint = await fileComplaint(fixture, { citizen, now, position, note: ' नाली बंद है ' });

  expect(complaint).toMatchObject({
    status: 'submitted',
    number: expect.stringMatching(/^[1-9]\d{9}$/),
    citizenId: citizen.uid,
    gpName: { name: fixture.gp.name },
    note: 'नाली बंद है',
    lat: position.lat,
    escalationLevel: 0,
    createdAt: '2026-03-10T06:00:00.000Z',
    dueAt: '2026-03-17T06:00:00.000Z',
  });
});

it('derives the block and district from gpId, not from the request', async () => {
  const complaint = await fileComplaint(fixture, { districtId: 'district-other', blockId: 'block-other' });

  expect(complaint).toMatchObject({ districtId: fixture.district.id, blockId: fixture.block.id });
});

it('F14: stores position 0,0 as no position', async () => {
  const complaint = await fileComplaint(fixture, { position: { ...createPosition(), lat: 0, lng: 0 } });

  expect(complaint).toMatchObject({ lat: null, lng: null });
});

it('stores a note that ends in half of an emoji', async () => {
  expect(await fileComplaint(fixture, { note: 'Blocked \ud83d' })).toMatchObject({ note: 'Blocked \ufffd' });
});

it('draws another number when the first is taken', async () => {
  const first = await fileComplaint(fixture);
  const randomInt = jest.spyOn(crypto, 'randomInt').mockReturnValueOnce(Number(first.number));

  const second = await fileComplaint(fixture);

  expect(randomInt).toHaveBeenCalledTimes(2);
  expect(second.number).not.toBe(first.number);
  randomInt.mockRestore();
});

describe('capture time', () => {
  it('is corrected by the error of the device clock', async () => {
    const deviceTimes = { capturedAt: '2020-01-01T08:00:00+05:30', sentAt: '2020-01-01T10:00:00+05:30' };

    const complaint = await fileComplaint(fixture, { now, ...deviceTimes });

    expect(complaint.capturedAt).toBe('2026-03-10T04:00:00.000Z');
  });

  it('F19: is the server time when capturedAt is 1970-01-01', async () => {
    const complaint = await fileComplaint(fixture, { now, capturedAt: '1970-01-01T00:00:00.000Z' });

    expect(complaint.capturedAt).toBe('2026-03-10T06:00:00.000Z');
  });
});

it('F10: applies a request once when the first 2 responses are lost', async () => {
  const emptyFixture = await createStaffedGp();
  const data = await createSubmission(emptyFixture, citizen, { position: createPosition() });

  await submitComplaint(context, { actor: citizen, data, now });
  await submitComplaint(context, { actor: citizen, data, now });
  const result = await submitComplaint(context, { actor: citizen, data, now });

  expect(result).toEqual({ outcome: 'created', complaintId: data.requestId });
  expect(await readGpComplaints(context, emptyFixture.gp.id)).toHaveLength(1);
  expect(await readEvents(context, data.requestId)).toHaveLength(1);
  expect(await readNotifications(context, emptyFixture.vdo.uid)).toHaveLength(1);
  expect(await readAreaStats(context, emptyFixture.gp.id)).toMatchObject({ receivedCount: 1 });
});

describe('daily limit, with 29 complaints filed', () => {
  beforeEach(() => setDailyUsage(context, citizen, 'complaints', { requestCount: 29, now }));

  it('refuses the 31st and names the limit', async () => {
    await fileComplaint(fixture, { citizen, now });

    await expectRefusal(fileComplaint(fixture, { citizen, now }), 'dailyLimitReached', { limit: 30 });
  });

  it('answers a replay of the 30th', async () => {
    const { id, photoUrls } = await fileComplaint(fixture, { citizen, now });

    expect(await fileComplaint(fixture, { citizen, now, requestId: id, photoUrls })).toMatchObject({ id });
  });

  it('starts again at midnight +05:30', async () => {
    await fileComplaint(fixture, { citizen, now });

    const complaint = await fileComplaint(fixture, { citizen, now: new Date('2026-03-10T18:30:00Z') });

    expect(complaint.status).toBe('submitted');
  });
});

describe('refusals', () => {
  it.each([
    ['no photo', { photoUrls: [] }, 'invalidRequest'],
    ['4 photos', { photoUrls: ['a', 'b', 'c', 'd'] }, 'invalidRequest'],
    ['an unknown type', { type: 'noise' }, 'invalidRequest'],
    ['a note of 301 characters', { note: 'क'.repeat(301) }, 'invalidRequest'],
    ['a requestId that is no UUID', { requestId: 'a/b' }, 'invalidRequest'],
    ['an unknown GP', { gpId: 'gp-unknown' }, 'unknownArea'],
    ['a URL that was never uploaded', { photoUrls: ['unknown.jpg'] }, 'unknownMedia'],
  ])('refuses %s', async (_title, fields, reason) => {
    await expectRefusal(fileComplaint(fixture, fields), reason);
  });

  it("refuses another citizen's upload", async () => {
    const photoUrls = [await uploadPhoto(context, createCitizen())];

    await expectRefusal(fileComplaint(fixture, { citizen, photoUrls }), 'unknownMedia');
  });

  it('refuses an upload that belongs to another complaint', async () => {
    const { photoUrls } = await fileComplaint(fixture, { citizen });

    await expectRefusal(fileComplaint(fixture, { citizen, photoUrls }), 'unknownMedia');
  });

  it("refuses another citizen's requestId", async () => {
    const { id } = await fileComplaint(fixture);

    await expectRefusal(fileComplaint(fixture, { citizen, requestId: id }), 'requestIdConflict');
  });

  it('refuses an official', async () => {
    await expectRefusal(fileComplaint(fixture, { citizen: fixture.vdo }), 'notAllowed');
  });
});
