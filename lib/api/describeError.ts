import { t } from 'i18next';

import { complaintStatusSchema } from '@/domain/complaints/complaint';
import { REFUSAL_REASONS, type Refusal } from '@/domain/refusals';

import { getRefusal, isServerFault } from './errors';

/** Returns a refusal's cause in the user's language. */
export function describeRefusal(refusal: Refusal): string {
  const currentStatus = complaintStatusSchema.safeParse(refusal.currentStatus).data;
  if (refusal.reason === 'staleStatus' && currentStatus) {
    return t('uploads.staleStatus', { status: t(`complaintStatus.${currentStatus}`) });
  }
  const reason = REFUSAL_REASONS.find((knownReason) => knownReason === refusal.reason);
  return t(`refusals.${reason ?? 'invalidRequest'}`, { limit: refusal.limit?.toLocaleString('en-IN') });
}

/** Returns why a request that needs a connection failed, in the user's language. */
export function describeRequestError(error: unknown): string {
  const refusal = getRefusal(error);
  if (refusal) return describeRefusal(refusal);
  return t(isServerFault(error) ? 'sync.errorMessage' : 'common.unreachable');
}
