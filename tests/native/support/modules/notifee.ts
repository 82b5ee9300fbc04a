export const AndroidImportance = { HIGH: 4 };
export const AuthorizationStatus = { DENIED: 0, AUTHORIZED: 1 };
export const EventType = { PRESS: 1 };
export const TriggerType = { TIMESTAMP: 0 };

/** The system's side: what it shows, what it will show, and who hears of a tap. */
export const tray = { allowed: true, shown: [], scheduled: [], listener: undefined };

export const tapNotification = (notification) => tray.listener({ type: EventType.PRESS, detail: { notification } });

const notifee = {
  onForegroundEvent: () => undefined,
  onBackgroundEvent: (listener) => (tray.listener = listener),
  getInitialNotification: async () => null,
  getNotificationSettings: async () => ({ authorizationStatus: Number(tray.allowed) }),
  requestPermission: jest.fn(async () => void (tray.allowed = true)),
  createChannel: async ({ id }) => id,
  displayNotification: async (notification) => void tray.shown.push(notification),
  createTriggerNotification: async (notification, trigger) => void tray.scheduled.push({ ...notification, trigger }),
  cancelTriggerNotifications: async () => void (tray.scheduled = []),
  cancelAllNotifications: async () => void Object.assign(tray, { shown: [], scheduled: [] }),
};
export default notifee;
