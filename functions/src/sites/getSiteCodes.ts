import { z } from 'zod';

import { ADMIN_ROLES, type OfficialActor } from '@/domain/accounts/roles';
import { areaNameSchema } from '@/domain/areas/area';
import { idSchema } from '@/domain/schemas';
import type { Site, SiteCodes } from '@/domain/sites/site';

import { assertWithinArea } from '../areas/assertWithinArea';
import { readArea } from '../areas/readArea';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { defineHandler } from '../core/handler';
import { readDocuments } from '../core/readDocuments';
import { readResults } from '../core/readResults';
import { readSite } from './readSite';
import { createQrPayload } from './siteSecrets';

const requestSchema = z.union([z.object({ siteId: idSchema }), z.object({ blockId: idSchema })]);

/** Returns the current code of one site, or of a block's active sites in order of GP and name, for printing. */
export const getSiteCodes = defineHandler(
  { roles: ADMIN_ROLES, requiresAdmin: true, schema: requestSchema },
  async (context, { actor, data }): Promise<SiteCodes> => {
    const sites =
      'siteId' in data
        ? [await readSite(context, actor, data.siteId)]
        : await readBlockSites(context, actor, data.blockId);
    const siteIds = sites.map((site) => site.id);
    const gpIds = sites.map((site) => site.gpId);
    const [secrets, gps] = await Promise.all([
      readDocuments(getCollection(context, 'siteSecrets'), siteIds),
      readDocuments(getCollection(context, 'areas'), gpIds),
    ]);

    const codes = sites.map(({ id, name, gpId }) => {
      const secret = secrets.get(id);
      if (!secret) throw new Error(`siteId "${id}" has no document in siteSecrets`);
      return { id, name, gpName: areaNameSchema.parse(gps.get(gpId)), qrPayload: createQrPayload(secret) };
    });
    return {
      sites: codes.sort(
        (first, second) => first.gpName.name.localeCompare(second.gpName.name) || first.name.localeCompare(second.name),
      ),
    };
  },
);

async function readBlockSites(context: ServerContext, actor: OfficialActor, blockId: string): Promise<Site[]> {
  assertWithinArea(actor, await readArea(context, 'block', blockId));
  const query = getCollection(context, 'sites').where('blockId', '==', blockId).where('isArchived', '==', false);
  return readResults(query);
}
