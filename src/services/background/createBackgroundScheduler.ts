import NetInfo from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { ErrorReporter } from '../errorReporter/ErrorReporter';
import { reportFailures } from '../errorReporter/reportFailures';
import type { BackgroundScheduler } from './BackgroundScheduler';

const TASK_NAME = 'backgroundRefresh';
/** The shortest interval that Android allows. */
const MIN_INTERVAL_MINUTES = 15;

export function createBackgroundScheduler(errorReporter: ErrorReporter): BackgroundScheduler {
  return {
    registerTask(runTask) {
      defineTask(TASK_NAME, async () => {
        // iOS does not report a connection that returns while the app is in the background.
        await NetInfo.refresh();
        await runTask();
        return BackgroundTaskResult.Success;
      });
      void reportFailures(errorReporter, 'registerBackgroundTask', [
        registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
      ]);
    },
  };
}
