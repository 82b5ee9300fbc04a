import { AppState } from "react-native";
import { call } from "@/lib/api/call";
import { onReconnect } from "@/lib/api/connection";
import type { Notifier, Reminder } from "@/lib/device/notifier-types";
import type { Opened, PushGateway, PushMessage } from "@/lib/device/push-gateway";
import { sharedWhileHeld } from "@/lib/shared-while-held";
import { markRead, savePushToken } from "@/shared/contracts/notifications";

export interface AlertScreens {
  showInApp(message: PushMessage, open: () => void): void;
  openSubject(opened: Opened): void;
}

// Nothing depends on an alert: its message stays in the inbox, and its shift in the feed.
const carryOn = (): void => undefined;

/** Set while the app has screens. The Android service and the background check also run with none. */
let showOnScreen: ((message: PushMessage, opens: Opened) => void) | undefined;

/** Shows a message in the app when it is in front, and on the device when not. */
export async function presentAlert(notifier: Notifier, message: PushMessage): Promise<void> {
  const { title, body, batchId, kind, recordType, recordId } = message;
  const opens = { batchId, kind, recordType, recordId };
  if (showOnScreen && AppState.currentState === "active") showOnScreen(message, opens);
  else await notifier.show({ id: batchId, title, body, opens }).catch(carryOn);
}

/** Presents what the gateway delivers. The screens and the Android service share one connection. */
export const listenForAlerts = sharedWhileHeld((gateway: PushGateway, notifier: Notifier) =>
  gateway.onMessage((message) => void presentAlert(notifier, message)),
);

/** Gives alerts the screens to show on and to open. Returns the way to stop. */
export function startAlerts(gateway: PushGateway, notifier: Notifier, screens: AlertScreens): () => void {
  let registered = false;

  async function register(): Promise<void> {
    if (registered) return;
    await call(savePushToken, { body: { pushToken: await gateway.register() } }, { background: true });
    registered = true;
  }

  function open(opened: Opened): void {
    screens.openSubject(opened);
    const { batchId } = opened;
    if (batchId) call(markRead, { body: { batchId } }, { background: true }).catch(carryOn);
  }

  showOnScreen = (message, opens) => screens.showInApp(message, () => open(opens));
  register().catch(carryOn);
  const stops = [
    listenForAlerts(gateway, notifier),
    gateway.onOpen(open),
    onReconnect(() => register().catch(carryOn)),
    () => (showOnScreen = undefined),
  ];
  return () => stops.forEach((stop) => stop());
}

let deviceTurns = Promise.resolve();

/** One change at a time, so that a slow rebuild cannot bring back what a later one, or a sign-out, removed. */
function inTurn(change: () => Promise<void>): Promise<void> {
  return (deviceTurns = deviceTurns.then(change).catch(carryOn));
}

export function replaceReminders(notifier: Notifier, reminders: Reminder[]): Promise<void> {
  return inTurn(() => notifier.setReminders(reminders));
}

export function clearAlerts(notifier: Notifier): Promise<void> {
  return inTurn(() => notifier.clear());
}
