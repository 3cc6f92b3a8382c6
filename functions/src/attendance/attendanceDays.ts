import type { Transaction } from 'firebase-admin/firestore';

import { createAttendanceDayId, type AttendanceDay } from '@/domain/attendance/attendance';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { updatePresentCount } from '../stats/updatePresentCount';

interface PreparedDay {
  siteIds: string[];
  /** Stores the day's sites, and updates the statistics when that makes the day present or absent. */
  writeSiteIds(siteIds: string[]): void;
}

/** Reads the sites at which a supervisor is marked on one date. */
export async function prepareAttendanceDay(
  context: ServerContext,
  transaction: Transaction,
  { userId, date, districtId, blockId, gpId }: Omit<AttendanceDay, 'id' | 'siteIds'>,
): Promise<PreparedDay> {
  const dayRef = getCollection(context, 'attendanceDays').doc(createAttendanceDayId(userId, date));
  const storedSiteIds = (await transaction.get(dayRef)).data()?.siteIds ?? [];
  const wasPresent = storedSiteIds.length > 0;
  const path = { districtId, blockId, gpId };

  return {
    siteIds: storedSiteIds,
    writeSiteIds(siteIds) {
      transaction.set(dayRef, { id: dayRef.id, userId, date, ...path, siteIds });
      const isPresent = siteIds.length > 0;
      if (isPresent !== wasPresent) {
        updatePresentCount(context, transaction, { path, date, difference: isPresent ? 1 : -1 });
      }
    },
  };
}
