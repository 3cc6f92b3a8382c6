import { GrpcStatus, type Timestamp, type Transaction } from 'firebase-admin/firestore';

import { getCollection } from './collections';
import type { ServerContext } from './context';
import { getExpiryTime } from './expiry';
import type { Call } from './handler';
import { createRefusal } from './refusal';

/** Document `processedRequests/{requestId}`. */
export interface ProcessedRequest {
  id: string;
  callerId: string;
  functionName: string;
  result: unknown;
  createdAt: string;
  expiresAt: Timestamp | null;
}

interface Outcome<TResult> {
  result: TResult;
  /** Side effects such as notifications. Runs once, after the commit, and never for a replay. */
  afterCommit?: () => Promise<void>;
  /** Keeps the result for good. Set it when the request creates no document, yet a late replay could. */
  isPermanent?: boolean;
}

/**
 * Runs `applyRequest` in a transaction once per `requestId`. A replay returns the first result and changes nothing.
 * That result expires, so `applyRequest` must store a new record with `create()` under an id that the request
 * determines: a later replay is then refused as `alreadySent`.
 */
export async function runIdempotentTransaction<TResult>(
  context: ServerContext,
  functionName: string,
  { actor, data: { requestId }, now }: Call<{ requestId: string }>,
  applyRequest: (transaction: Transaction) => Promise<Outcome<TResult>>,
): Promise<TResult> {
  const requestRef = getCollection(context, 'processedRequests').doc(requestId);

  async function applyOnce(transaction: Transaction): Promise<Outcome<TResult>> {
    const processed = (await transaction.get(requestRef)).data();
    if (processed) {
      if (processed.callerId !== actor.uid || processed.functionName !== functionName) {
        throw createRefusal('requestIdConflict', `requestId "${requestId}" belongs to another caller or function`);
      }
      return { result: processed.result as TResult };
    }

    const outcome = await applyRequest(transaction);
    transaction.create(requestRef, {
      id: requestId,
      callerId: actor.uid,
      functionName,
      result: outcome.result,
      createdAt: now.toISOString(),
      expiresAt: outcome.isPermanent ? null : getExpiryTime('processedRequests', now),
    });
    return outcome;
  }

  const { result, afterCommit } = await context.firestore.runTransaction(applyOnce).catch((error) => {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    throw createRefusal('alreadySent', `requestId "${requestId}" has a record, and its first result has expired`);
  });
  await afterCommit?.();
  return result;
}
