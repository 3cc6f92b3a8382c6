import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns/addHours';

import type { Posting } from '@/domain/accounts/posting';
import {
  attendanceDaySchema,
  createAttendanceDayId,
  type Attendance,
  type AttendanceDay,
} from '@/domain/attendance/attendance';
import { isWorkingDate } from '@/domain/attendance/calendar';
import type { Holiday } from '@/domain/attendance/holiday';
import { createScan } from '@/domain/attendance/scan';
import type { Site } from '@/domain/sites/site';
import { addCalendarDays, countCalendarDays, getStartOfDate } from '@/domain/time';

import type { HistoryGp } from './historyGp';
import { pickPositionNear } from './planComplaint';
import type { Random } from './random';

const DISTANT_SCAN_PROBABILITY = 0.05;
const DISTANT_SCAN_RADIUS_M = 800;
const LATE_UPLOAD_PROBABILITY = 0.06;

function generateScan(random: Random, posting: Posting, site: Site, date: string): Attendance {
  const radiusM = random.getBoolean(DISTANT_SCAN_PROBABILITY) ? DISTANT_SCAN_RADIUS_M : site.radiusM / 2;
  const position = pickPositionNear(random, site, radiusM);
  const capturedAt = addHours(getStartOfDate(date), random.getNumber(7, 10));
  const uploadedAt = addHours(capturedAt, random.getBoolean(LATE_UPLOAD_PROBABILITY) ? 24 : 0);
  return createScan({ id: randomUUID(), posting, site, position, capturedAt, markedSiteIds: [], now: uploadedAt });
}

/** Returns at most one morning scan for each working day of the GP's postings. */
export function generateScans(
  random: Random,
  { postings, sites, quality }: HistoryGp,
  holidays: Holiday[],
  now: Date,
): Attendance[] {
  const presenceProbability = 0.4 + 0.6 * quality;

  return postings.flatMap((posting) => {
    const dayCount = countCalendarDays(posting.startDate, now) + 1;
    return Array.from({ length: dayCount }, (_, index) => addCalendarDays(posting.startDate, index))
      .filter((date) => isWorkingDate(holidays, posting.districtId, date) && random.getBoolean(presenceProbability))
      .map((date) => generateScan(random, posting, random.pickItem(sites), date))
      .filter((scan) => scan.createdAt <= now.toISOString());
  });
}

/** Returns the day of a supervisor whose only accepted scan is `scan`. */
export function createAttendanceDay(scan: Attendance): AttendanceDay {
  return attendanceDaySchema.parse({
    ...scan,
    id: createAttendanceDayId(scan.userId, scan.date),
    siteIds: [scan.siteId],
  });
}
