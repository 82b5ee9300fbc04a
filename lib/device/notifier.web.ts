import type { Alert, Notifier } from "@/lib/device/notifier-types";
import type { Opened } from "@/lib/device/push-gateway";

/** A longer timer overflows and fires at once. */
const longestTimerMs = 2 ** 31 - 1;

// Chrome on Android has the class, but throws when a page constructs one.
const supported = "Notification" in globalThis && !navigator.userAgent.includes("Android");
const shown = new Set<Notification>();
let timers: ReturnType<typeof setTimeout>[] = [];
let tapHandler: ((opened: Opened) => void) | undefined;

async function show({ id, title, body, opens }: Alert): Promise<void> {
  if (!supported || Notification.permission !== "granted") return;
  // The tag makes one notification of the same alert from several tabs.
  const notification = new Notification(title, { body, tag: id });
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapHandler?.(opens);
  };
}

/** A browser schedules nothing for a closed page, so reminders last as long as the tab. */
export const notifier: Notifier = {
  async permission() {
    if (!supported) return "unsupported";
    return Notification.permission === "default" ? "unasked" : Notification.permission;
  },

  async askPermission() {
    await Notification.requestPermission();
  },

  show,

  async setReminders(reminders) {
    timers.forEach(clearTimeout);
    timers = reminders.filter(({ inMs }) => inMs <= longestTimerMs).map((due) => setTimeout(() => show(due), due.inMs));
  },

  async clear() {
    timers.forEach(clearTimeout);
    shown.forEach((notification) => notification.close());
  },

  onTap(handler) {
    tapHandler = handler;
    return () => (tapHandler = undefined);
  },
};
