import { focusManager } from "@tanstack/react-query";
import { call } from "@/lib/api/call";
import { onReconnect } from "@/lib/api/connection";
import type { Notifier, Reminder } from "@/lib/device/notifier-types";
import type { Opened, PushGateway, PushMessage } from "@/lib/device/push-gateway";
import { markRead, savePushToken } from "@/shared/contracts/notifications";

export interface AlertScreens {
  showInApp(message: PushMessage, open: () => void): void;
  openSubject(opened: Opened): void;
}

// Nothing depends on an alert: its message stays in the inbox, and its shift in the feed.
const carryOn = (): void => undefined;

/** Shows what the gateway delivers, in the app when it is in front and on the device when not. Returns the way to stop. */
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

  function present(message: PushMessage): void {
    const { title, body, batchId, kind, recordType, recordId } = message;
    const opens = { batchId, kind, recordType, recordId };
    if (focusManager.isFocused()) screens.showInApp(message, () => open(opens));
    else notifier.show({ id: batchId, title, body, opens }).catch(carryOn);
  }

  register().catch(carryOn);
  const stops = [gateway.onMessage(present), gateway.onOpen(open), onReconnect(() => register().catch(carryOn))];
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
