import type { Scheduler } from "@/lib/device/scheduler-types";

export const scheduler: Scheduler | undefined = undefined;
