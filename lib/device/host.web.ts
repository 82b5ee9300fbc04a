import { translator } from "@/lib/i18n/language";
import { sessionStorageKey } from "@/lib/session";

function labelPage(): void {
  document.documentElement.lang = translator.language;
}

/** Tabs share one refresh cookie, so a tab must not go on as one user after another has signed in or out. */
function followOtherTabs({ key }: StorageEvent): void {
  if (key === sessionStorageKey) location.reload();
}

/** The worker downloads every route, so it waits until the first screen has had the network to itself. */
const workerDelayMs = 3_000;

function keepForOffline(): void {
  // Browsers offer no service worker over plain HTTP or in some private windows. The app then needs a network to open.
  if (!__DEV__) navigator.serviceWorker?.register("/service-worker.js").catch(() => undefined);
}

export function attachToHost(): () => void {
  const timer = setTimeout(keepForOffline, workerDelayMs);
  labelPage();
  translator.on("languageChanged", labelPage);
  addEventListener("storage", followOtherTabs);
  return () => {
    clearTimeout(timer);
    translator.off("languageChanged", labelPage);
    removeEventListener("storage", followOtherTabs);
  };
}

/** A full load, since a route's script that failed to arrive is not asked for again. */
export async function restartAtHome(): Promise<void> {
  location.assign("/");
}
