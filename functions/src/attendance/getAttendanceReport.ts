import { getCenter } from 'geolib';

import { areaNameSchema } from '@/domain/areas/area';
import { attendanceReportRequestSchema, type AttendanceReport } from '@/domain/attendance/report';
import { countRoster, limitRoster, type RosterEntry } from '@/domain/attendance/roster';
import { getCalendarDate } from '@/domain/time';

import { assertWithinArea } from '../areas/assertWithinArea';
import { readArea } from '../areas/readArea';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { defineHandler } from '../core/handler';
import { readDocuments } from '../core/readDocuments';
import { createRefusal } from '../core/refusal';
import { readRoster } from './readRoster';

/** A block's limit allows the largest block, of 62 GPs, about ten supervisors in each. */
const MAX_ROW_COUNTS = { district: 80, block: 600 };

export const getAttendanceReport = defineHandler(
  { roles: ['ceo', 'smd'], schema: attendanceReportRequestSchema },
  async (context, { actor, data, now }): Promise<AttendanceReport> => {
    const areaType = data.blockId ? 'block' : 'district';
    const area = await readArea(context, areaType, data.blockId ?? data.districtId);
    assertWithinArea(actor, area);
    if (area.districtId !== data.districtId) {
      throw createRefusal('unknownArea', `blockId "${area.id}" is not in districtId "${data.districtId}"`);
    }

    const { roster, unmarkedStatus } = await readRoster(context, area, { ...data, today: getCalendarDate(now) });
    const [blocks, contractors, rows] = await Promise.all([
      getBlockTotals(context, roster),
      getContractorTotals(context, roster),
      getRows(context, limitRoster(roster, MAX_ROW_COUNTS[areaType])),
    ]);
    return { unmarkedStatus, counts: countRoster(roster), blocks, contractors, rows };
  },
);

async function getBlockTotals(context: ServerContext, roster: RosterEntry[]): Promise<AttendanceReport['blocks']> {
  const blockIds = roster.map((entry) => entry.blockId);
  const blocks = await readDocuments(getCollection(context, 'areas'), blockIds);

  return [...blocks.values()].map((block) => {
    const entries = roster.filter((entry) => entry.blockId === block.id);
    const center = getCenter(entries.flatMap((entry) => entry.firstScan ?? []));
    return {
      id: block.id,
      name: areaNameSchema.parse(block),
      counts: countRoster(entries),
      center: center ? { lat: center.latitude, lng: center.longitude } : null,
    };
  });
}

async function getContractorTotals(
  context: ServerContext,
  roster: RosterEntry[],
): Promise<AttendanceReport['contractors']> {
  const ids = [...new Set(roster.map((entry) => entry.contractorId))];
  const contractorIds = ids.filter((id) => id !== null);
  const contractors = await readDocuments(getCollection(context, 'contractors'), contractorIds);

  return ids.map((id) => ({
    id,
    name: (id && contractors.get(id)?.name) ?? null,
    counts: countRoster(roster.filter((entry) => entry.contractorId === id)),
  }));
}

async function getRows(context: ServerContext, entries: RosterEntry[]): Promise<AttendanceReport['rows']> {
  const gpIds = entries.map((entry) => entry.gpId);
  const gps = await readDocuments(getCollection(context, 'areas'), gpIds);
  return entries.map(({ gpId, blockId, contractorId, ...row }) => ({
    ...row,
    gpName: areaNameSchema.parse(gps.get(gpId)),
  }));
}
