import { z } from 'zod';

import { ADMIN_ROLES } from '@/domain/accounts/roles';
import { gpPathSchema } from '@/domain/areas/area';
import { idSchema } from '@/domain/schemas';

import { writeAuditEntry } from '../core/auditLog';
import { getCollection } from '../core/collections';
import { defineHandler } from '../core/handler';
import { readSite } from './readSite';
import { createQrPayload, createSiteSecret } from './siteSecrets';

/** Replaces a site's secret, which invalidates every copy of its earlier code. */
export const rotateSiteSecret = defineHandler(
  { roles: ADMIN_ROLES, requiresAdmin: true, schema: z.object({ siteId: idSchema }) },
  async (context, { actor, data, now }) => {
    const site = await readSite(context, actor, data.siteId);
    const secret = createSiteSecret(site.id);

    await context.firestore.runTransaction(async (transaction) => {
      transaction.set(getCollection(context, 'siteSecrets').doc(site.id), secret);
      writeAuditEntry(context, transaction, {
        ...gpPathSchema.parse(site),
        action: 'rotateSiteSecret',
        actorId: actor.uid,
        documentPath: `sites/${site.id}`,
        changes: { name: site.name },
        createdAt: now.toISOString(),
      });
    });
    return { qrPayload: createQrPayload(secret) };
  },
);
