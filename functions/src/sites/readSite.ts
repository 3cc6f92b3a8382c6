import type { OfficialActor } from '@/domain/accounts/roles';
import type { Site } from '@/domain/sites/site';

import { assertWithinArea } from '../areas/assertWithinArea';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { createRefusal } from '../core/refusal';

/** Returns the site that a request names, or refuses the request when it is missing or outside the actor's area. */
export async function readSite(context: ServerContext, actor: OfficialActor, siteId: string): Promise<Site> {
  const site = (await getCollection(context, 'sites').doc(siteId).get()).data();
  if (!site) throw createRefusal('notFound', `siteId "${siteId}" does not exist`);
  assertWithinArea(actor, site);
  return site;
}
