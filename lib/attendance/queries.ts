import { collection, query, where, type Firestore, type Query, type QueryConstraint } from 'firebase/firestore';

/** The largest limit that Firestore allows. Day counts decide pay, so these queries are never paged. */
export const UNPAGED_LIMIT = 10_000;

/** `period` is a yyyy-MM month or a yyyy-MM-dd date. */
function createPeriodFilters(period: string): QueryConstraint[] {
  // "~" sorts after every character of a date.
  return [where('date', '>=', period), where('date', '<', `${period}~`)];
}

export function createOwnScansQuery(firestore: Firestore, userId: string, period: string): Query {
  return query(collection(firestore, 'attendance'), where('userId', '==', userId), ...createPeriodFilters(period));
}

export function createOwnPostingsQuery(firestore: Firestore, userId: string): Query {
  return query(collection(firestore, 'postings'), where('userId', '==', userId));
}

/** Covers every district, because a month can span a transfer between two. */
export function createHolidaysQuery(firestore: Firestore, month: string): Query {
  return query(collection(firestore, 'holidays'), ...createPeriodFilters(month));
}

export function createGpPostingsQuery(firestore: Firestore, gpId: string | null): Query {
  return query(collection(firestore, 'postings'), where('gpId', '==', gpId));
}

export function createGpDaysQuery(firestore: Firestore, gpId: string | null, month: string): Query {
  return query(collection(firestore, 'attendanceDays'), where('gpId', '==', gpId), ...createPeriodFilters(month));
}

export function createGpLateScansQuery(firestore: Firestore, gpId: string | null, month: string): Query {
  return query(
    collection(firestore, 'attendance'),
    where('gpId', '==', gpId),
    where('isLate', '==', true),
    where('accepted', '==', true),
    ...createPeriodFilters(month),
  );
}

export function createReportScansQuery(firestore: Firestore, districtId: string, userId: string, date: string): Query {
  return query(
    collection(firestore, 'attendance'),
    where('districtId', '==', districtId),
    where('userId', '==', userId),
    where('date', '==', date),
  );
}
