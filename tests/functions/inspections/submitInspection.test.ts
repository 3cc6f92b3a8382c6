import { createDefaultChecklist } from '@/domain/inspections/defaultChecklist';
import { getCollection } from '@/functions/src/core/collections';
import { installDefaultChecklist } from '@/functions/src/inspections/installDefaultChecklist';
import { submitInspection } from '@/functions/src/inspections/submitInspection';
import { getMedia } from '@/functions/src/media/getMedia';
import { createArea, createAreas } from '@/tests/support/areas';
import { createIsolatedContext } from '@/tests/support/context';
import { readUser } from '@/tests/support/documents';
import { createInspectionRequest, inspectSite } from '@/tests/support/inspections';
import { uploadPhoto } from '@/tests/support/photos';
import { createSite } from '@/tests/support/sites';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { changeOfficial, createCitizen, createOfficial } from '@/tests/support/users';

import { expectRefusal } from '../support/expectRefusal';

// A new checklist version applies to a whole project, so these tests have one of their own.
const context = createIsolatedContext();
const now = new Date('2027-01-20T06:00:00Z');
let fixture;
let site;

beforeAll(async () => {
  fixture = await createStaffedGp(context);
  site = await createSite(fixture);
});

const createRequest = (options = {}) => createInspectionRequest(fixture, site, { now, ...options });
const submitRequest = (data, actor = fixture.vdo) => submitInspection(context, { actor, data, now });

describe('submitInspection', () => {
  it('computes the score itself, as the rounded percentage of yes answers', async () => {
    const request = await createRequest({ failedCount: 2 });

    expect(await submitRequest({ ...request, score: 100 })).toEqual({ score: 89 });
  });

  it('stores the names and the area that the server derives', async () => {
    expect(await inspectSite(fixture, site, { remarks: ' सब ठीक ' })).toMatchObject({
      officerId: fixture.vdo.uid,
      officerName: fixture.vdo.name,
      siteName: site.name,
      districtId: fixture.district.id,
      blockId: fixture.block.id,
      gpId: fixture.gp.id,
      gpName: { name: fixture.gp.name },
      remarks: 'सब ठीक',
    });
  });

  it('scores only the sections that the site lists', async () => {
    const toilet = await createSite(fixture, { sectionIds: ['toilets'] });

    expect(await inspectSite(fixture, toilet, { failedCount: 1 })).toMatchObject({ score: 67, scoreBand: 'fair' });
  });

  it('accepts an inspection queued under the previous checklist version', async () => {
    const request = await createRequest({ failedCount: 1 });
    const [section] = createDefaultChecklist(now).sections;
    const sections = [{ ...section, questions: [{ id: 'added', text: { en: 'Added?', hi: 'नया?' } }] }];
    await getCollection(context, 'checklists')
      .doc('2')
      .create({ id: '2', version: 2, sections, createdAt: now.toISOString() });

    expect(await submitRequest(request)).toEqual({ score: 94 });
  });

  it.each([
    ['lost a section', { sectionIds: ['toilets'] }],
    ['was archived', { isArchived: true }],
  ])('accepts an inspection queued before its site %s', async (_title, changes) => {
    const changedSite = await createSite(fixture, changes);

    expect(await submitRequest(await createRequest({ siteId: changedSite.id, failedCount: 1 }))).toEqual({ score: 94 });
  });

  it('accepts an inspection queued before its site gained a section', async () => {
    const request = await createInspectionRequest(fixture, { ...site, sectionIds: ['toilets'] }, { failedCount: 1 });

    expect(await submitRequest(request)).toEqual({ score: 67 });
  });

  it('F19: takes the server time when capturedAt is 1970', async () => {
    const inspection = await inspectSite(fixture, site, { now, capturedAt: '1970-01-01T00:00:00.000Z' });

    expect(inspection.capturedAt).toBe(now.toISOString());
  });

  it("makes a photo readable by the block's BDO", async () => {
    const bdo = await createOfficial(context, 'bdo', fixture.block);
    const { items } = await inspectSite(fixture, site, { failedCount: 1 });

    const media = await getMedia(context, { actor: bdo, data: { url: items[0].photoUrl }, now });

    expect(media.contentType).toBe('image/jpeg');
  });
});

describe('submitInspection refuses', () => {
  it('a missing answer', async () => {
    const request = await createRequest();

    await expectRefusal(submitRequest({ ...request, items: request.items.slice(1) }), 'incompleteInspection');
  });

  it('an inspection without any answer', async () => {
    await expectRefusal(submitRequest(await createRequest({ items: [] })), 'incompleteInspection');
  });

  it('a no without a photo', async () => {
    const request = await createRequest();
    request.items[0].answer = false;

    await expectRefusal(submitRequest(request), 'incompleteInspection');
  });

  it("another GP's site", async () => {
    const otherSite = await createSite({ context, gp: await createArea(context, 'gp', fixture.block) });

    await expectRefusal(submitRequest(await createRequest({ siteId: otherSite.id })), 'outsideArea');
  });

  it.each(['collectedDaily', 'invented'])('an extra yes for questionId "%s"', async (questionId) => {
    const request = await createRequest();
    request.items.push({ questionId, answer: true });

    await expectRefusal(submitRequest(request), 'invalidRequest');
  });

  it('one photo for two answers', async () => {
    const request = await createRequest({ failedCount: 2 });
    request.items[1].photoUrl = request.items[0].photoUrl;

    await expectRefusal(submitRequest(request), 'invalidRequest');
  });

  it("another user's photo", async () => {
    const request = await createRequest({ failedCount: 1 });
    request.items[0].photoUrl = await uploadPhoto(context, fixture.supervisor);

    await expectRefusal(submitRequest(request), 'unknownMedia');
  });

  it.each([{ siteId: 'site-missing' }, { checklistVersion: 99 }])('the unknown reference %j', async (reference) => {
    await expectRefusal(submitRequest(await createRequest(reference)), 'notFound');
  });

  it('a citizen', async () => {
    await expectRefusal(submitRequest(await createRequest(), createCitizen()), 'notAllowed');
  });

  it.each([
    ['supervisor', 'gp'],
    ['bdo', 'block'],
    ['ceo', 'district'],
    ['smd', null],
  ])('the role %s', async (role, areaType) => {
    const actor = await createOfficial(context, role, fixture[areaType]);

    await expectRefusal(submitRequest(await createRequest(), actor), 'notAllowed');
  });
});

describe.each([
  ['transferred', 'vdo', 'gp', 'outsideArea'],
  ['promoted', 'bdo', 'block', 'notAllowed'],
])('from a VDO who was %s at 10:00', (_title, role, areaType, reason) => {
  let actor;

  beforeAll(async () => {
    const vdo = await createOfficial(context, 'vdo', fixture.gp);
    const areaId = (await createAreas(context))[areaType].id;
    await changeOfficial(context, vdo, { role, areaId, now: new Date('2027-01-19T10:00:00+05:30') });
    actor = { ...vdo, ...(await readUser(context, vdo.uid)) };
  });

  it('an inspection captured at 09:59 counts in the earlier GP', async () => {
    const inspection = await inspectSite({ context, vdo: actor }, site, {
      now,
      capturedAt: '2027-01-19T09:59:00+05:30',
    });

    expect(inspection).toMatchObject({ officerId: actor.uid, gpId: fixture.gp.id });
  });

  it.each([
    ['at 10:00', '2027-01-19T10:00:00+05:30'],
    ['over 60 days ago', '2026-11-01T10:00:00+05:30'],
  ])('an inspection captured %s is refused', async (_time, capturedAt) => {
    await expectRefusal(submitRequest(await createRequest({ capturedAt }), actor), reason);
  });
});

describe('installDefaultChecklist', () => {
  it('leaves an existing version 1 unchanged', async () => {
    const emptyContext = createIsolatedContext();
    await installDefaultChecklist(emptyContext, now);

    await installDefaultChecklist(emptyContext, new Date('2028-01-01'));

    const { docs } = await getCollection(emptyContext, 'checklists').get();
    expect(docs.map((snapshot) => snapshot.data())).toEqual([createDefaultChecklist(now)]);
  });
});
