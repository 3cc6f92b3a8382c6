import { z } from 'zod';

/** Values of `details.reason` on an HttpsError. A refusal is final: the upload queue does not retry it. */
export const REFUSAL_REASONS = [
  'invalidRequest',
  'notAllowed',
  'outsideArea',
  'accountInactive',
  'requestIdConflict',
  'alreadySent',
  'dailyLimitReached',
  'notFound',
  'unknownArea',
  'invalidTransition',
  'staleStatus',
  'notAssignee',
  'invalidAssignee',
  'invalidMedia',
  'mediaTooLarge',
  'voiceNoteTooLong',
  'unknownMedia',
  'mediaMissing',
  'officialIdTaken',
  'photoReused',
  'complaintNotOpen',
  'notPosted',
  'notVoidable',
  'incompleteInspection',
  'lastAdministrator',
  'recordInUse',
  'invalidContractor',
  'alreadyExists',
  'editConflict',
  'rangeTooLong',
  'tooManyRows',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** The `details` of a refusal. `reason` is any string, because a newer server can send one that this build lacks. */
export const refusalSchema = z.object({
  reason: z.string(),
  limit: z.number().optional(),
  currentStatus: z.string().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;
