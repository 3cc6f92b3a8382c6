import type { Transaction } from 'firebase-admin/firestore';

import type { Posting } from '@/domain/accounts/posting';
import { OFFICIAL_ROLES } from '@/domain/accounts/roles';
import { recordAttendanceOperationSchema, type Attendance, type ScanResult } from '@/domain/attendance/attendance';
import { isPostedOn } from '@/domain/attendance/calendar';
import { createScan } from '@/domain/attendance/scan';
import { queuedRequestSchema } from '@/domain/schemas';
import { parseQrPayload } from '@/domain/sites/qrPayload';
import type { Site } from '@/domain/sites/site';
import { correctCaptureTime, getCalendarDate } from '@/domain/time';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { prepareDailyUsage } from '../core/dailyLimit';
import { defineHandler } from '../core/handler';
import { runIdempotentTransaction } from '../core/idempotency';
import { readResults } from '../core/readResults';
import { createRefusal } from '../core/refusal';
import { verifyQrPayload } from '../sites/siteSecrets';
import { prepareAttendanceDay } from './attendanceDays';

/** The posting on the capture date authorises a scan, so one that was queued before a transfer or promotion counts. */
export const recordAttendance = defineHandler(
  { roles: OFFICIAL_ROLES, schema: recordAttendanceOperationSchema.shape.payload.and(queuedRequestSchema) },
  async (context, call) => {
    const { actor, data, now } = call;
    const capturedAt = correctCaptureTime(data, now);
    const date = getCalendarDate(capturedAt ?? now);
    const site = await readScannedSite(context, data.qrPayload);

    return runIdempotentTransaction<ScanResult>(context, 'recordAttendance', call, async (transaction) => {
      const posting = await readPosting(context, transaction, actor.uid, date);
      const countUsage = await prepareDailyUsage(context, transaction, call, 'scans');
      const day = await prepareAttendanceDay(context, transaction, { ...posting, date });
      const { requestId, position } = data;
      const scan = createScan({ id: requestId, posting, site, position, capturedAt, markedSiteIds: day.siteIds, now });

      countUsage();
      transaction.create(getCollection(context, 'attendance').doc(scan.id), scan);
      if (site && scan.accepted) day.writeSiteIds([...day.siteIds, site.id]);
      return { result: createScanResult(scan, site) };
    });
  },
);

async function readPosting(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  date: string,
): Promise<Posting> {
  // Every change of postings also writes the user document, so reading it first excludes a concurrent transfer.
  await transaction.get(getCollection(context, 'users').doc(userId));
  const postings = await readResults(getCollection(context, 'postings').where('userId', '==', userId));
  if (postings.length === 0) throw createRefusal('notAllowed', `uid "${userId}" has never been a supervisor`);

  const posting = postings.find((candidate) => isPostedOn(candidate, date));
  if (!posting) throw createRefusal('notPosted', `uid "${userId}" has no posting on date "${date}"`);
  return posting;
}

/** Returns null unless `qrPayload` is the current code of an active site. */
async function readScannedSite(context: ServerContext, qrPayload: string): Promise<Site | null> {
  const siteId = parseQrPayload(qrPayload)?.siteId;
  if (!siteId) return null;

  const [siteSnapshot, secretSnapshot] = await Promise.all([
    getCollection(context, 'sites').doc(siteId).get(),
    getCollection(context, 'siteSecrets').doc(siteId).get(),
  ]);
  const site = siteSnapshot.data();
  const secret = secretSnapshot.data();
  return site && !site.isArchived && secret && verifyQrPayload(qrPayload, secret) ? site : null;
}

function createScanResult(scan: Attendance, site: Site | null): ScanResult {
  const { accepted, reason, distanceM, date, scannedAt, isLate, createdAt } = scan;
  // The result is stored for replays, and Firestore refuses undefined values.
  return {
    accepted,
    date,
    scannedAt,
    isLate,
    serverTime: createdAt,
    ...(reason !== null && { reason }),
    ...(distanceM !== null && { distanceM }),
    ...(site !== null && { site: { name: site.name, radiusM: site.radiusM } }),
  };
}
