import { z } from 'zod';

import { ROLES } from '../accounts/roles';
import { areaNameSchema, gpPathSchema } from '../areas/area';
import { idSchema, instantSchema } from '../schemas';

export const COMPLAINT_TYPES = ['doorToDoor', 'sweeping', 'drainage', 'csc', 'rrcDump'] as const;
export const complaintTypeSchema = z.enum(COMPLAINT_TYPES);
export type ComplaintType = z.infer<typeof complaintTypeSchema>;

export const COMPLAINT_STATUSES = [
  'submitted',
  'verified',
  'rejected',
  'assigned',
  'inProgress',
  'resolved',
  'reopened',
  'closed',
  'withdrawn',
] as const;
export const complaintStatusSchema = z.enum(COMPLAINT_STATUSES);
export type ComplaintStatus = z.infer<typeof complaintStatusSchema>;

/** Statuses in which staff still owe work. */
export const OPEN_STATUSES: ComplaintStatus[] = ['submitted', 'verified', 'assigned', 'inProgress', 'reopened'];

/** Statuses in which the work is with the assignee. */
export const ASSIGNED_STATUSES: ComplaintStatus[] = ['assigned', 'inProgress'];

/** Document `complaints/{id}`. The id is the `requestId` of the request that filed it. */
export const complaintSchema = z.object({
  id: idSchema,
  /** Ten digits; null only on the phone, until the server has accepted the complaint. */
  number: z.string().nullable(),
  citizenId: z.string(),
  ...gpPathSchema.shape,
  gpName: areaNameSchema,
  type: complaintTypeSchema,
  note: z.string().nullable(),
  photoUrls: z.array(z.string()),
  voiceNoteUrl: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  /** The grid cell of the position while the complaint is open, by which neighbours find it. */
  openGridCell: z.string().nullable(),
  /** Other citizens who have the same problem. */
  supporterCount: z.number(),
  status: complaintStatusSchema,
  assigneeId: idSchema.nullable(),
  assigneeName: z.string().nullable(),
  rejectReason: z.string().nullable(),
  resolutionNote: z.string().nullable(),
  resolutionPhotoUrl: z.string().nullable(),
  /** How far from the complaint the after photo was taken. */
  proofDistanceM: z.number().nullable(),
  proofFlag: z.enum(['distant', 'mocked', 'noPosition']).nullable(),
  /** Server time of the current resolution, so a phone clock cannot backdate it; null again after a reopening. */
  resolvedAt: instantSchema.nullable(),
  /** Set only while the status is `resolved`. */
  autoCloseAt: instantSchema.nullable(),
  concernReason: z.string().nullable(),
  reopenCount: z.number(),
  /** Whether it is with the BDO, because it was reopened 3 times or was filed in a GP without a VDO. */
  isFlagged: z.boolean(),
  /** 0 until overdue; then 1 (VDO), 2 (BDO) and 3 (CEO). */
  escalationLevel: z.number(),
  /** `needsAttention(complaint)`, which the server stores so that one query lists these complaints. */
  needsAttention: z.boolean(),
  /** From 1 to 5, given by the citizen on closing. */
  rating: z.number().nullable(),
  capturedAt: instantSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  dueAt: instantSchema,
});
export type Complaint = z.infer<typeof complaintSchema>;

/** Document `complaints/{complaintId}/events/{id}`. The id is the `requestId` of the request that caused it. */
export const complaintEventSchema = z.object({
  id: idSchema,
  complaintId: idSchema,
  fromStatus: complaintStatusSchema.nullable(),
  toStatus: complaintStatusSchema,
  /** Null when a scheduled function made the change. */
  actorId: z.string().nullable(),
  actorRole: z.enum([...ROLES, 'system']),
  assigneeName: z.string().nullable(),
  note: z.string().nullable(),
  photoUrl: z.string().nullable(),
  at: instantSchema,
});
export type ComplaintEvent = z.infer<typeof complaintEventSchema>;
