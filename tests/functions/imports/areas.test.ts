import { areaSchema } from '@/domain/areas/area';
import { getCollection } from '@/functions/src/core/collections';
import { runImport } from '@/functions/src/imports/runImport';
import { createIsolatedContext } from '@/tests/support/context';
import { createContractor, createProject } from '@/tests/support/contractors';

import { createAreaCsv, EMRI_ROW, MOHI_ROW } from './areaCsv';

let context;

beforeEach(() => {
  context = createIsolatedContext();
});

function importRows(rows, { isDryRun = false } = {}) {
  return runImport(context, { kind: 'areas', bytes: createAreaCsv(rows), isDryRun });
}

function getAreaRef(id) {
  return getCollection(context, 'areas').doc(id);
}

async function readArea(id) {
  return areaSchema.parse((await getAreaRef(id).get()).data());
}

async function readAreaIds() {
  return (await getCollection(context, 'areas').get()).docs.map((snapshot) => snapshot.id);
}

describe('a first area import', () => {
  it('stores a GP with its ancestry and geohash', async () => {
    await importRows([MOHI_ROW]);

    expect(await readArea('gp-3')).toEqual({
      id: 'gp-3',
      type: 'gp',
      code: '3',
      name: 'Mohi',
      nameHi: 'मोही',
      parentId: 'block-2',
      districtId: 'district-1',
      blockId: 'block-2',
      gpId: 'gp-3',
      centroidLat: 25,
      centroidLng: 74,
      geohash: expect.stringMatching(/^tsk\w{7}$/),
      isArchived: false,
    });
  });

  it.each(['block-2', 'district-1'])('centres %s on those of its GPs that have coordinates', async (id) => {
    await importRows([MOHI_ROW, EMRI_ROW, { ...MOHI_ROW, gp_code: 5, latitude: '', longitude: '' }]);

    expect(await readArea(id)).toMatchObject({ centroidLat: 25.1, centroidLng: 74.2, geohash: null });
  });

  it('writes nothing when one row has a problem', async () => {
    await importRows([MOHI_ROW, { ...EMRI_ROW, gp_name_hi: '????' }]);

    expect(await readAreaIds()).toEqual([]);
  });

  it('lists the first 100 problems and counts them all', async () => {
    const report = await importRows(Array(60).fill({ ...MOHI_ROW, gp_code: '', gp_name: '' }));

    expect(report).toMatchObject({ problemCount: 120, refusedRowCount: 60, isApplied: false });
    expect(report.problems).toHaveLength(100);
  });

  it('writes nothing in a dry run', async () => {
    await importRows([MOHI_ROW], { isDryRun: true });

    expect(await readAreaIds()).toEqual([]);
  });
});

describe('a later area import', () => {
  beforeEach(() => importRows([MOHI_ROW]));

  it('creates no duplicates', async () => {
    await importRows([MOHI_ROW]);

    expect(await readAreaIds()).toEqual(['block-2', 'district-1', 'gp-3']);
  });

  it('sends no write for an unchanged file', async () => {
    const createBatch = jest.spyOn(context.firestore, 'batch');

    await importRows([MOHI_ROW]);

    expect(createBatch).not.toHaveBeenCalled();
  });

  it('previews what would be created and changed', async () => {
    const { totals } = await importRows([{ ...MOHI_ROW, gp_name: 'Mohee' }, EMRI_ROW], { isDryRun: true });

    expect(totals).toContainEqual({ recordType: 'gp', createdCount: 1, changedCount: 1, unchangedCount: 0 });
  });

  it('stores a corrected name', async () => {
    await importRows([{ ...MOHI_ROW, gp_name: 'Mohee' }]);

    expect(await readArea('gp-3')).toMatchObject({ name: 'Mohee' });
  });

  it("copies a corrected name to the GP's projects", async () => {
    const contractor = await createContractor(context, { id: 'district-1' });
    const { id } = await createProject(context, contractor, await readArea('gp-3'));

    await importRows([{ ...MOHI_ROW, gp_name: 'Mohee' }]);

    const project = (await getCollection(context, 'projects').doc(id).get()).data();
    expect(project.gpName).toEqual({ name: 'Mohee', nameHi: 'मोही' });
  });

  it('keeps a stored value whose cell is empty', async () => {
    const storedGp = await readArea('gp-3');

    await importRows([{ ...MOHI_ROW, gp_name_hi: '', latitude: '', longitude: '' }]);

    expect(await readArea('gp-3')).toEqual(storedGp);
  });

  it("counts a stored GP that the file leaves out in its block's centroid", async () => {
    await importRows([EMRI_ROW]);

    expect(await readArea('block-2')).toMatchObject({ centroidLat: 25.1, centroidLng: 74.2 });
  });

  it('leaves an archived GP archived and without a geohash', async () => {
    await getAreaRef('gp-3').update({ isArchived: true, geohash: null });

    await importRows([MOHI_ROW]);

    expect(await readArea('gp-3')).toMatchObject({ isArchived: true, geohash: null });
  });

  it('refuses to move a GP to another block', async () => {
    const { problems } = await importRows([{ ...MOHI_ROW, block_code: 9 }]);

    expect(problems).toEqual([{ row: 2, column: 'block_code', cause: 'parentChanged', value: '9', expected: '2' }]);
  });
});
