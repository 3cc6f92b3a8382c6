import { collection, orderBy, query, where, type Firestore, type Query } from 'firebase/firestore';

export const NOTIFICATION_PAGE_SIZE = 20;

export function createNotificationsQuery(firestore: Firestore, uid: string | null): Query {
  return query(collection(firestore, 'notifications'), where('userId', '==', uid), orderBy('createdAt', 'desc'));
}
