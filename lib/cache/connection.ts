import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createStore } from 'zustand';

import type { Backends } from '@/context/backend';
import type { Connection, ConnectionState } from '@/context/offline';
import { logError } from '@/lib/logError';

export function createConnection(backends: Backends): Connection {
  const store = createStore<ConnectionState>(() => ({ isConnected: true, isForeground: true, restartCount: 0 }));

  return {
    store,
    restart() {
      // Firestore can keep a dead stream, or back off for a minute after an outage. Toggling its network ends both.
      // The SDK runs these calls in order, ahead of the new subscriptions.
      for (const { firestore } of [backends.citizen, backends.official]) {
        disableNetwork(firestore).catch(logError);
        enableNetwork(firestore).catch(logError);
      }
      store.setState(({ restartCount }) => ({ restartCount: restartCount + 1 }));
    },
  };
}
