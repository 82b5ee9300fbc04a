import { use } from "react";
import type * as Screens from "@/components/shell/web-screens";
import { loadEveryText } from "@/lib/i18n/language";

let download: Promise<typeof Screens> | undefined;
let downloaded: typeof Screens | undefined;

export function downloadScreens(): Promise<typeof Screens> {
  download ??= Promise.all([import("@/components/shell/web-screens"), loadEveryText()]).then(
    ([screens]) => (downloaded = screens),
  );
  return download;
}

/** Suspends until the second script and its texts are here. */
export function useScreens(): typeof Screens {
  // Waiting, even for something that has already come, costs React's 300 ms.
  return downloaded ?? use(downloadScreens());
}
