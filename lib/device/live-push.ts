import { randomUUID } from "expo-crypto";
import { call } from "@/lib/api/call";
import { openLive } from "@/lib/api/live";
import { refreshChanged, refreshEverything } from "@/lib/api/live-refresh";
import { notifier } from "@/lib/device/notifier";
import type { PushGateway, PushMessage } from "@/lib/device/push-gateway";
import { translator } from "@/lib/i18n/language";
import { readStored, writeStored } from "@/lib/offline/stored";
import { listNotifications } from "@/shared/contracts/notifications";

const tokenKey = "push-token";
/** After a long break, anything older waits in the inbox. */
const missedAtMost = 5;

async function register(): Promise<string> {
  const token = (await readStored<string>(tokenKey)) ?? `live:${randomUUID()}`;
  await writeStored(tokenKey, token);
  return token;
}

function onMessage(handler: (message: PushMessage) => void): () => void {
  const delivered = new Set<string>();
  let alreadyThere: Set<string> | undefined;
  let stopped = false;

  function deliver(message: PushMessage): void {
    if (stopped || delivered.has(message.batchId)) return;
    delivered.add(message.batchId);
    handler(message);
  }

  /** What was in the inbox when the app opened is the bell's to show. What came during a later break is alerted. */
  async function deliverMissed(): Promise<void> {
    const { items } = await call(listNotifications, { query: { limit: missedAtMost } }, { background: true });
    alreadyThere ??= new Set(items.map(({ batchId }) => batchId));
    for (const item of items.reverse())
      if (!alreadyThere.has(item.batchId) && !item.readAt && !item.muted) deliver(item);
  }

  const close = openLive({
    changed: refreshChanged,
    notified({ wording, ...message }) {
      refreshChanged(message.recordType === "shift" ? ["notifications", "shifts"] : ["notifications"]);
      deliver({ ...message, ...wording[translator.language === "en" ? "en" : "pt-BR"] });
    },
    catchUp() {
      refreshEverything();
      // If the connection has broken again, the next one asks.
      deliverMissed().catch(() => undefined);
    },
  });
  return () => {
    stopped = true;
    close();
  };
}

/** Alerts over the app's own live connection, which is open while `onMessage` listens. A closed app hears nothing. */
export const livePush: PushGateway = { register, onMessage, onOpen: notifier.onTap };
