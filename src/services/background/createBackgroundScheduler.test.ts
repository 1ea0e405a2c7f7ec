import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createBackgroundScheduler } from './createBackgroundScheduler';

jest.mock('@react-native-community/netinfo', () => ({ refresh: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
}));

const errorReporter = { reportError: jest.fn() };

it('registers the defined task with an interval of 15 minutes', () => {
  createBackgroundScheduler(errorReporter).registerTask(jest.fn());

  expect(registerTaskAsync).toHaveBeenLastCalledWith(defineTask.mock.lastCall[0], {
    minimumInterval: 15,
  });
});

it('runs the task when the system starts it', async () => {
  const runTask = jest.fn();
  createBackgroundScheduler(errorReporter).registerTask(runTask);

  const result = await defineTask.mock.lastCall[1]();

  expect(runTask).toHaveBeenCalledTimes(1);
  expect(result).toBe(BackgroundTaskResult.Success);
});

it('reports a failed registration', async () => {
  const error = new Error('test');
  registerTaskAsync.mockRejectedValueOnce(error);

  createBackgroundScheduler(errorReporter).registerTask(jest.fn());
  await jest.advanceTimersByTimeAsync(0);

  expect(errorReporter.reportError).toHaveBeenCalledWith('registerBackgroundTask', error);
});
