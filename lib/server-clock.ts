import { create } from "zustand";
import { readStored, writeStored } from "@/lib/offline/stored";

interface ServerClock {
  /** The server's time less the phone's, as of the last answer. */
  offsetMs: number;
  lastContactMs?: number;
}

const storageKey = "server-clock";

/** A smaller change is network delay, and following it would make running clocks stutter. */
const jitterMs = 1_500;

export const useServerClock = create<ServerClock>(() => ({ offsetMs: 0 }));

export async function restoreServerClock(): Promise<void> {
  const stored = await readStored<ServerClock>(storageKey);
  if (stored && lastContactAt() === undefined) useServerClock.setState(stored);
}

export function noteServerTime(serverTimeMs: number): void {
  const measuredMs = serverTimeMs - Date.now();
  const { offsetMs } = useServerClock.getState();
  const clock = {
    offsetMs: Math.abs(measuredMs - offsetMs) > jitterMs ? measuredMs : offsetMs,
    lastContactMs: serverTimeMs,
  };
  useServerClock.setState(clock);
  void writeStored(storageKey, clock);
}

/** The time by the server's clock. Use it for every rule and countdown: the phone's own may be set to anything. */
export function serverNow(): Date {
  const { offsetMs, lastContactMs = 0 } = useServerClock.getState();
  return new Date(Math.max(Date.now() + offsetMs, lastContactMs));
}

/** When our server last answered, by its own clock. */
export function lastContactAt(): Date | undefined {
  const { lastContactMs } = useServerClock.getState();
  return lastContactMs === undefined ? undefined : new Date(lastContactMs);
}
