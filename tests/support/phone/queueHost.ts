import { randomUUID } from 'node:crypto';

import { createLocalMedia, removeUnreferencedFiles } from '@/lib/media/localMedia';
import type { Transport } from '@/lib/queue/transport';
import { createUploadQueue } from '@/lib/queue/uploadQueue';
import { createRecordStore } from '@/lib/storage/recordStore';

import { createAppProcess } from './appProcess';
import { createMemoryFileStore, createMemoryStorage } from './memoryStorage';
import { enqueueComplaint, type ComplaintOptions } from './queuedComplaint';

/** The app's upload queue without its screens or Firebase. Its storage and files outlive `restartApp`. */
export function createQueueHost(
  transport: Transport,
  storage = createMemoryStorage(),
  files = createMemoryFileStore(),
) {
  function createApp() {
    const { bind, kill } = createAppProcess();
    const { uploadMedia, sendOperation } = bind(transport);
    const records = createRecordStore(bind(storage), 'queue');
    const localMedia = createLocalMedia(bind(files), randomUUID);
    const queue = createUploadQueue({
      records,
      localMedia,
      transport: { canSend: transport.canSend, uploadMedia, sendOperation },
      createUuid: randomUUID,
      onRecovery() {},
    });
    return { kill, records, localMedia, queue };
  }
  let app = createApp();

  function killApp(): void {
    app.queue.stop();
    app.kill();
  }

  return {
    storage,
    files,
    killApp,
    getQueue: () => app.queue,
    listItems: () => app.queue.store.getState().items,
    listStatuses: () => app.queue.store.getState().items.map((item) => item.delivery.status),
    enqueueComplaint: (options: ComplaintOptions) => enqueueComplaint(app, options),
    async restartApp() {
      killApp();
      app = createApp();
      await app.queue.load();
      await removeUnreferencedFiles(files, [app.records]);
      void app.queue.flush();
    },
  };
}
