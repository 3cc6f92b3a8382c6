import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Services } from '@/context/services';
import { runBackgroundSync } from '@/lib/backgroundSync';
import { logError } from '@/lib/logError';

const TASK_NAME = 'background-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must run at the entry's module scope: the operating system starts the task without mounting any component. */
export function registerBackgroundTask(services: Services): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runBackgroundSync(services);
      return BackgroundTaskResult.Success;
    } catch (error) {
      logError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(logError);
}
