import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import type { Posting } from '@/domain/accounts/posting';
import type { OfficialUser, StoredAccount } from '@/domain/accounts/user';
import { gpPathSchema } from '@/domain/areas/area';
import { createAttendanceDayId } from '@/domain/attendance/attendance';
import { addCalendarDays, getCalendarDate } from '@/domain/time';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import type { DeferredWrite } from '../core/transaction';

/** Returns the GP in which `account` works as a supervisor, if any. */
export function getPostedGpId({ role, isActive, gpId }: OfficialUser): string | null {
  return role === 'supervisor' && isActive ? gpId : null;
}

/** Returns null unless `account` is an active supervisor. */
export function createPosting(account: OfficialUser, startDate: string): Posting | null {
  if (getPostedGpId(account) === null) return null;
  return {
    ...gpPathSchema.parse(account),
    id: randomUUID(),
    userId: account.id,
    userName: account.name,
    contractorId: account.contractorId,
    startDate,
    endDate: null,
  };
}

/** A change applies from today, unless the supervisor is already present: that day stays with the posting it counts in. */
async function readEffectiveDate(
  context: ServerContext,
  transaction: Transaction,
  uid: string,
  now: Date,
): Promise<string> {
  const today = getCalendarDate(now);
  const dayRef = getCollection(context, 'attendanceDays').doc(createAttendanceDayId(uid, today));
  const day = (await transaction.get(dayRef)).data();
  return day?.siteIds.length ? addCalendarDays(today, 1) : today;
}

/** Ends the open posting and starts the next when the GP or contractor changes. Postings never share a date. */
export async function preparePostingChange(
  context: ServerContext,
  transaction: Transaction,
  { before, after, now }: { before: StoredAccount; after: OfficialUser; now: Date },
): Promise<{ postingId: string | null; writePostings: DeferredWrite }> {
  const postings = getCollection(context, 'postings');
  const openPosting = before.postingId ? (await transaction.get(postings.doc(before.postingId))).data() : undefined;

  if (getPostedGpId(before) === getPostedGpId(after) && before.contractorId === after.contractorId) {
    return {
      postingId: before.postingId,
      writePostings() {
        if (openPosting) transaction.update(postings.doc(openPosting.id), { userName: after.name });
      },
    };
  }

  const effectiveDate = await readEffectiveDate(context, transaction, after.id, now);
  const endDate = addCalendarDays(effectiveDate, -1);
  const nextPosting = createPosting(after, effectiveDate);
  return {
    postingId: nextPosting?.id ?? null,
    writePostings() {
      if (nextPosting) transaction.create(postings.doc(nextPosting.id), nextPosting);
      if (!openPosting) return;
      // A posting that is corrected on its first day covers no date.
      if (endDate < openPosting.startDate) transaction.delete(postings.doc(openPosting.id));
      else transaction.update(postings.doc(openPosting.id), { endDate });
    },
  };
}
