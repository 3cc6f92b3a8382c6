import type { ServerContext } from '@/functions/src/core/context';
import { readResults } from '@/functions/src/core/readResults';

// A second statement of the counting rules. It imports nothing from domain/, so a fault there cannot cancel out.

const DAY_MS = 86_400_000;
const monthFormat = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Kolkata', year: 'numeric', month: '2-digit' });

/** Derives the counts from the events alone, apart from the type, rating, flag and level, which no event records. */
function countComplaint({ type, rating, isFlagged, escalationLevel }, events) {
  const status = events.at(-1).toStatus;
  const isResolved = status === 'resolved' || status === 'closed';
  const isOpen = !isResolved && status !== 'rejected' && status !== 'withdrawn';
  const decision = events.findLast(({ toStatus }) => toStatus === 'resolved' || toStatus === 'rejected');
  const isLate = decision !== undefined && Date.parse(decision.at) - Date.parse(events[0].at) > 7 * DAY_MS;

  return {
    receivedCount: true,
    [`${type}Count`]: true,
    openCount: isOpen,
    overdueCount: isOpen && escalationLevel > 0,
    attentionCount: isOpen && (isFlagged || escalationLevel > 1),
    resolvedOnTimeCount: isResolved && !isLate,
    resolvedLateCount: isResolved && isLate,
    rejectedCount: status === 'rejected',
    rejectedLateCount: status === 'rejected' && isLate,
    withdrawnCount: status === 'withdrawn',
    reopenedCount: events.some(({ toStatus }) => toStatus === 'reopened'),
    ratingCount: rating !== null,
    ratingSum: rating,
  };
}

function formatMonth(instant) {
  return monthFormat.format(new Date(instant));
}

/** Recounts a project's records. The result maps "{areaId} {period} {counter}" to each count that is not 0. */
export async function recountProject({ firestore }: ServerContext): Promise<Record<string, number>> {
  const [complaints, events, inspections, allScans] = await Promise.all([
    readResults(firestore.collection('complaints')),
    readResults(firestore.collectionGroup('events')),
    readResults(firestore.collection('inspections')),
    readResults(firestore.collection('attendance')),
  ]);
  const scans = allScans.filter(({ accepted, voidReason }) => accepted && voidReason === null);

  const totals = {};
  function addCounts({ gpId, blockId, districtId }, periods, counts) {
    const prefixes = [gpId, blockId, districtId].flatMap((areaId) => periods.map((period) => `${areaId} ${period}`));
    for (const [name, count] of Object.entries(counts).filter(([, count]) => count)) {
      for (const prefix of prefixes) totals[`${prefix} ${name}`] = (totals[`${prefix} ${name}`] ?? 0) + Number(count);
    }
  }

  for (const complaint of complaints) {
    const ownEvents = events.filter(({ complaintId }) => complaintId === complaint.id);
    ownEvents.sort((first, second) => first.at.localeCompare(second.at));
    const month = formatMonth(ownEvents[0].at);
    const counts = countComplaint(complaint, ownEvents);
    const resolvedCount = counts.resolvedOnTimeCount || counts.resolvedLateCount;
    addCounts(complaint, [month, 'allTime'], counts);
    addCounts(complaint, [`trend-${month}`], { receivedCount: 1, resolvedCount });
  }
  for (const inspection of inspections) {
    addCounts(inspection, [formatMonth(inspection.capturedAt), 'allTime'], {
      inspectionCount: 1,
      inspectionScoreSum: inspection.score,
    });
  }
  const scanByDay = new Map(scans.map((scan) => [`${scan.userId} ${scan.date}`, scan]));
  for (const { gpId, date } of scanByDay.values()) {
    totals[`${gpId} present ${date}`] = (totals[`${gpId} present ${date}`] ?? 0) + 1;
  }
  return totals;
}

function listNonzeroCounts(prefix, fields) {
  return Object.entries(fields)
    .filter(([, value]) => typeof value === 'number' && value !== 0)
    .map(([name, count]) => [`${prefix} ${name}`, count]);
}

/** Returns a project's stored `areaStats` in the form of `recountProject`. */
export async function readProjectCounts({ firestore }: ServerContext): Promise<Record<string, number>> {
  const entries = (await readResults(firestore.collection('areaStats'))).flatMap(
    ({ areaId, period, trendByMonth = {}, presentCountByDate = {}, ...fields }) => [
      ...listNonzeroCounts(`${areaId} present`, presentCountByDate),
      ...listNonzeroCounts(`${areaId} ${period}`, fields),
      ...Object.entries(trendByMonth).flatMap(([month, counts]) =>
        listNonzeroCounts(`${areaId} trend-${month}`, counts),
      ),
    ],
  );
  return Object.fromEntries(entries);
}
