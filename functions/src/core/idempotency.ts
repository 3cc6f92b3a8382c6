import type { Transaction } from 'firebase-admin/firestore';

import { getCollection } from './collections';
import type { ServerContext } from './context';
import type { Call } from './handler';
import { createRefusal } from './refusal';

/** Document `processedRequests/{requestId}`. */
export interface ProcessedRequest {
  id: string;
  callerId: string;
  functionName: string;
  result: unknown;
  createdAt: string;
}

interface Outcome<TResult> {
  result: TResult;
  /** Side effects such as notifications. Runs once, after the commit, and never for a replay. */
  afterCommit?: () => Promise<void>;
}

/** Runs `applyRequest` in a transaction once per `requestId`. A replay returns the first result and changes nothing. */
export async function runIdempotentTransaction<TResult>(
  context: ServerContext,
  functionName: string,
  { actor, data: { requestId }, now }: Call<{ requestId: string }>,
  applyRequest: (transaction: Transaction) => Promise<Outcome<TResult>>,
): Promise<TResult> {
  const requestRef = getCollection(context, 'processedRequests').doc(requestId);

  const { result, afterCommit } = await context.firestore.runTransaction<Outcome<TResult>>(async (transaction) => {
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
    });
    return outcome;
  });

  await afterCommit?.();
  return result;
}
