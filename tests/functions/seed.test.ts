import { MOHI_GP_ID, RAJSAMAND_BLOCK_ID, RAJSAMAND_DISTRICT_ID } from '@/dev/seed/sampleAreas';
import { readSeededActor } from '@/dev/seed/seedAccounts';
import { seedEmulators } from '@/dev/seed/seedEmulators';
import { ROLES } from '@/domain/accounts/roles';
import { complaintSchema, OPEN_STATUSES } from '@/domain/complaints/complaint';
import { getCalendarMonth } from '@/domain/time';
import { getCollection } from '@/functions/src/core/collections';
import { readResults } from '@/functions/src/core/readResults';
import { getMedia } from '@/functions/src/media/getMedia';
import { getDashboard } from '@/functions/src/oversight/getDashboard';
import { getRankings } from '@/functions/src/oversight/getRankings';
import { createIsolatedContext } from '@/tests/support/context';

import { readProjectCounts, recountProject } from './support/recount';

// Drawing and re-encoding full-size pictures takes seconds. The browser tests seed with the real ones.
jest.mock('@/dev/seed/pictures/renderPicture', () => ({
  renderPicture: () => jest.requireActual('@/tests/support/photos').createJpeg(),
}));

const context = createIsolatedContext();
// The sample data is drawn at random up to this instant, so another one gives other records.
const now = new Date('2026-03-18T06:00:00Z');
const month = getCalendarMonth(now);

let complaints;
beforeAll(async () => {
  await seedEmulators(context, now);
  complaints = complaintSchema.array().parse(await readResults(getCollection(context, 'complaints')));
});

async function callAs(loginName, handler, data) {
  return handler(context, { actor: await readSeededActor(context, loginName), data, now });
}

describe('seedEmulators', () => {
  it('creates a user of each role', async () => {
    const users = await readResults(getCollection(context, 'users'));

    expect(new Set(users.map((user) => user.role))).toEqual(new Set(ROLES));
  });

  it('dates no complaint event in the future', () => {
    expect(complaints.filter((complaint) => complaint.updatedAt > now.toISOString())).toEqual([]);
  });

  it('stores counts that agree with the records', async () => {
    expect(await readProjectCounts(context)).toEqual(await recountProject(context));
  });

  it('fills all 12 months of the trend', async () => {
    const { trend } = await callAs('bdo', getDashboard, { areaId: RAJSAMAND_BLOCK_ID, month });

    expect(trend.filter((point) => point.receivedCount > 0)).toHaveLength(12);
  });

  it('ranks all but one GP in the current month', async () => {
    const { rankings } = await callAs('ceo', getRankings, { areaId: RAJSAMAND_DISTRICT_ID, month });

    expect(rankings.filter(({ rank }) => rank === null)).toMatchObject([{ name: 'Sindesar Kalan' }]);
  });

  it('has open complaints at every escalation level', () => {
    const openComplaints = complaints.filter(({ status }) => OPEN_STATUSES.includes(status));

    expect(new Set(openComplaints.map(({ escalationLevel }) => escalationLevel))).toEqual(new Set([0, 1, 2, 3]));
  });

  it('leaves only the sample citizen’s complaints open in Mohi', () => {
    const openComplaints = complaints.filter(
      ({ gpId, status }) => gpId === MOHI_GP_ID && OPEN_STATUSES.includes(status),
    );

    expect(new Set(openComplaints.map(({ citizenId }) => citizenId))).toEqual(new Set(['seed-citizen']));
  });

  it('lets the BDO open the photo of a generated complaint', async () => {
    const { photoUrls } = complaints.find(({ blockId, gpId }) => blockId === RAJSAMAND_BLOCK_ID && gpId !== MOHI_GP_ID);

    expect(await callAs('bdo', getMedia, { url: photoUrls[0] })).toMatchObject({ contentType: 'image/jpeg' });
  });

  it('adds nothing when it runs again', async () => {
    await seedEmulators(context, now);

    expect((await getCollection(context, 'complaints').count().get()).data().count).toBe(complaints.length);
  });
});
