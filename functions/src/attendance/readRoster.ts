import type { Area } from '@/domain/areas/area';
import { isPostedOn, isWorkingDate } from '@/domain/attendance/calendar';
import type { AttendanceReport, AttendanceReportRequest } from '@/domain/attendance/report';
import { createRoster, type RosterEntry } from '@/domain/attendance/roster';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

/** Reads only the postings, scans and holidays of `date`, so the cost does not grow with history. */
export async function readRoster(
  context: ServerContext,
  area: Area,
  { districtId, date, today }: AttendanceReportRequest & { today: string },
): Promise<{ roster: RosterEntry[]; unmarkedStatus: AttendanceReport['unmarkedStatus'] }> {
  const areaField = `${area.type}Id`;
  const areaPostings = getCollection(context, 'postings').where(areaField, '==', area.id);
  const [openPostings, endedPostings, scanResults, holidayResults] = await Promise.all([
    areaPostings.where('endDate', '==', null).get(),
    areaPostings.where('endDate', '>=', date).get(),
    getCollection(context, 'attendance').where(areaField, '==', area.id).where('date', '==', date).get(),
    getCollection(context, 'holidays').where('date', '==', date).get(),
  ]);
  const postings = [...endedPostings.docs, ...openPostings.docs]
    .map((snapshot) => snapshot.data())
    .filter((posting) => isPostedOn(posting, date));
  const scans = scanResults.docs.map((snapshot) => snapshot.data());
  const holidays = holidayResults.docs.map((snapshot) => snapshot.data());

  const workingStatus = date < today ? 'absent' : 'notMarked';
  const unmarkedStatus = isWorkingDate(holidays, districtId, date) ? workingStatus : 'dayOff';
  return { roster: createRoster(postings, scans, unmarkedStatus), unmarkedStatus };
}
