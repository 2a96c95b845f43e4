import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../background-task';

const TASK_NAME = 'alarm-catch-up';
const MINIMUM_INTERVAL_MINUTES = 15;

export function createNativeBackgroundTask(): BackgroundTask {
  return {
    define(run) {
      defineTask(TASK_NAME, () =>
        run().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed,
        ),
      );
    },
    schedule: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
    cancel: () => unregisterTaskAsync(TASK_NAME),
  };
}
