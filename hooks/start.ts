import { useEffect, useState } from "react";
import { startCrashReports } from "@/lib/device/crash-reports";
import { forgetEveryFile } from "@/lib/device/files/file-store";
import { forgetSavedFiles } from "@/lib/device/files/save";
import { attachToHost } from "@/lib/device/host";
import { watchNetwork } from "@/lib/device/network";
import { applyLanguage } from "@/lib/i18n/language";
import { queryClient } from "@/lib/offline/query-cache";
import { usePreferences } from "@/lib/preferences";
import { restoreDevice } from "@/lib/restore";
import { onSignOut } from "@/lib/session";

export { restartAtHome } from "@/lib/device/host";

function followLanguageChoice(): () => void {
  return usePreferences.subscribe((now, before) => {
    // The server words some answers, so they are read again.
    if (now.language !== before.language) void applyLanguage().then(() => queryClient.invalidateQueries());
  });
}

/** Chosen files belong to drafts, which outlive a session that merely expired. */
function forgetFilesAtSignOut(): () => void {
  return onSignOut({
    cleanUp: async (_, end) => {
      await forgetSavedFiles();
      if (end === "signed_out") await forgetEveryFile();
    },
  });
}

/** Brings back what the device remembers. It waits for no API call, so it works offline. */
async function restore(): Promise<void> {
  void startCrashReports();
  await restoreDevice();
}

let startedAhead = false;

/** Does the waiting before anything is drawn, so that the first drawing is a whole screen. */
export async function startAhead(): Promise<void> {
  await restore();
  startedAhead = true;
}

/** Starts the app, and says when its screens can be drawn. */
export function useStart(): boolean {
  const [state, setState] = useState<"starting" | "started" | Error>(startedAhead ? "started" : "starting");
  useEffect(() => {
    if (startedAhead) return;
    restore().then(
      () => setState("started"),
      (error: Error) => setState(error),
    );
  }, []);
  useEffect(() => {
    if (state !== "started") return undefined;
    const stops = [watchNetwork(), followLanguageChoice(), attachToHost(), forgetFilesAtSignOut()];
    return () => stops.forEach((stop) => stop());
  }, [state]);
  if (state instanceof Error) throw state;
  return state === "started";
}
