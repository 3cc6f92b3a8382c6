import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { NotificationData } from '@/domain/notification';

export interface PushSender {
  send(userId: string, title: string, body: string, data: NotificationData): Promise<void>;
}

export interface MediaStore {
  /** Stores `file` and returns its URL. The same `path` gives the same URL and replaces the content. */
  put(file: Buffer, path: string): Promise<string>;
  /** Returns null when the store holds no file for `url`. */
  get(url: string): Promise<Buffer | null>;
  /** Succeeds when the file is already deleted. */
  delete(url: string): Promise<void>;
}

/** What an entry point supplies. */
export interface ServerServices {
  pushSender: PushSender;
  mediaStore: MediaStore;
  /** A function, because a deployment parameter has no value until a request runs. */
  getOfficialEmailDomain(): string;
}

export interface ServerContext extends ServerServices {
  firestore: Firestore;
  auth: Auth;
}
