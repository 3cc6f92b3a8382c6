import { ADMIN_ROLES } from '@/domain/accounts/roles';
import { gpPathSchema } from '@/domain/areas/area';
import { saveSiteSchema } from '@/domain/sites/site';

import { refreshReadinessOfGps } from '../admin/refreshReadiness';
import { saveRecord } from '../admin/saveRecord';
import { readGp } from '../areas/readArea';
import { getCollection } from '../core/collections';
import { defineHandler } from '../core/handler';
import { createQrPayload, createSiteSecret } from './siteSecrets';

/** Creates or replaces a site. An existing site keeps its secret, so its printed poster stays valid. */
export const saveSite = defineHandler(
  { roles: ADMIN_ROLES, requiresAdmin: true, schema: saveSiteSchema },
  async (context, call) => {
    const site = { ...call.data, ...gpPathSchema.parse(await readGp(context, call.data.gpId)) };
    const secretRef = getCollection(context, 'siteSecrets').doc(site.id);

    const previousSite = await saveRecord(context, call, {
      action: 'saveSite',
      recordRef: getCollection(context, 'sites').doc(site.id),
      buildRecord(storedSite, transaction) {
        if (!storedSite) transaction.set(secretRef, createSiteSecret(site.id));
        return site;
      },
    });
    await refreshReadinessOfGps(context, [previousSite, site]);

    const secret = (await secretRef.get()).data();
    if (!secret) throw new Error(`siteId "${site.id}" has no document in siteSecrets`);
    return { qrPayload: createQrPayload(secret) };
  },
);
