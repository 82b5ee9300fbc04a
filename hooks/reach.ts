import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import {
  beAvailableUntil,
  clockTime,
  endAvailability,
  resumeAvailability,
  useAvailability,
} from "@/lib/background/availability";
import { notifier } from "@/lib/device/notifier";
import type { Hindrance } from "@/lib/device/notifier-types";
import { scheduler } from "@/lib/device/scheduler";
import { serverNow } from "@/lib/server-clock";
import { onSignOut } from "@/lib/session";

export { availableHours } from "@/lib/background/availability";

onSignOut({ cleanUp: () => scheduler?.stop() });

/** Keeps the background check on the system's timetable, and says whether it is. Undefined until the system answers. */
export function useBackgroundCheck(): "on" | "blocked" | "unsupported" | undefined {
  const { data, isError } = useQuery({
    queryKey: ["background-check"],
    queryFn: async () => (await scheduler?.start()) ?? false,
    enabled: scheduler !== undefined,
    staleTime: 0,
  });
  if (!scheduler) return "unsupported";
  if (isError || data === false) return "blocked";
  return data && "on";
}

/** Read again on each return to the app, which is how it learns of a change in the device's settings. */
export function useHindrances(): Partial<Record<Hindrance, boolean>> & { openSetting: (which: Hindrance) => void } {
  const { hindrances } = notifier;
  const { data } = useQuery({
    queryKey: ["hindrances"],
    queryFn: () => hindrances?.read(),
    enabled: hindrances !== undefined,
    staleTime: 0,
  });
  return { ...data, openSetting: (which) => void hindrances?.openSetting(which) };
}

export function useResumedAvailability(): void {
  // If Android refuses the service, the switch shows that it is off.
  useEffect(() => void resumeAvailability().catch(() => undefined), []);
}

interface AvailableNow {
  supported: boolean;
  /** The time of day at which it ends, while it is on. */
  until?: string;
  start: (hours: number) => void;
  failed: boolean;
  stop: () => void;
}

export function useAvailableNow(): AvailableNow {
  const { until } = useAvailability();
  const { mutate, isError } = useMutation({
    mutationFn: (hours: number) => beAvailableUntil(new Date(serverNow().getTime() + hours * 3_600_000)),
  });
  return {
    supported: notifier.service !== undefined,
    until: until && clockTime(until),
    start: mutate,
    failed: isError,
    stop: () => void endAvailability(),
  };
}
