// A message can come by the live connection, by its catching up and by the background check, in one run of the app or
// in several. This list, kept on the device, lets the first of them show it.
import { call } from "@/lib/api/call";
import { readStored, writeStored } from "@/lib/offline/stored";
import { onSignOut } from "@/lib/session";
import { listNotifications, type Notification } from "@/shared/contracts/notifications";

const storageKey = "seen-alerts";
const remembered = 200;
const inboxRead = 30;
/** After a long break, anything older waits in the inbox. */
const missedAtMost = 5;

let seen: Promise<Set<string>> | undefined;

onSignOut({
  cleanUp() {
    seen = undefined;
    return writeStored(storageKey, undefined);
  },
});

/** Answers those of the messages that this device has not had before, and remembers them. */
export async function firstSeen<Message extends { batchId: string }>(messages: Message[]): Promise<Message[]> {
  const batchIds = await (seen ??= readStored<string[]>(storageKey).then((stored) => new Set(stored)));
  const fresh = messages.filter(({ batchId }) => !batchIds.has(batchId));
  for (const { batchId } of fresh) batchIds.add(batchId);
  if (fresh.length > 0) await writeStored(storageKey, [...batchIds].slice(-remembered));
  return fresh;
}

/** What reached the inbox without reaching this device, oldest first. */
export async function missedAlerts(): Promise<Notification[]> {
  const { items } = await call(listNotifications, { query: { limit: inboxRead } }, { background: true });
  const fresh = await firstSeen(items.reverse());
  return fresh.filter(({ readAt, muted }) => !readAt && !muted).slice(-missedAtMost);
}
