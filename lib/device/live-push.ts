import { randomUUID } from "expo-crypto";
import { AppState } from "react-native";
import { openLive } from "@/lib/api/live";
import { refreshChanged, refreshEverything } from "@/lib/api/live-refresh";
import { notifier } from "@/lib/device/notifier";
import type { PushGateway, PushMessage } from "@/lib/device/push-gateway";
import { translator } from "@/lib/i18n/language";
import { readStored, writeStored } from "@/lib/offline/stored";
import { firstSeen, missedAlerts } from "@/lib/seen-alerts";

const tokenKey = "push-token";

async function register(): Promise<string> {
  const token = (await readStored<string>(tokenKey)) ?? `live:${randomUUID()}`;
  await writeStored(tokenKey, token);
  return token;
}

function onMessage(handler: (message: PushMessage) => void): () => void {
  let stopped = false;
  let opening = true;

  async function deliverMissed(): Promise<void> {
    const missed = await missedAlerts();
    // What is waiting when she opens the app is the bell's to show. What came during a later break is alerted.
    const leftToTheBell = opening && AppState.currentState === "active";
    opening = false;
    if (!stopped && !leftToTheBell) missed.forEach(handler);
  }

  const close = openLive({
    changed: refreshChanged,
    async notified({ wording, ...subject }) {
      const isOffer = subject.recordType === "shift" || subject.recordType === "organisation";
      refreshChanged(isOffer ? ["notifications", "shifts"] : ["notifications"]);
      const [message] = await firstSeen([{ ...subject, ...wording[translator.language === "en" ? "en" : "pt-BR"] }]);
      if (message && !stopped) handler(message);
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

/** Alerts over the app's own live connection, which is open while `onMessage` listens. */
export const livePush: PushGateway = { register, onMessage, onOpen: notifier.onTap };
