import { getAuditLog } from '@/functions/src/admin/getAuditLog';
import { writeAuditEntry } from '@/functions/src/core/auditLog';
import { saveSite } from '@/functions/src/sites/saveSite';
import { createDistrictAdministrator } from '@/tests/support/administrators';
import { createAreas } from '@/tests/support/areas';
import { sharedContext as context } from '@/tests/support/context';
import { createSite } from '@/tests/support/sites';
import { createOfficial } from '@/tests/support/users';

import { expectRefusal } from '../support/expectRefusal';

let areas;

beforeEach(async () => {
  areas = await createAreas(context);
});

function readPage(data = {}) {
  return getAuditLog(context, { actor: createDistrictAdministrator(areas.district), data, now: new Date() });
}

it("names the record and a state administrator in a district's newest entry", async () => {
  const actor = await createOfficial(context, 'smd', null, { name: 'Devendra Salvi', isAdmin: true });
  const site = await createSite({ context, gp: areas.gp });
  await saveSite(context, { actor, data: { ...site, radiusM: 150 }, now: new Date() });

  const { items } = await readPage();

  expect(items[0]).toMatchObject({
    actorName: 'Devendra Salvi',
    recordName: { en: site.name },
    operation: 'edited',
    values: { radiusM: 150 },
  });
});

it("leaves out another district's entries", async () => {
  await createSite({ context, gp: (await createAreas(context)).gp });

  expect(await readPage()).toEqual({ items: [], nextCursor: null });
});

it('refuses the districtId of another district', async () => {
  await expectRefusal(readPage({ districtId: 'district-0' }), 'outsideArea');
});

it('pages through entries of one instant without losing or repeating any', async () => {
  const entryCount = 25;
  const entry = {
    districtId: areas.district.id,
    blockId: null,
    gpId: null,
    action: 'importRecords',
    actorId: null,
    documentPath: 'sites',
    changes: {},
    createdAt: new Date().toISOString(),
  };
  await context.firestore.runTransaction(async (transaction) => {
    for (let index = 0; index < entryCount; index += 1) writeAuditEntry(context, transaction, entry);
  });

  const firstPage = await readPage();
  const secondPage = await readPage({ after: firstPage.nextCursor });

  const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([entryCount, entryCount]);
});
