import * as Notifications from 'expo-notifications';

import type { SystemNotifier } from '@/context/device';
import { notificationDataSchema } from '@/domain/notification';

const CHANNEL_ID = 'updates';

// Only entry points import this module: importing expo-notifications throws in Expo Go on Android.
export const systemNotifier: SystemNotifier = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission(channelName) {
    // Android 13 shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
  },

  async show({ id, title, body, data }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismissAll: Notifications.dismissAllNotificationsAsync,

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const data = notificationDataSchema.safeParse(response?.notification.request.content.data).data;
      if (!data) return;
      Notifications.clearLastNotificationResponse();
      listener(data);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
