import { doc, getDocFromServer, type Firestore } from 'firebase/firestore';
import type { ZodType } from 'zod';

export async function fetchDocument<T>(firestore: Firestore, path: string, schema: ZodType<T>): Promise<T> {
  const snapshot = await getDocFromServer(doc(firestore, path));
  return schema.parse(snapshot.data());
}
