import type { Auth } from 'firebase/auth';
import type { Firestore, Transaction } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import type { Bytes } from './device';

/** One Firebase app instance. */
export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** Base URL of the HTTP functions, without a trailing slash. */
  functionsUrl: string;
}

/** An anonymous identity cannot be recovered, so officials sign in on an instance of their own. */
export interface Backends {
  citizen: Backend;
  official: Backend;
}

export interface MediaUpload {
  requestId: string;
  contentType: string;
  bytes: Bytes;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

export type DocumentWrite = (target: { transaction: Transaction; firestore: Firestore; uid: string }) => void;

/** Authenticated requests on behalf of `ownerId`. Each one settles within a timeout. */
export interface Api {
  callFunction(ownerId: string, name: string, request: object, timeoutMs?: number): Promise<unknown>;
  writeDocuments(ownerId: string, write: DocumentWrite): Promise<void>;
  uploadMedia(ownerId: string, upload: MediaUpload): Promise<string>;
  downloadMedia(ownerId: string, url: string, size: MediaSize): Promise<Bytes>;
}

export type MediaSize = 'full' | 'thumbnail';
