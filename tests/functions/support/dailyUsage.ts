import { getCalendarDate } from '@/domain/time';
import { getCollection } from '@/functions/src/core/collections';

/** Stores a count directly, so that a test of a limit need not send that many requests. */
export async function setDailyUsage(context, actor, limitName, { requestCount, now }) {
  const id = `${actor.uid}_${limitName}`;
  await getCollection(context, 'dailyUsage')
    .doc(id)
    .set({ id, date: getCalendarDate(now), requestCount });
}
