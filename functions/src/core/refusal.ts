import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { Refusal, RefusalReason } from '@/domain/refusals';

/** `mediaMissing` arises only on the phone, when a queued photo's file is gone. */
type ServerReason = Exclude<RefusalReason, 'mediaMissing'>;

const ERROR_CODE_BY_REASON: Record<ServerReason, FunctionsErrorCode> = {
  invalidRequest: 'invalid-argument',
  notAllowed: 'permission-denied',
  outsideArea: 'permission-denied',
  accountInactive: 'permission-denied',
  requestIdConflict: 'permission-denied',
  alreadySent: 'already-exists',
  dailyLimitReached: 'resource-exhausted',
  notFound: 'not-found',
  unknownArea: 'invalid-argument',
  invalidTransition: 'failed-precondition',
  staleStatus: 'failed-precondition',
  notAssignee: 'permission-denied',
  invalidAssignee: 'failed-precondition',
  invalidMedia: 'invalid-argument',
  mediaTooLarge: 'invalid-argument',
  voiceNoteTooLong: 'invalid-argument',
  unknownMedia: 'invalid-argument',
  officialIdTaken: 'already-exists',
  photoReused: 'failed-precondition',
  complaintNotOpen: 'failed-precondition',
  notPosted: 'failed-precondition',
  notVoidable: 'failed-precondition',
  incompleteInspection: 'invalid-argument',
  lastAdministrator: 'failed-precondition',
  recordInUse: 'failed-precondition',
  invalidContractor: 'failed-precondition',
  alreadyExists: 'already-exists',
  editConflict: 'aborted',
  rangeTooLong: 'invalid-argument',
  tooManyRows: 'invalid-argument',
};

/** Creates the error for a request that can never succeed. The app translates `reason`; `message` is for logs. */
export function createRefusal(reason: ServerReason, message: string, details?: Omit<Refusal, 'reason'>): HttpsError {
  return new HttpsError(ERROR_CODE_BY_REASON[reason], message, { reason, ...details });
}
