import { createHmac } from 'node:crypto';

import { parseQrPayload } from '@/domain/sites/qrPayload';
import { getCollection } from '@/functions/src/core/collections';
import { readResults } from '@/functions/src/core/readResults';
import { getSiteCodes } from '@/functions/src/sites/getSiteCodes';
import { rotateSiteSecret } from '@/functions/src/sites/rotateSiteSecret';
import { saveSite } from '@/functions/src/sites/saveSite';
import { createAreas } from '@/tests/support/areas';
import { createUniqueId, sharedContext as context } from '@/tests/support/context';
import { createSite, STATE_ADMINISTRATOR } from '@/tests/support/sites';

import { expectRefusal } from '../support/expectRefusal';

let areas, site, administrator;
beforeEach(async () => {
  areas = await createAreas(context);
  site = await createSite({ context, gp: areas.gp });
  administrator = { ...STATE_ADMINISTRATOR, uid: createUniqueId(), role: 'ceo', districtId: areas.district.id };
});

function callHandler(handler, data, actor = administrator) {
  return handler(context, { actor, data, now: new Date() });
}

async function readSecret() {
  return (await getCollection(context, 'siteSecrets').doc(site.id).get()).data().qrSecret;
}

function readAuditEntries() {
  return readResults(getCollection(context, 'auditLog').where('actorId', '==', administrator.uid));
}

describe('saveSite', () => {
  it("returns the site's id with its HMAC under the stored secret", async () => {
    const signature = createHmac('sha256', await readSecret())
      .update(site.id)
      .digest('base64url');

    expect(parseQrPayload(site.qrPayload)).toEqual({ siteId: site.id, signature });
  });

  it('derives the area and defaults the radius to 100 m', () => {
    expect(site).toMatchObject({ districtId: areas.district.id, blockId: areas.block.id, radiusM: 100 });
  });

  it('keeps the code when the site is saved again', async () => {
    expect(await callHandler(saveSite, { ...site, name: 'Market', radiusM: 200 })).toEqual({
      qrPayload: site.qrPayload,
    });
  });

  it('writes an audit entry', async () => {
    await callHandler(saveSite, { ...site, radiusM: 200 });

    expect(await readAuditEntries()).toMatchObject([
      { action: 'saveSite', documentPath: `sites/${site.id}`, changes: { radiusM: 200 } },
    ]);
  });

  it('writes no audit entry for a save that changes nothing', async () => {
    await callHandler(saveSite, site);

    expect(await readAuditEntries()).toEqual([]);
  });

  it("refuses to move another district's site into the administrator's own", async () => {
    const otherSite = await createSite({ context, gp: (await createAreas(context)).gp });

    await expectRefusal(callHandler(saveSite, { ...otherSite, gpId: areas.gp.id }), 'outsideArea');
  });

  it('refuses a block as gpId', async () => {
    await expectRefusal(callHandler(saveSite, { ...site, gpId: areas.block.id }), 'unknownArea');
  });
});

describe('rotateSiteSecret', () => {
  it('replaces the code that getSiteCodes returns', async () => {
    const { qrPayload } = await callHandler(rotateSiteSecret, { siteId: site.id });

    expect(qrPayload).not.toBe(site.qrPayload);
    expect(await callHandler(getSiteCodes, { siteId: site.id })).toMatchObject({ sites: [{ qrPayload }] });
  });

  it('writes an audit entry without the secret', async () => {
    await callHandler(rotateSiteSecret, { siteId: site.id });

    const entries = await readAuditEntries();
    expect(entries).toMatchObject([{ action: 'rotateSiteSecret' }]);
    expect(JSON.stringify(entries)).not.toContain(await readSecret());
  });

  it('refuses an unknown site', async () => {
    await expectRefusal(callHandler(rotateSiteSecret, { siteId: 'missing' }), 'notFound');
  });
});

it("getSiteCodes lists a block's active sites with their GP", async () => {
  await createSite({ context, gp: areas.gp }, { isArchived: true });

  expect(await callHandler(getSiteCodes, { blockId: areas.block.id })).toEqual({
    sites: [{ id: site.id, name: site.name, gpName: { name: areas.gp.name, nameHi: null }, qrPayload: site.qrPayload }],
  });
});

describe.each([
  ['saveSite', saveSite, () => ({ ...site, id: createUniqueId() })],
  ['rotateSiteSecret', rotateSiteSecret, () => ({ siteId: site.id })],
  ['getSiteCodes of a site', getSiteCodes, () => ({ siteId: site.id })],
  ['getSiteCodes of a block', getSiteCodes, () => ({ blockId: site.blockId })],
])('access to %s', (_title, handler, createRequest) => {
  it('refuses a CEO who is not an administrator', async () => {
    await expectRefusal(callHandler(handler, createRequest(), { ...administrator, isAdmin: false }), 'notAllowed');
  });

  it("refuses another district's administrator", async () => {
    await expectRefusal(
      callHandler(handler, createRequest(), { ...administrator, districtId: 'district-other' }),
      'outsideArea',
    );
  });
});
