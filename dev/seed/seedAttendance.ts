import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns/addHours';

import type { Posting } from '@/domain/accounts/posting';
import { attendanceDaySchema, createAttendanceDayId, type Attendance } from '@/domain/attendance/attendance';
import { isWorkingDate } from '@/domain/attendance/calendar';
import { createScan } from '@/domain/attendance/scan';
import type { Site } from '@/domain/sites/site';
import { addCalendarDays, countCalendarDays, getCalendarDate, getStartOfDate } from '@/domain/time';
import { getCollection } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';
import { readResults } from '@/functions/src/core/readResults';
import { updatePresentCount } from '@/functions/src/stats/updatePresentCount';

import { TEST_LOGINS } from '../testLogins';
import { pickPositionNear } from './history/planComplaint';
import { createRandom, type Random } from './history/random';
import { createWrites, writeDocuments } from './history/writeDocuments';
import { MOHI_GP_ID } from './sampleAreas';
import { createSampleHolidays } from './sampleHolidays';

/** One scan, at about `hour` o'clock, at the day's first (0) or second (1) site. */
interface ScanPlan {
  hour: number;
  siteOffset: number;
  maxDistanceM?: number;
  uploadDelayHours?: number;
}

const MORNING: ScanPlan = { hour: 8, siteOffset: 0 };
const NOON: ScanPlan = { hour: 11.5, siteOffset: 1 };

/** Repeats backwards from the latest working day before today, which is left unmarked for trying the scanner. */
const DAY_PLANS: ScanPlan[][] = [
  [{ hour: 7.5, siteOffset: 0, maxDistanceM: 900 }, MORNING, NOON],
  [{ ...MORNING, uploadDelayHours: 23 }],
  [],
  ...Array.from({ length: 12 }, (_, index) => (index % 3 === 0 ? [MORNING, NOON] : [MORNING])),
];
/** Starts the second supervisor at another point of `DAY_PLANS`. */
const SUPERVISOR_PLAN_OFFSET = 7;
const RANDOM_SEED = 17_000;

function createDayScans(
  random: Random,
  posting: Posting,
  sites: Site[],
  date: string,
  planIndex: number,
): Attendance[] {
  const scans: Attendance[] = [];
  for (const { hour, siteOffset, maxDistanceM = 60, uploadDelayHours = 0 } of DAY_PLANS[planIndex % DAY_PLANS.length] ??
    []) {
    const site = sites[(planIndex + siteOffset) % sites.length] ?? null;
    const position = site && pickPositionNear(random, site, maxDistanceM);
    const capturedAt = addHours(getStartOfDate(date), hour + random.getNumber(0, 0.5));
    const now = addHours(capturedAt, uploadDelayHours);
    scans.push(
      createScan({
        id: randomUUID(),
        posting,
        site,
        position,
        capturedAt,
        markedSiteIds: listMarkedSiteIds(scans),
        now,
      }),
    );
  }
  return scans;
}

function listMarkedSiteIds(scans: Attendance[]): string[] {
  return scans.filter((scan) => scan.accepted).flatMap((scan) => scan.siteId ?? []);
}

/** Writes in batches, because a handler call for each scan would take many seconds. */
async function storeScans(context: ServerContext, posting: Posting, scans: Attendance[]): Promise<void> {
  const dates = [...new Set(scans.filter((scan) => scan.accepted).map((scan) => scan.date))];
  const days = dates.map((date) => {
    const siteIds = listMarkedSiteIds(scans.filter((scan) => scan.date === date));
    return attendanceDaySchema.parse({ ...posting, id: createAttendanceDayId(posting.userId, date), date, siteIds });
  });

  await writeDocuments(context, [...createWrites('attendance', scans), ...createWrites('attendanceDays', days)]);
  await context.firestore.runTransaction(async (transaction) => {
    for (const date of dates) updatePresentCount(context, transaction, { path: posting, date, difference: 1 });
  });
}

/** Adds the holidays, and the scans of Mohi's supervisors since the start of their postings. */
export async function seedAttendance(context: ServerContext, now: Date): Promise<void> {
  const today = getCalendarDate(now);
  const holidays = createSampleHolidays(today);
  const postings = await readResults(getCollection(context, 'postings').where('gpId', '==', MOHI_GP_ID));
  const sites = await readResults(getCollection(context, 'sites').where('gpId', '==', MOHI_GP_ID));
  await writeDocuments(context, createWrites('holidays', holidays));

  for (const posting of postings) {
    const planOffset = posting.userName === TEST_LOGINS.supervisor.name ? 0 : SUPERVISOR_PLAN_OFFSET;
    const random = createRandom(RANDOM_SEED + planOffset);
    const scans = Array.from({ length: countCalendarDays(posting.startDate, today) }, (_, index) =>
      addCalendarDays(today, -1 - index),
    )
      .filter((date) => isWorkingDate(holidays, posting.districtId, date))
      .flatMap((date, index) => createDayScans(random, posting, sites, date, planOffset + index));
    await storeScans(context, posting, scans);
  }
}
