import { z } from 'zod';

import { summarizeContractors, UNFINISHED_STATUSES } from '@/domain/contractors/projects';
import { idSchema } from '@/domain/schemas';

import { assertWithinArea } from '../areas/assertWithinArea';
import { getCollection } from '../core/collections';
import { defineHandler } from '../core/handler';
import { readResults } from '../core/readResults';

/** Counts on the server, so the totals are exact and the response does not grow with the district's projects. */
export const getContractorSummary = defineHandler(
  { roles: ['ceo', 'smd'], schema: z.object({ districtId: idSchema }) },
  async (context, { actor, data: { districtId }, now }) => {
    assertWithinArea(actor, { districtId, blockId: null, gpId: null });

    const [contractors, projects] = await Promise.all([
      readResults(getCollection(context, 'contractors').where('districtId', '==', districtId)),
      readResults(
        getCollection(context, 'projects')
          .where('districtId', '==', districtId)
          .where('isArchived', '==', false)
          .where('status', 'in', UNFINISHED_STATUSES),
      ),
    ]);
    return summarizeContractors(contractors, projects, now);
  },
);
