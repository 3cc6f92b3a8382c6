import type { SystemNotifier } from '@/context/device';

/** Prints system notifications where there is no notification tray: in Expo Go and in the browser. */
export const consoleNotifier: SystemNotifier = {
  hasPermission: async () => true,
  requestPermission: async () => {},
  show: async ({ title, body }) => console.info(`System notification: ${title}: ${body}`),
  dismissAll: async () => {},
  subscribeToTaps: () => () => {},
};
