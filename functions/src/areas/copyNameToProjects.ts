import { areaNameSchema, type Area } from '@/domain/areas/area';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { processInPages } from '../core/paging';

/** Updates the `gpName` that each project of `area` stores. */
export function copyNameToProjects(context: ServerContext, area: Area): Promise<void> {
  return processInPages(getCollection(context, 'projects').where('gpId', '==', area.id), async ({ ref }) => {
    await ref.update({ gpName: areaNameSchema.parse(area) });
  });
}
