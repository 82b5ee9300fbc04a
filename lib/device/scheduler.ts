import * as BackgroundTask from "expo-background-task";
import { defineTask } from "expo-task-manager";
import type { Scheduler } from "@/lib/device/scheduler-types";

const taskName = "check-for-news";
/** The least that Android accepts. Both systems may wait far longer. */
const everyMinutes = 15;

export const scheduler: Scheduler | undefined = {
  define(work) {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    defineTask(taskName, () =>
      work().then(
        () => Success,
        () => Failed,
      ),
    );
  },

  async start() {
    if ((await BackgroundTask.getStatusAsync()) !== BackgroundTask.BackgroundTaskStatus.Available) return false;
    await BackgroundTask.registerTaskAsync(taskName, { minimumInterval: everyMinutes });
    return true;
  },

  stop: () => BackgroundTask.unregisterTaskAsync(taskName),
};
