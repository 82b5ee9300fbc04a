import type { Client } from "@bugsnag/expo";
import { scrubReport } from "@/lib/device/crash-scrub";

let client: Promise<Client | undefined> | undefined;

async function openClient(apiKey: string): Promise<Client> {
  const { default: Bugsnag } = await import("@/lib/device/bugsnag");
  // No sessions and no breadcrumbs: nothing is sent until something crashes, and then no trail of what the user did.
  return Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    onError: scrubReport,
  });
}

/** Reports uncaught errors from here on. With no key, Bugsnag is never loaded. The app works if it fails to load. */
export function startCrashReports(): Promise<Client | undefined> {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY;
  return (client ??= apiKey ? openClient(apiKey).catch(() => undefined) : Promise.resolve(undefined));
}

/** For an error that the crash screen caught, which Bugsnag would not otherwise see. */
export async function reportCrash(error: Error): Promise<void> {
  (await startCrashReports())?.notify(error, (report) => {
    report.severity = "error";
    report.unhandled = true;
  });
}
