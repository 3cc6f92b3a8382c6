import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { runBackgroundSync } from '@/lib/backgroundSync';

import { registerBackgroundTask } from './backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('@/lib/backgroundSync', () => ({ runBackgroundSync: jest.fn() }));
jest.mock('@/lib/logError');

const services = {};
registerBackgroundTask(services);
const [taskName, runTask] = jest.mocked(defineTask).mock.lastCall;

it('registers the task that it defines, to run at most every 15 minutes', () => {
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it('reports success after a sync', async () => {
  expect(await runTask()).toBe('success');
  expect(runBackgroundSync).toHaveBeenCalledWith(services);
});

it('reports failure when the sync rejects', async () => {
  jest.mocked(runBackgroundSync).mockRejectedValueOnce(new Error('unavailable'));

  expect(await runTask()).toBe('failed');
});
