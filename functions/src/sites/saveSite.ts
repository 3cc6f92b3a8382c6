import { ADMIN_ROLES } from '@/domain/accounts/roles';
import { gpPathSchema } from '@/domain/areas/area';
import { saveSiteSchema } from '@/domain/sites/site';

import { getChangedFields } from '../admin/getChangedFields';
import { refreshReadinessOfGps } from '../admin/refreshReadiness';
import { assertWithinArea } from '../areas/assertWithinArea';
import { readGp } from '../areas/readArea';
import { writeAuditEntry } from '../core/auditLog';
import { getCollection } from '../core/collections';
import { defineHandler } from '../core/handler';
import { createQrPayload, createSiteSecret } from './siteSecrets';

/** Creates or replaces a site. An existing site keeps its secret, so its printed poster stays valid. */
export const saveSite = defineHandler(
  { roles: ADMIN_ROLES, requiresAdmin: true, schema: saveSiteSchema },
  async (context, { actor, data, now }) => {
    const path = gpPathSchema.parse(await readGp(context, data.gpId));
    assertWithinArea(actor, path);
    const siteRef = getCollection(context, 'sites').doc(data.id);
    const secretRef = getCollection(context, 'siteSecrets').doc(data.id);

    const { previousSite, qrPayload } = await context.firestore.runTransaction(async (transaction) => {
      const storedSite = (await transaction.get(siteRef)).data();
      if (storedSite) assertWithinArea(actor, storedSite);
      const secret = (await transaction.get(secretRef)).data() ?? createSiteSecret(data.id);

      transaction.set(siteRef, { ...data, ...path });
      transaction.set(secretRef, secret);
      const changes = getChangedFields(storedSite, data);
      if (Object.keys(changes).length > 0) {
        writeAuditEntry(context, transaction, {
          ...path,
          action: 'saveSite',
          actorId: actor.uid,
          documentPath: siteRef.path,
          changes,
          createdAt: now.toISOString(),
        });
      }
      return { previousSite: storedSite, qrPayload: createQrPayload(secret) };
    });
    await refreshReadinessOfGps(context, [previousSite, path]);
    return { qrPayload };
  },
);
