import { geohashForLocation } from 'geofire-common';

import { saveArea } from '@/functions/src/admin/saveArea';
import { createArea, createAreas } from '@/tests/support/areas';
import { createIsolatedContext } from '@/tests/support/context';
import { createContractor, createProject } from '@/tests/support/contractors';
import { createSite, STATE_ADMINISTRATOR } from '@/tests/support/sites';

import { expectRefusal } from '../support/expectRefusal';

const context = createIsolatedContext();

let areas;
let gp;
let lastCode = 0;

async function readRecord(documentPath: string) {
  return (await context.firestore.doc(documentPath).get()).data();
}

async function callSaveArea(data) {
  await saveArea(context, { actor: STATE_ADMINISTRATOR, data: { isNew: false, ...data }, now: new Date() });
  return readRecord(`areas/${data.type}-${data.code}`);
}

function addArea(type, parent) {
  lastCode += 1;
  const fields = { name: 'Mohi', nameHi: '', centroidLat: 25, centroidLng: 74, isArchived: false };
  return callSaveArea({ ...fields, isNew: true, type, code: String(lastCode), parentId: parent?.id ?? null });
}

beforeEach(async () => {
  areas = await createAreas(context);
  gp = await addArea('gp', areas.block);
});

it('derives the ancestry and geohash of a GP', () => {
  expect(gp).toMatchObject({
    districtId: areas.district.id,
    blockId: areas.block.id,
    gpId: gp.id,
    geohash: geohashForLocation([25, 74]),
  });
});

it('derives the ancestry of a block in a new district', async () => {
  const district = await addArea('district', null);

  const block = await addArea('block', district);

  expect(block).toMatchObject({ districtId: district.id, blockId: block.id, gpId: null, geohash: null });
});

it('refuses a new area whose code exists', async () => {
  await expectRefusal(callSaveArea({ ...gp, isNew: true, name: 'Emri' }), 'alreadyExists');
});

it('refuses a parent of the wrong type', async () => {
  await expectRefusal(addArea('gp', areas.district), 'unknownArea');
});

it('refuses a change of parent', async () => {
  const otherBlock = await createArea(context, 'block', areas.district);

  await expectRefusal(callSaveArea({ ...gp, parentId: otherBlock.id }), 'invalidRequest');
});

it('removes an archived GP from the nearest-GP search', async () => {
  expect(await callSaveArea({ ...gp, isArchived: true })).toMatchObject({ isArchived: true, geohash: null });
});

it('refuses to archive a GP with an active site', async () => {
  await createSite({ context, gp });

  await expectRefusal(callSaveArea({ ...gp, isArchived: true }), 'recordInUse');
});

it('refuses to archive a block with an active GP', async () => {
  const block = await addArea('block', areas.district);
  await addArea('gp', block);

  await expectRefusal(callSaveArea({ ...block, isArchived: true }), 'recordInUse');
});

it("copies a GP's new name to its projects", async () => {
  const project = await createProject(context, await createContractor(context, areas.district), gp);

  await callSaveArea({ ...gp, nameHi: 'मोही' });

  expect(await readRecord(`projects/${project.id}`)).toMatchObject({ gpName: { name: 'Mohi', nameHi: 'मोही' } });
});

it("adds a new GP to its district's readiness", async () => {
  expect(await readRecord(`readiness/${areas.district.id}`)).toMatchObject({ gpCounts: { total: 2 } });
});
