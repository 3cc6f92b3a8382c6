import { gpPathSchema, type Area } from '@/domain/areas/area';
import type { Counts } from '@/domain/stats/areaStats';
import type { ServerContext } from '@/functions/src/core/context';
import { updateAreaStats } from '@/functions/src/stats/updateAreaStats';

/** Adds `counts` to a GP and its ancestors without the records behind them. */
export function addCounts(context: ServerContext, gp: Area, month: string, counts: Partial<Counts>): Promise<void> {
  return context.firestore.runTransaction(async (transaction) =>
    updateAreaStats(context, transaction, { path: gpPathSchema.parse(gp), month, before: {}, after: counts }),
  );
}
