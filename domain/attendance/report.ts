import { z } from 'zod';

import { areaNameSchema } from '../areas/area';
import { coordinatesSchema } from '../position';
import { idSchema, instantSchema } from '../schemas';

export const REPORT_FILTERS = ['absent', 'rejected', 'late', 'present'] as const;
export type ReportFilter = (typeof REPORT_FILTERS)[number];

export const attendanceReportRequestSchema = z.object({
  districtId: idSchema,
  blockId: idSchema.nullish(),
  date: z.iso.date(),
});
export type AttendanceReportRequest = z.infer<typeof attendanceReportRequestSchema>;

/** One supervisor on one date. */
const reportRowSchema = z.object({
  id: idSchema,
  name: z.string(),
  gpName: areaNameSchema,
  status: z.enum(['present', 'absent', 'notMarked', 'dayOff']),
  /** The earliest scan that counts. */
  firstScan: coordinatesSchema.extend({ scannedAt: instantSchema, siteName: z.string() }).nullable(),
  rejectedScanCount: z.number(),
  lateScanCount: z.number(),
});
export type ReportRow = z.infer<typeof reportRowSchema>;

/** The number of supervisors in all, and of those who match each filter. */
const reportCountsSchema = z.record(z.enum(['all', ...REPORT_FILTERS]), z.number());
export type ReportCounts = z.infer<typeof reportCountsSchema>;

/** The response of `getAttendanceReport`. Counts cover every supervisor, even when `rows` is limited. */
export const attendanceReportSchema = z.object({
  /** The status, on this date, of a supervisor who has no scan that counts. */
  unmarkedStatus: reportRowSchema.shape.status.exclude(['present']),
  counts: reportCountsSchema,
  blocks: z.array(
    z.object({ id: idSchema, name: areaNameSchema, counts: reportCountsSchema, center: coordinatesSchema.nullable() }),
  ),
  /** `id` and `name` are null for the supervisors who have no contractor. */
  contractors: z.array(z.object({ id: idSchema.nullable(), name: z.string().nullable(), counts: reportCountsSchema })),
  rows: z.array(reportRowSchema),
});
export type AttendanceReport = z.infer<typeof attendanceReportSchema>;

export function matchesReportFilter(row: Omit<ReportRow, 'gpName'>, filter: ReportFilter | 'all'): boolean {
  return {
    all: true,
    absent: row.status === 'absent' || row.status === 'notMarked',
    rejected: row.rejectedScanCount > 0,
    late: row.lateScanCount > 0,
    present: row.status === 'present',
  }[filter];
}
