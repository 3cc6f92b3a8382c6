import { ALL_TIME_PERIOD } from '@/domain/stats/areaStats';
import { getScorecardFigures, scorecardRequestSchema, type Scorecard } from '@/domain/stats/scorecard';
import { getCalendarMonth } from '@/domain/time';

import { getCollection } from '../core/collections';
import { defineHandler } from '../core/handler';
import { createRefusal } from '../core/refusal';
import { readCounts } from './readCounts';

/** A function and not a direct read, because rules cannot hide the staff figures that `areaStats` also holds. */
export const getScorecard = defineHandler(
  { roles: ['citizen'], schema: scorecardRequestSchema },
  async (context, { actor, data: { gpId }, now }): Promise<Scorecard> => {
    const user = (await getCollection(context, 'users').doc(actor.uid).get()).data();
    if (user?.gpId !== gpId)
      throw createRefusal('outsideArea', `uid "${actor.uid}" is not registered in gpId "${gpId}"`);

    const month = getCalendarMonth(now);
    const getCounts = await readCounts(context, [gpId], [month, ALL_TIME_PERIOD]);
    return {
      month,
      monthly: getScorecardFigures(getCounts(gpId, month)),
      allTime: getScorecardFigures(getCounts(gpId, ALL_TIME_PERIOD)),
    };
  },
);
