import { useEffect, useRef, useState } from 'react';
import type { ZodType } from 'zod';
import { useStore } from 'zustand';

import type { Backend } from '@/context/backend';
import type { Unsubscribe } from '@/context/device';
import type { CacheEntry } from '@/context/offline';
import { useServices } from '@/context/services';
import { logError } from '@/lib/logError';
import { CITIZEN_OWNER_ID } from '@/lib/session/identity';
import { useOptionalIdentity, useSessionState } from '@/lib/session/useIdentity';

const OFFLINE_TIMEOUT_MS = 10_000;

interface QueryObserver {
  /** Reports data that the server confirmed. The hook validates it. */
  onData(data: unknown): void;
  onDisconnect(): void;
  onError(error: unknown): void;
}

export interface QuerySource<T> {
  /** Identifies the data: two sources with one key must ask for the same thing. */
  key: string;
  schema: ZodType<T>;
  /** Whether the rules allow the read before sign-in. */
  isPublic?: boolean;
  /** A change subscribes again while the data stays on screen. */
  revision?: number | string;
  subscribe(backend: Backend, observer: QueryObserver): Unsubscribe;
}

export interface CachedQuery<T> {
  /** Undefined until either storage or the server has supplied it. */
  data: T | undefined;
  updatedAt: string | null;
  status: 'loading' | 'live' | 'offline' | 'error';
  error: unknown;
  refresh(): void;
}

interface QueryState<T> {
  stateKey: string;
  entry: CacheEntry<T> | undefined;
  isLive: boolean;
  /** The `revision` of the subscription that `isLive` describes. */
  revision?: number | string;
  hasTimedOut: boolean;
  error: unknown;
}

/** Serves stored data first and then the server's, which it stores. A null `source` stays in `loading`. */
export function useCachedQuery<T>(source: QuerySource<T> | null): CachedQuery<T> {
  const { cache, connection, session } = useServices();
  const identity = useOptionalIdentity();
  const accessVersion = useSessionState().official?.accessVersion;
  const isConnected = useStore(connection.store, (state) => state.isConnected);
  const restartCount = useStore(connection.store, (state) => state.restartCount);

  const ownerId = identity?.ownerId ?? CITIZEN_OWNER_ID;
  // A transfer or a new uid changes what the user may read, so the state starts again from storage.
  const stateKey = `${ownerId}/${identity?.uid}/${accessVersion}/${source?.key}`;
  const canSubscribe = source?.isPublic === true || Boolean(identity?.uid);

  function readStoredState(): QueryState<T> {
    const entry = source ? cache.read(ownerId, source.key, source.schema) : undefined;
    return { stateKey, entry, isLive: false, hasTimedOut: false, error: null };
  }

  const [lastState, setState] = useState(readStoredState);
  const state = lastState.stateKey === stateKey ? lastState : readStoredState();
  if (state !== lastState) setState(state);

  const sourceRef = useRef(source);
  useEffect(() => {
    sourceRef.current = source;
  });

  useEffect(() => {
    if (!sourceRef.current || !canSubscribe) return;
    const { key, schema, revision, subscribe } = sourceRef.current;
    const updateState = (changes: Partial<QueryState<T>>): void =>
      setState((previous) => (previous.stateKey === stateKey ? { ...previous, ...changes } : previous));

    updateState({ revision, isLive: false, hasTimedOut: false, error: null });
    return subscribe(session.getBackend(ownerId), {
      onData(data) {
        const result = schema.safeParse(data);
        if (!result.success) return updateState({ error: result.error });
        const entry = { data: result.data, updatedAt: new Date().toISOString() };
        updateState({ entry, isLive: true, hasTimedOut: false, error: null });
        cache.write(ownerId, key, entry).catch(logError);
      },
      onDisconnect: () => updateState({ isLive: false }),
      onError: (error) => updateState({ isLive: false, error }),
    });
  }, [cache, session, ownerId, stateKey, canSubscribe, source?.revision, restartCount]);

  // A new `revision` renders before it is subscribed to, and its old data must not count as confirmed meanwhile.
  const isLive = state.isLive && state.revision === source?.revision;
  const isWaiting = source !== null && !isLive && !state.hasTimedOut;
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setState((previous) => ({ ...previous, hasTimedOut: true })), OFFLINE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, stateKey, restartCount]);

  return {
    data: state.entry?.data,
    updatedAt: state.entry?.updatedAt ?? null,
    status: getQueryStatus({ ...state, isLive }, isConnected),
    error: state.error,
    refresh: connection.restart,
  };
}

function getQueryStatus(state: QueryState<unknown>, isConnected: boolean): CachedQuery<unknown>['status'] {
  if (state.error) return 'error';
  if (state.isLive) return 'live';
  return state.hasTimedOut || !isConnected ? 'offline' : 'loading';
}
