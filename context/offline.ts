import type { ZodType } from 'zod';
import type { StoreApi } from 'zustand';

import type { Operation } from '@/domain/queue/operation';
import type { QueueItem } from '@/domain/queue/queueItem';

import type { MediaSize } from './backend';
import type { Bytes } from './device';

/** Versioned JSON values under one key prefix, held in memory after `load` so that reads are synchronous. */
export interface RecordStore {
  load(): Promise<void>;
  listKeys(prefix?: string): string[];
  /** Returns undefined for a record that is missing, corrupt or of another shape. */
  get<T>(key: string, schema: ZodType<T>): T | undefined;
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  /** Returns the stored JSON, even of a corrupt record; an empty string for a missing one. */
  getText(key: string): string;
}

/** A stored queue record that fails validation, and so cannot be sent. */
export interface CorruptItem {
  id: string;
  /** Null when the record no longer names its owner. */
  ownerId: string | null;
}

export interface QueueState {
  /** In `sequence` order. */
  items: QueueItem[];
  corruptItems: CorruptItem[];
  /** The item being sent, and how much of it has gone (0 to 1). */
  progress: { itemId: string; fraction: number } | null;
}

export interface EnqueueOptions {
  requestId?: string;
  /** Defaults to `requestId`, which makes the item independent of all earlier ones. */
  orderKey?: string;
  /** The local media URLs that occur in the payload. */
  mediaUrls?: string[];
}

export interface UploadQueue {
  store: StoreApi<QueueState>;
  /** Resolves to the item's id once it is stored. Rejects, and queues nothing, when storage fails. */
  enqueue(ownerId: string, operation: Operation, options?: EnqueueOptions): Promise<string>;
  flush(): Promise<void>;
  retry(itemId: string): Promise<void>;
  /** Removes a failed or sent item with its local media, or a corrupt item, whose media the next launch removes. */
  discard(itemId: string): Promise<void>;
}

export interface CacheEntry<T> {
  data: T;
  /** When the server last confirmed `data`, by the device clock. */
  updatedAt: string;
}

export interface QueryCache {
  /** The pages loaded, by list key. All readers of a list share it, so none stores a shorter list over another's. */
  pageCounts: StoreApi<Record<string, number>>;
  read<T>(ownerId: string, key: string, schema: ZodType<T>): CacheEntry<T> | undefined;
  /** Returns the entries whose key starts with `keyPrefix`, newest first. */
  readAll<T>(ownerId: string, keyPrefix: string, schema: ZodType<T>): CacheEntry<T>[];
  write(ownerId: string, key: string, entry: CacheEntry<unknown>): Promise<void>;
  clear(ownerId: string): Promise<void>;
}

export type MediaExtension = 'jpg' | 'm4a';

/** Media captured on this phone and not yet sent, addressed by `local:` URLs. */
export interface LocalMedia {
  save(bytes: Bytes, extension: MediaExtension): Promise<string>;
  read(url: string): Promise<{ requestId: string; contentType: string; bytes: Bytes } | null>;
  getUri(url: string): Promise<string | null>;
  remove(urls: string[]): Promise<void>;
}

export interface MediaCache {
  /** Resolves to a file URI, downloading the media only if the phone does not have it. */
  getUri(ownerId: string, url: string, size: MediaSize): Promise<string | null>;
  /** Resolves to the content of the file that `getUri` names. */
  read(ownerId: string, url: string, size: MediaSize): Promise<Bytes | null>;
  clear(ownerId: string): Promise<void>;
}

export interface ConnectionState {
  /** What the operating system reports, which can be wrong either way. */
  isConnected: boolean;
  isForeground: boolean;
  /** Increases whenever listeners may be dead and must subscribe again. */
  restartCount: number;
}

export interface Connection {
  store: StoreApi<ConnectionState>;
  restart(): void;
}
