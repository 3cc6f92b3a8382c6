import * as Notifications from 'expo-notifications';

import { systemNotifier } from './systemNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const expo = jest.mocked(Notifications);
const data = { kind: 'complaintVerified', complaintId: 'complaint-1' };

it('creates the Android channel before asking for permission', async () => {
  await systemNotifier.requestPermission('Notifications');

  const [channelOrder] = expo.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(expo.requestPermissionsAsync.mock.invocationCallOrder[0]);
});

it('shows a notification on that channel, under its own id', async () => {
  await systemNotifier.requestPermission('Notifications');
  const [channelId] = expo.setNotificationChannelAsync.mock.lastCall;
  const content = { title: 'Complaint verified', body: 'Drainage', data };

  await systemNotifier.show({ id: 'notification-1', ...content });

  const expected = { identifier: 'notification-1', content, trigger: { channelId } };
  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith(expected);
});

it('reports the tap that launched the app to the first subscriber only', () => {
  expo.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });
  expo.clearLastNotificationResponse.mockImplementation(() => expo.getLastNotificationResponse.mockReturnValue(null));
  const listener = jest.fn();

  systemNotifier.subscribeToTaps(listener);
  systemNotifier.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[data]]);
});
