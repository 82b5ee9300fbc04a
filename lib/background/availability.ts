import { create } from "zustand";
import { notifier } from "@/lib/device/notifier";
import { translator } from "@/lib/i18n/language";
import { readStored, writeStored } from "@/lib/offline/stored";
import { serverNow } from "@/lib/server-clock";
import { onSignOut } from "@/lib/session";

export const availableHours = [2, 4, 8, 12] as const;

const storageKey = "available-until";

/** When "available now" ends. Held in memory, which goes when the service does, so it never claims one that was killed. */
export const useAvailability = create<{ until?: Date }>(() => ({}));

/** On the phone's own clock face, since this belongs to no site. */
export function clockTime(at: Date): string {
  return at.toTimeString().slice(0, 5);
}

export async function beAvailableUntil(until: Date): Promise<void> {
  const before = useAvailability.getState();
  useAvailability.setState({ until });
  try {
    await notifier.service?.start({
      title: translator.t("reach.available.until", { time: clockTime(until) }),
      body: translator.t("reach.available.running"),
      stopLabel: translator.t("reach.available.stop"),
    });
  } catch (error) {
    useAvailability.setState(before, true);
    throw error;
  }
  await writeStored(storageKey, until.getTime());
}

export async function endAvailability(): Promise<void> {
  useAvailability.setState({}, true);
  notifier.service?.stop();
  await writeStored(storageKey, undefined);
}

/** Starts the service again if the phone restarted, or killed it, within the hours that she chose. */
export async function resumeAvailability(): Promise<void> {
  const untilMs = await readStored<number>(storageKey);
  if (untilMs && untilMs > serverNow().getTime() && !useAvailability.getState().until)
    await beAvailableUntil(new Date(untilMs));
}

onSignOut({ cleanUp: endAvailability });
