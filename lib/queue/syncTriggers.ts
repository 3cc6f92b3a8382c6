import type { Unsubscribe } from '@/context/device';
import type { Services } from '@/context/services';
import { logError } from '@/lib/logError';
import { CITIZEN_OWNER_ID } from '@/lib/session/identity';

/** Flushes the queue now, and again on reconnect, on return to the foreground and on an official's sign-in. */
export function subscribeToSyncTriggers({ connection, device, queue, session }: Services): Unsubscribe[] {
  function restartSync(): void {
    connection.restart();
    void queue.flush();
  }

  // The citizen's listeners need the uid even when nothing is queued.
  const { citizenLocation, citizenUid } = session.store.getState();
  if (citizenLocation && !citizenUid) session.getAuthUser(CITIZEN_OWNER_ID).catch(logError);
  void queue.flush();

  return [
    device.subscribeToNetwork((isConnected) => {
      if (isConnected === connection.store.getState().isConnected) return;
      connection.store.setState({ isConnected });
      restartSync();
    }),
    device.subscribeToForeground((isForeground) => {
      if (isForeground === connection.store.getState().isForeground) return;
      connection.store.setState({ isForeground });
      if (isForeground) restartSync();
    }),
    session.store.subscribe((state, previous) => {
      if (state.official?.id !== previous.official?.id) void queue.flush();
      else if (state.official?.accessVersion !== previous.official?.accessVersion) restartSync();
    }),
  ];
}
