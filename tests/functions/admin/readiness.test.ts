import { createAccount } from '@/functions/src/accounts/createAccount';
import { updateAccount } from '@/functions/src/accounts/updateAccount';
import { refreshReadiness, refreshStateReadiness } from '@/functions/src/admin/refreshReadiness';
import { getCollection } from '@/functions/src/core/collections';
import { runImport } from '@/functions/src/imports/runImport';
import { createArea, createAreas } from '@/tests/support/areas';
import { createIsolatedContext, createUniqueId, sharedContext } from '@/tests/support/context';
import { createSite, STATE_ADMINISTRATOR } from '@/tests/support/sites';
import { createStaffedGp } from '@/tests/support/staffedGp';

import { runBeforeNextTransaction } from '../support/runBeforeNextTransaction';

async function readGpCounts(area, context = sharedContext) {
  return (await getCollection(context, 'readiness').doc(area.id).get()).get('gpCounts');
}

describe('after a single change', () => {
  const context = sharedContext;
  const callHandler = (handler, data) => handler(context, { actor: STATE_ADMINISTRATOR, data, now: new Date() });

  let fixture;
  let site;

  beforeEach(async () => {
    fixture = await createStaffedGp();
    site = await createSite(fixture);
  });

  it('counts a GP once however many sites it has', async () => {
    await createSite(fixture);

    expect(await readGpCounts(fixture.district)).toEqual({ total: 1, ready: 1, vdo: 1, supervisor: 1, site: 1 });
  });

  it("adds a new account's block to the district's other blocks", async () => {
    const gp = await createArea(context, 'gp', await createArea(context, 'block', fixture.district));
    const officialId = `vdo.${createUniqueId()}`;

    await callHandler(createAccount, { officialId, name: 'Sunita', role: 'vdo', areaId: gp.id, isAdmin: false });

    expect(await readGpCounts(fixture.district)).toEqual({ total: 2, ready: 1, vdo: 2, supervisor: 1, site: 1 });
  });

  it('stops counting a deactivated supervisor', async () => {
    await callHandler(updateAccount, { uid: fixture.supervisor.uid, isActive: false });

    expect(await readGpCounts(fixture.district)).toMatchObject({ ready: 0, supervisor: 0 });
  });

  it('moves a transferred VDO between districts', async () => {
    const target = await createAreas(context);

    await callHandler(updateAccount, { uid: fixture.vdo.uid, areaId: target.gp.id });

    const gpCounts = [await readGpCounts(fixture.district), await readGpCounts(target.district)];
    expect(gpCounts).toMatchObject([{ vdo: 0 }, { vdo: 1 }]);
  });

  it('stops counting an archived site', async () => {
    await createSite(fixture, { id: site.id, isArchived: true });

    expect(await readGpCounts(fixture.district)).toMatchObject({ ready: 0, site: 0 });
  });

  it('stops counting a site that moved to another district', async () => {
    await createSite(fixture, { id: site.id, gpId: (await createAreas(context)).gp.id });

    expect(await readGpCounts(fixture.district)).toMatchObject({ ready: 0, site: 0 });
  });

  it('keeps the later count when an earlier one commits after it', async () => {
    runBeforeNextTransaction(context, () => createSite(fixture, { id: site.id, isArchived: true }));

    await refreshReadiness(context, fixture.block);

    expect(await readGpCounts(fixture.district)).toMatchObject({ site: 0 });
  });
});

describe('for the whole state', () => {
  const AREA_LINES = [
    'district_code,district_name,district_name_hi,block_code,block_name,block_name_hi,gp_code,gp_name,gp_name_hi,latitude,longitude',
    '1,Rajsamand,,1,Rajsamand,,1,Mohi,,,',
    '1,Rajsamand,,2,Railmagra,,2,Gilund,,,',
  ];
  const district = { id: 'district-1' };

  let context;

  function importLines(kind, lines) {
    return runImport(context, { kind, bytes: Buffer.from(lines.join('\n')), isDryRun: false });
  }

  beforeEach(async () => {
    context = createIsolatedContext();
    await importLines('areas', AREA_LINES);
  });

  it('counts imported GPs', async () => {
    expect(await readGpCounts(district, context)).toMatchObject({ total: 2, ready: 0 });
  });

  it('counts imported accounts', async () => {
    await importLines('accounts', ['official_id,name,role,gp_code', 'vdo.mohi,Sunita,vdo,1']);

    expect(await readGpCounts(district, context)).toMatchObject({ vdo: 1 });
  });

  it('counts imported sites', async () => {
    await importLines('sites', ['gp_code,name,latitude,longitude', '2,Market,25,74']);

    expect(await readGpCounts(district, context)).toMatchObject({ site: 1 });
  });

  it('repairs a change that had no refresh', async () => {
    await getCollection(context, 'areas').doc('gp-2').update({ isArchived: true });

    await refreshStateReadiness(context);

    expect(await readGpCounts(district, context)).toMatchObject({ total: 1 });
  });
});
