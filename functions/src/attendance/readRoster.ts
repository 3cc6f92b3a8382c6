import type { Area } from '@/domain/areas/area';
import { isPostedOn, isWorkingDate } from '@/domain/attendance/calendar';
import type { AttendanceReport, AttendanceReportRequest } from '@/domain/attendance/report';
import { createRoster, type RosterEntry } from '@/domain/attendance/roster';

import { filterByArea } from '../areas/filterByArea';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { readResults } from '../core/readResults';
import { readAreaPostings } from './readAreaPostings';

/** Reads only the postings, scans and holidays of `date`, so the cost does not grow with history. */
export async function readRoster(
  context: ServerContext,
  area: Area,
  { districtId, date, today }: AttendanceReportRequest & { today: string },
): Promise<{ roster: RosterEntry[]; unmarkedStatus: AttendanceReport['unmarkedStatus'] }> {
  const [areaPostings, scans, holidays] = await Promise.all([
    readAreaPostings(context, area, date),
    readResults(filterByArea(getCollection(context, 'attendance'), area).where('date', '==', date)),
    readResults(getCollection(context, 'holidays').where('date', '==', date)),
  ]);
  const postings = areaPostings.filter((posting) => isPostedOn(posting, date));

  const workingStatus = date < today ? 'absent' : 'notMarked';
  const unmarkedStatus = isWorkingDate(holidays, districtId, date) ? workingStatus : 'dayOff';
  return { roster: createRoster(postings, scans, unmarkedStatus), unmarkedStatus };
}
