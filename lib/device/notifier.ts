import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from "@notifee/react-native";
import { Linking, Platform } from "react-native";
import type { Alert, Notifier } from "@/lib/device/notifier-types";
import type { Opened } from "@/lib/device/push-gateway";
import { translator } from "@/lib/i18n/language";
import { readStored, writeStored } from "@/lib/offline/stored";

const askedKey = "asked-for-alerts";

let tapHandler: ((opened: Opened) => void) | undefined;
let unheardTap: Opened | undefined;
let lastTapId: string | undefined;

/** A tap that starts the app can be reported both as an event and as the initial notification. */
function tapped(notification: Notification | undefined): void {
  if (typeof notification?.data?.opens !== "string" || notification.id === lastTapId) return;
  lastTapId = notification.id;
  const opened = JSON.parse(notification.data.opens) as Opened;
  if (tapHandler) tapHandler(opened);
  else unheardTap = opened;
}

async function hear({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) tapped(detail.notification);
}

// At import, since a tap can arrive before any screen exists.
notifee.onBackgroundEvent(hear);
notifee.onForegroundEvent(hear);

/** One Android channel for each kind, so that the system's settings can tell them apart. */
async function toNotification({ id, title, body, opens }: Alert): Promise<Notification> {
  const name = translator.t(`notifications.kinds.${opens.kind}`);
  const channelId = await notifee.createChannel({ id: opens.kind, name, importance: AndroidImportance.HIGH });
  // Android reads these as HTML, and a site's name is its manager's own text.
  const plain = (text: string): string =>
    Platform.OS === "android" ? text.replaceAll("&", "&amp;").replaceAll("<", "&lt;") : text;
  return {
    id,
    title: plain(title),
    body: plain(body),
    data: { opens: JSON.stringify(opens) },
    android: { channelId, pressAction: { id: "default" } },
    ios: { sound: "default" },
  };
}

export const notifier: Notifier = {
  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return "granted";
    // Android says "denied" before anyone has been asked.
    return (await readStored(askedKey)) ? "denied" : "unasked";
  },

  async askPermission() {
    await notifee.requestPermission();
    await writeStored(askedKey, true);
  },

  openSettings: () => Linking.openSettings(),

  async show(alert) {
    await notifee.displayNotification(await toNotification(alert));
  },

  async setReminders(reminders) {
    const nowMs = Date.now();
    await notifee.cancelTriggerNotifications();
    for (const { inMs, ...alert } of reminders) {
      const trigger = { type: TriggerType.TIMESTAMP, timestamp: nowMs + inMs } as const;
      await notifee.createTriggerNotification(await toNotification(alert), trigger);
    }
  },

  async clear() {
    unheardTap = undefined;
    await notifee.cancelAllNotifications();
  },

  onTap(handler) {
    tapHandler = handler;
    if (unheardTap) handler(unheardTap);
    unheardTap = undefined;
    void notifee.getInitialNotification().then((initial) => tapped(initial?.notification));
    return () => (tapHandler = undefined);
  },
};
