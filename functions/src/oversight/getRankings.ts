import { countGpDays, getAttendanceRatePct } from '@/domain/attendance/dayCounts';
import { rankGps, rankingsRequestSchema, type Rankings } from '@/domain/stats/rankings';
import { addCalendarMonths, getCalendarDate } from '@/domain/time';

import { filterByArea } from '../areas/filterByArea';
import { readAreaPostings } from '../attendance/readAreaPostings';
import { getCollection } from '../core/collections';
import { defineHandler } from '../core/handler';
import { readResults } from '../core/readResults';
import { createRefusal } from '../core/refusal';
import { readCounts } from './readCounts';
import { readPermittedPath } from './readPermittedPath';

/** Ranks the GPs of a district or block from their monthly statistics. It reads no complaint, inspection or scan. */
export const getRankings = defineHandler(
  { roles: ['bdo', 'ceo', 'smd'], schema: rankingsRequestSchema },
  async (context, { actor, data: { areaId, month }, now }): Promise<Rankings> => {
    const path = await readPermittedPath(context, actor, areaId);
    const { districtId, gpId } = path;
    if (districtId === null || gpId !== null) {
      throw createRefusal('unknownArea', `areaId "${areaId}" is not a district or block`);
    }

    const [areas, postings, holidays] = await Promise.all([
      readResults(filterByArea(getCollection(context, 'areas'), path)),
      readAreaPostings(context, path, `${month}-01`),
      readResults(
        getCollection(context, 'holidays')
          .where('date', '>=', `${month}-01`)
          .where('date', '<', `${addCalendarMonths(month, 1)}-01`),
      ),
    ]);
    const gps = areas.filter((area) => area.type === 'gp' && !area.isArchived);
    const getCounts = await readCounts(context, [districtId, ...gps.map((gp) => gp.id)], [month]);

    const activities = gps.map((gp) => {
      const counts = getCounts(gp.id, month);
      const dayCounts = countGpDays({
        month,
        today: getCalendarDate(now),
        postings: postings.filter((posting) => posting.gpId === gp.id),
        holidays,
        presentCountByDate: counts.presentCountByDate,
      });
      return { gp, counts, attendanceRate: getAttendanceRatePct(dayCounts) };
    });
    return {
      rankings: rankGps(activities, getCounts(districtId, month)),
      blocks: areas.filter((area) => area.type === 'block').map(({ id, name, nameHi }) => ({ id, name, nameHi })),
    };
  },
);
