import { readDraft, writeDraft } from "@/lib/offline/drafts";
import { readStored, writeStored } from "@/lib/offline/stored";

const storedAs = "shared-link";

// The link that someone opened before they were asked to sign in.
let wanted: string | undefined;

/** A link that was shared with them is also stored, since the page can be reloaded while they sign up. */
export function rememberLink(href: string | undefined): void {
  wanted = href;
  if (!href || href.startsWith("/open/")) void writeStored(storedAs, href);
}

export async function restoreSharedLink(): Promise<void> {
  const stored = await readStored<string>(storedAs);
  if (stored && (!wanted || wanted === "/")) wanted = stored;
}

export function wantedLink(): string | undefined {
  return wanted;
}

/** Keeps a new user's link, as their draft, for when their onboarding ends. */
export function keepLinkForLater(href: string | undefined): void {
  writeDraft(storedAs, href);
}

export function linkKeptForLater(): string | undefined {
  return readDraft<string>(storedAs);
}
