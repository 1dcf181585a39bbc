import { definedTasks } from './expo-task-manager';

const registered = new Set();

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export async function registerTaskAsync(name) {
  if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined`);
  registered.add(name);
}

/** The system's turn, which it gives only when it chooses. */
export const runBackgroundTasks = () => Promise.all([...registered].map((name) => definedTasks.get(name)()));

export const resetFake = () => registered.clear();
