import type { Actor } from '@/domain/accounts/roles';
import { attendanceSchema, type Attendance, type ScanResult } from '@/domain/attendance/attendance';
import type { Holiday } from '@/domain/attendance/holiday';
import type { Position } from '@/domain/position';
import type { QueuedRequest } from '@/domain/schemas';
import { recordAttendance } from '@/functions/src/attendance/recordAttendance';
import { getCollection } from '@/functions/src/core/collections';

import { createAreas } from './areas';
import { createUniqueId, sharedContext } from './context';
import { createPosition, createQueuedFields } from './requests';
import { createSite, type TestSite } from './sites';
import type { StaffedGp } from './staffedGp';
import { createOfficial } from './users';

export type GpWithSite = StaffedGp & { site: TestSite };

interface ScanOptions extends Partial<QueuedRequest> {
  actor?: Actor;
  qrPayload?: string;
  position?: Position | null;
  now?: Date;
}

/** Returns 08:30 at +05:30 on a yyyy-MM-dd date. */
export function getMorning(date: string): Date {
  return new Date(`${date}T08:30:00+05:30`);
}

/** Creates a staffed GP with one site. Its supervisor's posting starts on the date of `postedAt`. */
export async function createGpWithSite(postedAt = new Date()): Promise<GpWithSite> {
  const context = sharedContext;
  const areas = await createAreas(context);
  const [vdo, supervisor, site] = await Promise.all([
    createOfficial(context, 'vdo', areas.gp),
    createOfficial(context, 'supervisor', areas.gp, { now: postedAt }),
    createSite({ context, gp: areas.gp }),
  ]);
  return { ...areas, context, vdo, supervisor, site };
}

/** Sends a scan, by default the supervisor's of the GP's site, from 40 m away. */
export function scanSite(
  { context, supervisor, site }: GpWithSite,
  { actor = supervisor, now = new Date(), ...overrides }: ScanOptions = {},
): Promise<ScanResult> {
  const position = createPosition({ distanceM: 40 });
  const data = { ...createQueuedFields(now), qrPayload: site.qrPayload, position, ...overrides };
  return recordAttendance(context, { actor, data, now });
}

/** Sends, on the morning of `uploadDate`, a scan that was captured on the morning of `captureDate`. */
export function uploadScanLate(
  fixture: GpWithSite,
  captureDate: string,
  uploadDate: string,
  options: ScanOptions = {},
): Promise<ScanResult> {
  return scanSite(fixture, {
    capturedAt: getMorning(captureDate).toISOString(),
    now: getMorning(uploadDate),
    ...options,
  });
}

/** Returns the supervisor's stored scans in order of arrival. */
export async function readScans({
  context,
  supervisor,
}: Pick<StaffedGp, 'context' | 'supervisor'>): Promise<Attendance[]> {
  const { docs } = await getCollection(context, 'attendance').where('userId', '==', supervisor.uid).get();
  return docs
    .map((snapshot) => attendanceSchema.parse(snapshot.data()))
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}

/** A state-wide holiday would change the day counts of other tests. */
export async function createDistrictHoliday({ context, district }: StaffedGp, date: string): Promise<Holiday> {
  const name = { en: 'District fair', hi: 'ज़िला मेला' };
  const holiday = { id: createUniqueId(), date, name, districtId: district.id, isArchived: false };
  await getCollection(context, 'holidays').doc(holiday.id).create(holiday);
  return holiday;
}
