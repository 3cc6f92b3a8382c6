import type { Area } from '@/domain/areas/area';
import { ALL_TIME_PERIOD, sumCounts } from '@/domain/stats/areaStats';
import {
  createChildAreaRow,
  dashboardRequestSchema,
  getTotals,
  getTrend,
  type AreaCounts,
  type Dashboard,
} from '@/domain/stats/dashboard';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { defineHandler } from '../core/handler';
import { readCounts } from './readCounts';
import { readPermittedPath } from './readPermittedPath';

type Summary = Omit<Dashboard, 'area'>;

/** Costs 3 reads per child area and at most 3 more, whatever the number of complaints. */
export const getDashboard = defineHandler(
  { roles: ['vdo', 'bdo', 'ceo', 'smd'], schema: dashboardRequestSchema },
  async (context, { actor, data: { areaId = null, month } }): Promise<Dashboard> => {
    const area = await readPermittedPath(context, actor, areaId);
    const summary =
      area.gpId === null
        ? await summarizeChildAreas(context, areaId, month)
        : await summarizeGp(context, area.gpId, month);
    return { area, ...summary };
  },
);

async function summarizeGp(context: ServerContext, gpId: string, month: string): Promise<Summary> {
  const getCounts = await readCounts(context, [gpId], [month, ALL_TIME_PERIOD]);
  const allTime = getCounts(gpId, ALL_TIME_PERIOD);
  const totals = getTotals({ monthly: getCounts(gpId, month), allTime });
  return { totals, childAreas: [], trend: getTrend([allTime], month) };
}

async function summarizeChildAreas(context: ServerContext, parentId: string | null, month: string): Promise<Summary> {
  const { docs } = await getCollection(context, 'areas').where('parentId', '==', parentId).get();
  const areaIds = docs.map(({ id }) => id);
  const getCounts = await readCounts(context, areaIds, [month, ALL_TIME_PERIOD]);
  const children = docs.map((snapshot) => ({
    area: snapshot.data(),
    monthly: getCounts(snapshot.id, month),
    allTime: getCounts(snapshot.id, ALL_TIME_PERIOD),
  }));
  const allTimeStats = children.map((child) => child.allTime);

  return {
    totals: getTotals({
      monthly: sumCounts(children.map((child) => child.monthly)),
      allTime: sumCounts(allTimeStats),
    }),
    childAreas: children.filter(isListed).map(({ area, ...counts }) => createChildAreaRow(area, counts)),
    trend: getTrend(allTimeStats, month),
  };
}

/** An archived area keeps its row while it has a count in it, so that the rows add up to the totals. */
function isListed({ area, monthly, allTime }: AreaCounts & { area: Area }): boolean {
  return !area.isArchived || monthly.receivedCount > 0 || allTime.openCount > 0;
}
