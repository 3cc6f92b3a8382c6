import type { Transaction } from 'firebase-admin/firestore';

import { gpPathSchema } from '@/domain/areas/area';
import { createAttendanceDayId, type AttendanceDay } from '@/domain/attendance/attendance';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { updatePresentCounts } from '../stats/updatePresentCounts';

interface PreparedDay {
  siteIds: string[];
  /** Stores the day's sites, and updates the statistics when that makes the day present or absent. */
  writeSiteIds(siteIds: string[]): void;
}

/** Reads a supervisor's accepted sites on one date. A present day stays with the GP of its first accepted scan. */
export async function prepareAttendanceDay(
  context: ServerContext,
  transaction: Transaction,
  { userId, date, ...scanPath }: Omit<AttendanceDay, 'id' | 'siteIds'>,
): Promise<PreparedDay> {
  const dayRef = getCollection(context, 'attendanceDays').doc(createAttendanceDayId(userId, date));
  const storedDay = (await transaction.get(dayRef)).data();
  const wasPresent = storedDay !== undefined && storedDay.siteIds.length > 0;
  const path = gpPathSchema.parse(wasPresent ? storedDay : scanPath);

  return {
    siteIds: storedDay?.siteIds ?? [],
    writeSiteIds(siteIds) {
      transaction.set(dayRef, { id: dayRef.id, userId, date, ...path, siteIds });
      const isPresent = siteIds.length > 0;
      if (isPresent !== wasPresent) {
        updatePresentCounts(context, transaction, { path, dates: [date], difference: isPresent ? 1 : -1 });
      }
    },
  };
}
