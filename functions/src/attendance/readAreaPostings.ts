import type { Posting } from '@/domain/accounts/posting';
import type { AreaPath } from '@/domain/areas/area';

import { filterByArea } from '../areas/filterByArea';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { readResults } from '../core/readResults';

/** Returns the postings of a district or block that had not ended before `fromDate`, the ended ones first. */
export async function readAreaPostings(context: ServerContext, area: AreaPath, fromDate: string): Promise<Posting[]> {
  const areaPostings = filterByArea(getCollection(context, 'postings'), area);
  const [endedPostings, openPostings] = await Promise.all([
    readResults(areaPostings.where('endDate', '>=', fromDate)),
    readResults(areaPostings.where('endDate', '==', null)),
  ]);
  return [...endedPostings, ...openPostings];
}
