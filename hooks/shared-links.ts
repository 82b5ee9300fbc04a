import { serverOrigin } from "@/lib/api/address";

export type SharedKind = "shift" | "team";

/** The server also serves the web app, so the link opens for someone who has not installed anything. */
export function sharedLink(kind: SharedKind, id: string): string {
  return `${serverOrigin}/open/${kind}/${id}`;
}
