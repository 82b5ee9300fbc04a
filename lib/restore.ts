import { applyLanguage } from "@/lib/i18n/language";
import { restorePreferences } from "@/lib/preferences";
import { restoreServerClock } from "@/lib/server-clock";
import { restoreSession } from "@/lib/session";

let underWay: Promise<unknown> | undefined;

/** Brings back what the device remembers, with no network. Screens and background work can start together, and share it. */
export async function restoreDevice(): Promise<void> {
  underWay ??= Promise.all([restorePreferences().then(applyLanguage), restoreServerClock(), restoreSession()]).finally(
    () => (underWay = undefined),
  );
  await underWay;
}
