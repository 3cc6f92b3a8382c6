import type { Holiday } from '@/domain/attendance/holiday';
import { OPEN_STATUSES, type Complaint } from '@/domain/complaints/complaint';
import { addCalendarMonths, getCalendarMonth, getStartOfDate } from '@/domain/time';
import { writeComplaint } from '@/functions/src/complaints/writeComplaint';
import { getCollection } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';
import { readResults } from '@/functions/src/core/readResults';
import { rebuildAreaStats } from '@/functions/src/stats/rebuildAreaStats';

import { generateComplaints } from './history/generateComplaints';
import { generateInspections } from './history/generateInspections';
import { createAttendanceDay, generateScans } from './history/generateScans';
import { GP_PROFILES } from './history/gpProfiles';
import { setUpGp, type HistoryGp } from './history/historyGp';
import { renderPictures, storeGpPhotos, type Picture } from './history/photos';
import { createRandom } from './history/random';
import type { ComplaintHistory } from './history/simulateComplaint';
import { createWrites, writeDocuments, type DocumentWrite } from './history/writeDocuments';
import { readSeededActor } from './seedAccounts';

interface HistoryInputs {
  pictures: Picture[];
  holidays: Holiday[];
  now: Date;
}

function createComplaintWrites({ complaint, events }: ComplaintHistory): DocumentWrite[] {
  const { id, number } = complaint;
  return [
    { path: `complaints/${id}`, data: complaint },
    { path: `complaintNumbers/${number}`, data: { id: number, complaintId: id } },
    ...createWrites(`complaints/${id}/events`, events),
  ];
}

/** Stores the records of one GP and returns its complaints. */
async function seedGpRecords(
  context: ServerContext,
  historyGp: HistoryGp,
  { pictures, holidays, now }: HistoryInputs,
): Promise<Complaint[]> {
  const { gp, supervisor } = historyGp;
  const random = createRandom(Number(gp.code));
  const { photoUrls, uploads } = await storeGpPhotos(context, gp.id, pictures);
  const histories = generateComplaints(random, historyGp, photoUrls, now);
  const scans = generateScans(random, historyGp, holidays, now);

  // Any one complaint as the parent opens a photo to the GP's officers. The supervisor reads it as its owner.
  const parent = { collection: 'complaints', id: random.pickItem(histories).complaint.id };
  const media = uploads.map((upload) => ({ ...upload, parent, ownerId: supervisor.id, createdAt: now.toISOString() }));

  await writeDocuments(context, [
    ...histories.flatMap(createComplaintWrites),
    ...createWrites('media', media),
    ...createWrites('inspections', generateInspections(random, historyGp, photoUrls, now)),
    ...createWrites('attendance', scans),
    ...createWrites('attendanceDays', scans.filter((scan) => scan.accepted).map(createAttendanceDay)),
  ]);
  return histories.map(({ complaint }) => complaint);
}

/**
 * Adds 12 months of complaints and inspections, and attendance since the start of last month. The domain functions
 * build the records in memory, because calling the handlers for each step would take minutes.
 */
export async function seedHistory(context: ServerContext, now: Date): Promise<void> {
  const actor = await readSeededActor(context, 'smd');
  const postingStart = new Date(getStartOfDate(`${addCalendarMonths(getCalendarMonth(now), -1)}-01`));
  const inputs = {
    pictures: await renderPictures(),
    holidays: await readResults(getCollection(context, 'holidays')),
    now,
  };

  const complaints: Complaint[] = [];
  for (const profile of GP_PROFILES) {
    const historyGp = await setUpGp(context, profile, { actor, now: postingStart });
    complaints.push(...(await seedGpRecords(context, historyGp, inputs)));
  }
  // writeComplaint adds what an open complaint needs besides: its summary and its supervisor's count.
  const openComplaints = complaints.filter(({ status }) => OPEN_STATUSES.includes(status));
  await context.firestore.runTransaction(async (transaction) => {
    for (const after of openComplaints) writeComplaint(context, transaction, { before: null, after });
  });
  await rebuildAreaStats(context);
}
