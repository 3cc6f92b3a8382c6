import type { Posting } from '../accounts/posting';
import type { Attendance } from './attendance';
import { matchesReportFilter, REPORT_FILTERS, type ReportCounts, type ReportFilter, type ReportRow } from './report';
import { isCountedScan, isVoidableScan } from './scan';

export type RosterEntry = Omit<ReportRow, 'gpName'> & Pick<Posting, 'gpId' | 'blockId' | 'contractorId'>;

/**
 * Returns one entry per supervisor, in order of name, from the postings and scans of one date.
 * A supervisor without a scan that counts gets `unmarkedStatus`.
 */
export function createRoster(
  postings: Posting[],
  scans: Attendance[],
  unmarkedStatus: ReportRow['status'],
): RosterEntry[] {
  const entries = new Map<string, RosterEntry>();
  for (const { userId, userName, gpId, blockId, contractorId } of postings) {
    const counts = { rejectedScanCount: 0, lateScanCount: 0 };
    entries.set(userId, {
      id: userId,
      name: userName,
      gpId,
      blockId,
      contractorId,
      status: unmarkedStatus,
      firstScan: null,
      ...counts,
    });
  }

  for (const scan of [...scans].sort((first, second) => first.scannedAt.localeCompare(second.scannedAt))) {
    const entry = entries.get(scan.userId);
    if (entry) addScan(entry, scan);
  }
  return [...entries.values()].sort((first, second) => first.name.localeCompare(second.name));
}

function addScan(entry: RosterEntry, scan: Attendance): void {
  const { scannedAt, siteName, lat, lng, reason } = scan;
  // Scanning a poster twice is harmless, and would hide the rejections that need a look.
  if (reason !== null && reason !== 'alreadyMarked') entry.rejectedScanCount += 1;
  if (isVoidableScan(scan)) entry.lateScanCount += 1;
  if (isCountedScan(scan) && siteName !== null && lat !== null && lng !== null) {
    entry.status = 'present';
    entry.firstScan ??= { scannedAt, siteName, lat, lng };
  }
}

export function countRoster(roster: RosterEntry[]): ReportCounts {
  const countMatches = (filter: ReportFilter): number => filterRoster(roster, filter).length;
  return {
    all: roster.length,
    absent: countMatches('absent'),
    rejected: countMatches('rejected'),
    late: countMatches('late'),
    present: countMatches('present'),
  };
}

/** Returns at most `maxEntryCount` entries. A longer roster gives each filter an equal share, so none comes out empty. */
export function limitRoster(roster: RosterEntry[], maxEntryCount: number): RosterEntry[] {
  if (roster.length <= maxEntryCount) return roster;

  const countPerFilter = Math.floor(maxEntryCount / REPORT_FILTERS.length);
  const selected = new Set(REPORT_FILTERS.flatMap((filter) => filterRoster(roster, filter).slice(0, countPerFilter)));
  return roster.filter((entry) => selected.has(entry));
}

function filterRoster(roster: RosterEntry[], filter: ReportFilter): RosterEntry[] {
  return roster.filter((entry) => matchesReportFilter(entry, filter));
}
