import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { Refusal, RefusalReason } from '@/domain/refusals';

const ERROR_CODE_BY_REASON: Record<RefusalReason, FunctionsErrorCode> = {
  invalidRequest: 'invalid-argument',
  notAllowed: 'permission-denied',
  outsideArea: 'permission-denied',
  accountInactive: 'permission-denied',
  requestIdConflict: 'permission-denied',
  dailyLimitReached: 'resource-exhausted',
  notFound: 'not-found',
  unknownArea: 'invalid-argument',
  invalidTransition: 'failed-precondition',
  staleStatus: 'failed-precondition',
  notAssignee: 'permission-denied',
  invalidAssignee: 'failed-precondition',
  invalidMedia: 'invalid-argument',
  mediaTooLarge: 'invalid-argument',
  unknownMedia: 'invalid-argument',
  mediaMissing: 'not-found',
  officialIdTaken: 'already-exists',
};

/** Creates the error for a request that can never succeed. The app translates `reason`; `message` is for logs. */
export function createRefusal(reason: RefusalReason, message: string, details?: Omit<Refusal, 'reason'>): HttpsError {
  return new HttpsError(ERROR_CODE_BY_REASON[reason], message, { reason, ...details });
}
