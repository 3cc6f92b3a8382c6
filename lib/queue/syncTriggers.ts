import type { Unsubscribe } from '@/context/device';
import type { Services } from '@/context/services';
import { saveCitizenLocation } from '@/lib/account/profile';
import { logError } from '@/lib/logError';
import { CITIZEN_OWNER_ID } from '@/lib/session/identity';

/** Flushes the queue now, and again on reconnect, on return to the foreground and on an official's sign-in. */
export function subscribeToSyncTriggers(services: Services): Unsubscribe[] {
  const { connection, device, queue, session } = services;
  // Unknown at first: the background task can start the process long before the user opens the app.
  let wasForeground: boolean | undefined;

  function startSync(): void {
    // The citizen's listeners need a user even when nothing is queued.
    if (session.store.getState().citizenLocation) session.getAuthUser(CITIZEN_OWNER_ID).catch(logError);
    void queue.flush();
  }

  function restartSync(): void {
    connection.restart();
    startSync();
  }

  startSync();
  return [
    device.subscribeToNetwork((isConnected) => {
      if (isConnected === connection.store.getState().isConnected) return;
      connection.store.setState({ isConnected });
      restartSync();
    }),
    device.subscribeToForeground((isForeground) => {
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      connection.store.setState({ isForeground });
      if (isForeground) restartSync();
    }),
    session.store.subscribe((state, previous) => {
      if (state.official?.id !== previous.official?.id) void queue.flush();
      else if (state.official?.accessVersion !== previous.official?.accessVersion) restartSync();
    }),
    session.store.subscribe(({ citizenUid, citizenLocation }, previous) => {
      // The anonymous account was deleted on the server, and its replacement has no user document.
      const isReplaced = previous.citizenUid !== null && citizenUid !== previous.citizenUid;
      if (isReplaced && citizenLocation) saveCitizenLocation(services, citizenLocation).catch(logError);
    }),
  ];
}
