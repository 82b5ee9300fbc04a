// The phone's alerts and reminders against the stand-in. Notifee and the device's stores are played by maps.
import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { AppState } from "react-native";
import { beforeEach, expect, it, onTestFinished, vi } from "vitest";
import { users } from "@/drizzle/accounts";
import { clearAlerts, replaceReminders, startAlerts } from "@/lib/alerts";
import { call } from "@/lib/api/call";
import { enter } from "@/lib/api/sign-in";
import { notifier } from "@/lib/device/notifier";
import { applyLanguage, translator } from "@/lib/i18n/language";
import { remindersFor } from "@/lib/reminders";
import { signIn } from "@/shared/contracts/accounts";
import { dayBefore } from "../support/cast";
import { ScriptedPush } from "../support/scripted-push";
import { withStandIn } from "../support/stand-in";

const device = vi.hoisted(() => ({ url: "", shown: new Map(), scheduled: new Map(), launchedBy: undefined }));

vi.mock("@notifee/react-native", () => ({
  AlarmType: {},
  AndroidImportance: {},
  AndroidNotificationSetting: {},
  AndroidStyle: {},
  EventType: {},
  TriggerType: {},
  default: {
    onBackgroundEvent() {},
    onForegroundEvent() {},
    createChannel: async ({ id }) => id,
    isChannelBlocked: async () => false,
    deleteChannel: async () => undefined,
    getNotificationSettings: async () => ({ android: {} }),
    displayNotification: async (notification) => device.shown.set(notification.id, notification),
    createTriggerNotification: async (notification) => device.scheduled.set(notification.id, notification),
    cancelTriggerNotifications: async () => device.scheduled.clear(),
    cancelAllNotifications: async () => [device.shown, device.scheduled].forEach((held) => held.clear()),
    getInitialNotification: async () => ({ notification: device.launchedBy }),
  },
}));
vi.mock("react-native", () => ({ Platform: { OS: "android" }, AppState: { currentState: "active" } }));
vi.mock("@/lib/api/address", () => ({ apiUrl: (path) => `${device.url}/api/v1${path}` }));
vi.mock("@/lib/offline/stored", () => ({ readStored: async () => undefined, writeStored: async () => undefined }));
vi.mock("@/lib/device/token-store", async (original) => ({
  ...(await original<object>()),
  storeTokens: async () => undefined,
}));
vi.mock("expo-secure-store", () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1 }));
vi.mock("expo-crypto", () => import("node:crypto"));
vi.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }));

const world = withStandIn();

beforeEach(async () => {
  device.url = world.url;
  await Promise.all([applyLanguage(), clearAlerts(notifier)]);
});

async function remindersOf(professional) {
  const { items } = await professional.get("/allocations?phase=current");
  return remindersFor(items, new Date(dayBefore), translator.t);
}

it("rebuilds reminders after a reboot without the shift cancelled meanwhile, and clears them at sign-out", async () => {
  const { manager, professional, allocation: kept } = await world.cast.confirmed();
  const later = { startsAt: "2027-02-12T19:00:00-03:00", endsAt: "2027-02-13T07:00:00-03:00" };
  const { shift } = await world.cast.confirmed({ manager, professional, ...later });
  await replaceReminders(notifier, await remindersOf(professional));
  expect(device.scheduled.size).toBe(4);

  device.scheduled.clear();
  await manager.post(`/shifts/${shift.id}/cancel`);
  const reminders = await remindersOf(professional);
  await replaceReminders(notifier, reminders);
  expect([...device.scheduled.keys()]).toEqual([`checkIn:${kept.id}`, `checkOut:${kept.id}`]);
  expect(reminders.map(({ inMs }) => inMs / 3_600_000)).toEqual([33.5, 46]);

  await Promise.all([replaceReminders(notifier, reminders), clearAlerts(notifier)]);
  expect(device.scheduled.size).toBe(0);
});

it("saves the gateway's token, and shows a message in the app when in front and on the device when not", async () => {
  const person = await world.cast.newcomer("professional");
  await enter(await call(signIn, { body: person.account }));
  const push = new ScriptedPush();
  const screens = { showInApp: vi.fn(), openSubject: vi.fn() };
  onTestFinished(startAlerts(push, notifier, screens));
  await expect
    .poll(() => world.ctx.db.select().from(users).where(eq(users.id, person.id)), { timeout: 20_000 })
    .toMatchObject([{ pushToken: "scripted:1" }]);

  push.emitUrgentShift(randomUUID());
  AppState.currentState = "background";
  const shiftId = randomUUID();
  push.emitUrgentShift(shiftId);
  await expect.poll(() => device.shown.size).toBe(1);
  expect(screens.showInApp).toHaveBeenCalledOnce();

  // The tap starts the app afresh.
  [device.launchedBy] = device.shown.values();
  onTestFinished(notifier.onTap((opened) => push.open(opened)));
  await expect.poll(() => screens.openSubject.mock.calls).toMatchObject([[{ recordType: "shift", recordId: shiftId }]]);
});
