import { z } from 'zod';

import { gpPathSchema } from '../areas/area';
import { positionSchema } from '../position';
import { idSchema, instantSchema, requiredNoteSchema } from '../schemas';

/** The most that a QR code holds. */
const MAX_QR_PAYLOAD_LENGTH = 7089;

const REJECTION_REASONS = [
  'badCode',
  'tooFar',
  'locationOff',
  'alreadyMarked',
  'wrongArea',
  'lowAccuracy',
  'mockLocation',
  'invalidTime',
] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

/** Document `attendance/{requestId}`: one scan, accepted or not. Its area is the supervisor's posting on `date`. */
export const attendanceSchema = z.object({
  id: idSchema,
  userId: idSchema,
  userName: z.string(),
  ...gpPathSchema.shape,
  siteId: idSchema.nullable(),
  siteName: z.string().nullable(),
  date: z.iso.date(),
  scannedAt: instantSchema,
  createdAt: instantSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  distanceM: z.number().nullable(),
  accepted: z.boolean(),
  reason: z.enum(REJECTION_REASONS).nullable(),
  /** Whether the scan arrived on a later date than `date`. */
  isLate: z.boolean(),
  /** Set when the VDO has voided a late upload, which then no longer counts. */
  voidReason: z.string().nullable(),
});
export type Attendance = z.infer<typeof attendanceSchema>;

/** Document `attendanceDays/{userId}_{date}`. The day is present while `siteIds` is not empty. */
export const attendanceDaySchema = z.object({
  id: z.string(),
  userId: idSchema,
  ...gpPathSchema.shape,
  date: z.iso.date(),
  siteIds: z.array(idSchema),
});
export type AttendanceDay = z.infer<typeof attendanceDaySchema>;

export function createAttendanceDayId(userId: string, date: string): string {
  return `${userId}_${date}`;
}

/** The response of `recordAttendance`. */
export const scanResultSchema = z.object({
  ...attendanceSchema.pick({ accepted: true, date: true, scannedAt: true, isLate: true }).shape,
  reason: z.enum(REJECTION_REASONS).optional(),
  distanceM: z.number().optional(),
  site: z.object({ name: z.string(), radiusM: z.number() }).optional(),
  serverTime: instantSchema,
});
export type ScanResult = z.infer<typeof scanResultSchema>;

export const recordAttendanceOperationSchema = z.object({
  name: z.literal('recordAttendance'),
  payload: z.object({ qrPayload: z.string().max(MAX_QR_PAYLOAD_LENGTH), position: positionSchema }),
  display: attendanceSchema.pick({ siteName: true }),
});

export const voidAttendanceOperationSchema = z.object({
  name: z.literal('voidAttendance'),
  payload: z.object({ attendanceId: idSchema, reason: requiredNoteSchema }),
  display: attendanceSchema.pick({ userName: true }),
});
