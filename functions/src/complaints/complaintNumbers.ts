import { randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { COMPLAINT_NUMBER_LENGTH } from '@/domain/complaints/complaintNumber';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import type { DeferredWrite } from '../core/transaction';

/** Finds an unused number. Numbers are random because a sequence would be one counter for the whole state. */
export async function prepareComplaintNumber(
  context: ServerContext,
  transaction: Transaction,
  complaintId: string,
): Promise<{ number: string; reserveNumber: DeferredWrite }> {
  // The first digit is never 0, which a spreadsheet would drop.
  const number = String(randomInt(10 ** (COMPLAINT_NUMBER_LENGTH - 1), 10 ** COMPLAINT_NUMBER_LENGTH));
  const numberRef = getCollection(context, 'complaintNumbers').doc(number);
  if ((await transaction.get(numberRef)).exists) return prepareComplaintNumber(context, transaction, complaintId);

  return { number, reserveNumber: () => transaction.create(numberRef, { id: number, complaintId }) };
}
