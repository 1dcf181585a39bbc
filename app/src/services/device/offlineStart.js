import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'send-outbox';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Must be called while the bundle loads, since the system may start the app for the task alone. */
export function defineBackgroundWork(work) {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK, () =>
    work().then(
      () => Success,
      () => Failed,
    ),
  );
}

/** Asks the system for what keeps field work going without the person: here, the background task. */
export const prepareOfflineStart = () =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
