import type { Backends } from '@/context/backend';
import type { Device, Unsubscribe } from '@/context/device';
import type { AppConfig, Services } from '@/context/services';

import { createApi } from './api/api';
import { trackServerTime } from './attendance/serverTime';
import { createConnection } from './cache/connection';
import { createQueryCache } from './cache/queryCache';
import { syncLanguageWithSession } from './i18n/i18n';
import { logError } from './logError';
import { createLocalMedia } from './media/localMedia';
import { createMediaCache, trimMediaCache } from './media/mediaCache';
import { subscribeToSyncTriggers } from './queue/syncTriggers';
import { createTransport } from './queue/transport';
import { createUploadQueue } from './queue/uploadQueue';
import { createSession } from './session/session';
import { createRecordStore } from './storage/recordStore';
import { removeOrphanedData } from './storage/removeOrphanedData';

interface Platform {
  config: AppConfig;
  device: Device;
  backends: Backends;
}

/** Builds the services outside React, so that the background task can use them without a screen. */
export function createServices({ config, device, backends }: Platform): Services {
  const queueRecords = createRecordStore(device.storage, 'queue');
  const cacheRecords = createRecordStore(device.storage, 'cache');
  const drafts = createRecordStore(device.storage, 'drafts');
  const preferences = createRecordStore(device.storage, 'preferences');

  const cache = createQueryCache(cacheRecords);
  const connection = createConnection(backends);
  const session = createSession({
    backends,
    storage: device.storage,
    emailDomain: config.officialEmailDomain,
    clearCachedData,
  });
  const api = createApi(session, device.uploadBytes);
  const localMedia = createLocalMedia(device.documentFiles, device.createUuid);
  const mediaCache = createMediaCache(device.cacheFiles, api.downloadMedia);
  const queue = createUploadQueue({
    records: queueRecords,
    transport: createTransport(session, api),
    localMedia,
    createUuid: device.createUuid,
    onRecovery: connection.restart,
  });

  let startup: Promise<void> | null = null;
  let subscriptions: Unsubscribe[] = [];

  async function clearCachedData(ownerId: string): Promise<void> {
    await Promise.all([cache.clear(ownerId), mediaCache.clear(ownerId), device.notifier.dismissAll()]);
  }

  async function loadAndSubscribe(): Promise<void> {
    // The server can supply the cache again, so an unreadable one must not keep the app from starting.
    const cacheLoad = cacheRecords.load().catch(logError);
    await Promise.all([session.load(), queue.load(), drafts.load(), preferences.load(), cacheLoad]);
    await removeOrphanedData(services, { queueRecords, cacheRecords }).catch(logError);
    trimMediaCache(device.cacheFiles).catch(logError);
    subscriptions = [
      syncLanguageWithSession(session),
      session.watchOfficial(),
      ...trackServerTime(backends.official.auth, queue, preferences),
      ...subscribeToSyncTriggers(services),
    ];
  }

  const services: Services = {
    config,
    device,
    session,
    api,
    connection,
    queue,
    cache,
    localMedia,
    mediaCache,
    drafts,
    preferences,
    start() {
      startup ??= loadAndSubscribe().catch((error) => {
        startup = null;
        throw error;
      });
      return startup;
    },
    stop() {
      queue.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
  return services;
}
