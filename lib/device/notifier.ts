import notifee, {
  AlarmType,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from "@notifee/react-native";
import { Linking, Platform } from "react-native";
import type { Alert, ForegroundService, Notifier } from "@/lib/device/notifier-types";
import type { Opened } from "@/lib/device/push-gateway";
import { translator } from "@/lib/i18n/language";
import { readStored, writeStored } from "@/lib/offline/stored";
import type { NotificationKind } from "@/shared/rules/vocabulary";
import { palette } from "@/theme.config";

const askedKey = "asked-for-alerts";
const serviceId = "available-now";
const stopActionId = "stop-service";
const isAndroid = Platform.OS === "android";

/** The icon is a drawable that scripts/android-notifications.js writes into the native project. */
const androidLook = { smallIcon: "notification_mark", color: palette.brand.light, pressAction: { id: "default" } };

let tapHandler: ((opened: Opened) => void) | undefined;
let unheardTap: Opened | undefined;
let lastTapId: string | undefined;
let runningService: AbortController | undefined;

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
  if (type === EventType.ACTION_PRESS && detail.pressAction?.id === stopActionId) runningService?.abort();
}

// The entry file imports this one, so that these are in place for a tap that comes before any screen exists.
notifee.onBackgroundEvent(hear);
notifee.onForegroundEvent(hear);

/**
 * One Android channel for each kind, so that the system's settings can tell them apart. Phones still hold silent ones
 * named by the bare kind. A channel's sound cannot be changed, so each is replaced, and stays off if the user blocked it.
 */
async function channelOf(kind: NotificationKind): Promise<string> {
  const id = await notifee.createChannel({
    id: `${kind}.audible`,
    name: translator.t(`notifications.kinds.${kind}`),
    importance: (await notifee.isChannelBlocked(kind)) ? AndroidImportance.NONE : AndroidImportance.HIGH,
    sound: "default",
  });
  await notifee.deleteChannel(kind);
  return id;
}

/** Android reads a notification as HTML, and a site's name is its manager's own text. */
function plain(text: string): string {
  return isAndroid ? text.replaceAll("&", "&amp;").replaceAll("<", "&lt;") : text;
}

async function toNotification({ id, title, body, opens }: Alert): Promise<Notification> {
  const style = { type: AndroidStyle.BIGTEXT, text: plain(body) } as const;
  return {
    id,
    title: plain(title),
    body: plain(body),
    data: { opens: JSON.stringify(opens) },
    android: { ...androidLook, style, channelId: await channelOf(opens.kind) },
    ios: { sound: "default" },
  };
}

async function mayUseExactAlarms(): Promise<boolean> {
  return (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED;
}

const service: ForegroundService = {
  define(work) {
    notifee.registerForegroundService(() => {
      runningService = new AbortController();
      return work(runningService.signal).finally(notifee.stopForegroundService);
    });
  },

  async start({ title, body, stopLabel }) {
    const name = translator.t("reach.available.title");
    const channelId = await notifee.createChannel({ id: serviceId, name, importance: AndroidImportance.LOW });
    await notifee.displayNotification({
      id: serviceId,
      title,
      body,
      android: {
        ...androidLook,
        channelId,
        ongoing: true,
        asForegroundService: true,
        // Android 15 ends a `dataSync` service after 6 hours, which is half a night.
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
        actions: [{ title: stopLabel, pressAction: { id: stopActionId } }],
      },
    });
  },

  stop: () => runningService?.abort(),
};

const hindrances: Notifier["hindrances"] = {
  read: async () => ({
    inexactAlarms: !(await mayUseExactAlarms()),
    batterySaving: await notifee.isBatteryOptimizationEnabled(),
  }),
  openSetting: (hindrance) =>
    hindrance === "inexactAlarms" ? notifee.openAlarmPermissionSettings() : notifee.openBatteryOptimizationSettings(),
};

export const notifier: Notifier = {
  ...(isAndroid && { service, hindrances }),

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
    // Without the alarm manager, Doze holds a reminder for hours. Notifee drops an exact alarm that is not allowed.
    const type = (await mayUseExactAlarms())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.cancelTriggerNotifications();
    for (const { inMs, ...alert } of reminders) {
      const trigger = { type: TriggerType.TIMESTAMP, timestamp: nowMs + inMs, alarmManager: { type } } as const;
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
