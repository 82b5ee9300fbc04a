// Notifee's native half. Its own JavaScript runs above this, and validates every channel, notification and trigger.
import { AppRegistry, AppState, DeviceEventEmitter, NativeModules, Platform } from "react-native";

const [press, actionPress] = [1, 2];
const exactAlarmTypes = [2, 3, 4];

const usual = () => ({
  allowed: true,
  exactAlarms: true,
  batterySaving: false,
  channels: new Map(),
  /** Everything displayed, in order, so that an alert shown twice is here twice. */
  shown: [],
  scheduled: [],
  /** The notification of the foreground service, while that runs. */
  service: undefined,
  launchedBy: undefined,
});

/** The system's side: its settings, what it shows and what it will show. */
export const tray = usual();
export const resetTray = () => Object.assign(tray, usual());

/** What the running app has registered for Android to start with no screen. */
export const headlessTasks = new Map();
AppRegistry.registerHeadlessTask = (name, provider) => void headlessTasks.set(name, provider);
const runHeadless = (name, data) => headlessTasks.get(name)()(data);

async function report(event) {
  const name = "app.notifee.notification-event";
  if (AppState.currentState === "active") DeviceEventEmitter.emit(name, event);
  else if (Platform.OS === "ios") DeviceEventEmitter.emit(`${name}-background`, event);
  else await runHeadless(name, event);
}

export const tapNotification = (notification) => report({ type: press, detail: { notification } });

export function tapAction(notification, title) {
  const { pressAction } = notification.android.actions.find((action) => action.title === title);
  return report({ type: actionPress, detail: { notification, pressAction } });
}

const settings = async () => ({
  authorizationStatus: Number(tray.allowed),
  android: { alarm: Number(tray.exactAlarms) },
});

export const nativeNotifee = (NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  addListener() {},
  removeListeners() {},
  getNotificationSettings: settings,
  requestPermission() {
    tray.allowed = true;
    return settings();
  },
  async getInitialNotification() {
    const notification = tray.launchedBy;
    tray.launchedBy = undefined;
    return notification ? { notification } : null;
  },
  // Android keeps a channel as it was first made.
  createChannel: async (channel) => void tray.channels.set(channel.id, tray.channels.get(channel.id) ?? channel),
  deleteChannel: async (id) => void tray.channels.delete(id),
  isChannelBlocked: async (id) => tray.channels.get(id)?.importance === 0,
  async displayNotification(notification) {
    if (!notification.android?.asForegroundService) return void tray.shown.push(notification);
    const starting = !tray.service;
    tray.service = notification;
    if (starting) void runHeadless("app.notifee.foreground-service-headless-task", { notification });
  },
  stopForegroundService: async () => void (tray.service = undefined),
  async createTriggerNotification(notification, trigger) {
    const dropped =
      Platform.OS === "android" && !tray.exactAlarms && exactAlarmTypes.includes(trigger.alarmManager?.type);
    if (!dropped) tray.scheduled.push({ ...notification, trigger });
  },
  cancelTriggerNotifications: async () => void (tray.scheduled = []),
  cancelAllNotifications: async () => void Object.assign(tray, { shown: [], scheduled: [] }),
  isBatteryOptimizationEnabled: async () => tray.batterySaving,
  openBatteryOptimizationSettings: jest.fn(async () => undefined),
  openAlarmPermissionSettings: jest.fn(async () => undefined),
});
