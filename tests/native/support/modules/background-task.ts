// The native halves of expo-task-manager and expo-background-task. Their own JavaScript runs above these.

const [restricted, available] = [1, 2];

/** The system's timetable. `listener` is the running app's. */
export const timetable = { allowed: true, tasks: new Map(), listener: undefined };

let finish;

export const taskManager = {
  __expo_module_name__: "ExpoTaskManager",
  addListener: (_event, listener) => void (timetable.listener = listener),
  isTaskRegisteredAsync: async (name) => timetable.tasks.has(name),
  unregisterTaskAsync: async (name) => void timetable.tasks.delete(name),
  notifyTaskFinishedAsync: async (_name, { result }) => finish(result),
};

export const backgroundTask = {
  getStatusAsync: async () => (timetable.allowed ? available : restricted),
  registerTaskAsync: async (name, options) => void timetable.tasks.set(name, options),
  unregisterTaskAsync: taskManager.unregisterTaskAsync,
};

/** Runs the registered task as the system would, and answers whether the app reported success. */
export async function runBackgroundTask() {
  const [taskName] = timetable.tasks.keys();
  const result = new Promise((resolve) => (finish = resolve));
  await timetable.listener({ data: null, error: null, executionInfo: { eventId: "event", taskName } });
  return (await result) === 1;
}
