import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createNativeBackgroundTask } from './background-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function createDefinedTask(run = async () => undefined) {
  const task = createNativeBackgroundTask();
  task.define(run);
  const [taskName, executeTask] = defineTask.mock.lastCall;
  return { task, taskName, executeTask };
}

it('schedules the defined task every 15 minutes', async () => {
  const { task, taskName } = createDefinedTask();

  await task.schedule();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it('cancels the defined task', async () => {
  const { task, taskName } = createDefinedTask();

  await task.cancel();

  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

it('reports a completed run as a success', async () => {
  const { executeTask } = createDefinedTask();

  expect(await executeTask()).toBe(BackgroundTaskResult.Success);
});

it('reports a rejected run as a failure', async () => {
  const { executeTask } = createDefinedTask(() => Promise.reject(new Error('Network Error')));

  expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
});
