import { translator } from "@/lib/i18n/language";
import { sessionStorageKey } from "@/lib/session";

function labelPage(): void {
  document.documentElement.lang = translator.language;
}

/** Tabs share one refresh cookie, so a tab must not go on as one user after another has signed in or out. */
function followOtherTabs({ key }: StorageEvent): void {
  if (key === sessionStorageKey) location.reload();
}

export function attachToHost(): () => void {
  labelPage();
  translator.on("languageChanged", labelPage);
  addEventListener("storage", followOtherTabs);
  return () => {
    translator.off("languageChanged", labelPage);
    removeEventListener("storage", followOtherTabs);
  };
}

/** A full load, since a route's script that failed to arrive is not asked for again. */
export async function restartAtHome(): Promise<void> {
  location.assign("/");
}
