import { AlarmType, AndroidForegroundServiceType, AndroidImportance } from "@notifee/react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { night } from "@/tests/support/night";
import { moveAppTo, see, tap } from "./support/gestures";
import { runBackgroundTask, timetable } from "./support/modules/background-task";
import { nativeNotifee, tapAction, tapNotification, tray } from "./support/modules/notifee";
import { fromApp, withPhone } from "./support/phone";

const phone = withPhone();
const isAndroid = Platform.OS === "android";

const shownAbout = ({ id }) => tray.shown.filter(({ data }) => JSON.parse(data.opens).recordId === id);

/** A nurse whose app is open and connected, which its having caught up with one message proves. */
async function connectedNurse(path) {
  const [manager, nurse] = [await phone.cast.manager(), await phone.cast.professional()];
  const postUrgent = () => phone.cast.publishedShift(manager, { urgent: true });
  const inInbox = (shift) =>
    waitFor(async () => {
      const message = (await nurse.get("/notifications")).items.find(({ recordId }) => recordId === shift.id);
      expect(message).toBeDefined();
      return message;
    });
  const { batchId } = await inInbox(await postUrgent());
  await phone.launchAs(nurse, path);
  await waitFor(async () => expect(await AsyncStorage.getItem("seen-alerts")).toContain(batchId));
  await phone.settled();
  return { manager, nurse, postUrgent, inInbox };
}

test("the background check alerts a killed app once, and the tap that starts it opens the shift", async () => {
  const { nurse, postUrgent, inInbox } = await connectedNurse();
  expect([...timetable.tasks.values()]).toEqual([{ minimumInterval: 15 }]);
  await moveAppTo("background");
  const heardLive = await postUrgent();
  await waitFor(() => expect(shownAbout(heardLive)).toHaveLength(1));

  phone.kill();
  const missed = await postUrgent();
  await inInbox(missed);
  expect([await phone.wakeForTask(), await phone.wakeForTask()]).toEqual([true, true]);
  expect(tray.shown).toEqual([...shownAbout(heardLive), ...shownAbout(missed)]);
  expect(tray.shown).toHaveLength(2);

  // The system reports this tap twice: as an event before any screen exists, and as what started the app.
  [tray.launchedBy] = shownAbout(missed);
  await tapNotification(tray.launchedBy);
  await phone.launch();
  await see("Adult ICU, ten beds.");
  expect(phone.path()).toBe(`/shifts/${missed.id}`);
  await waitFor(async () => expect((await inInbox(missed)).readAt).not.toBeNull());
  await tap("Back");
  await waitFor(() => expect(phone.path()).toBe("/feed"));

  await phone.launchAs(nurse);
  await waitFor(() => expect(timetable.tasks.size).toBe(1));
  phone.swipeAway();
  await fromApp("lib/api/sign-in").leave();
  expect(timetable.tasks.size).toBe(0);
});

test("a check-in saved before a kill is sent by the background check, and still shows with no signal", async () => {
  const { professional, manager, allocation } = await phone.cast.confirmed();
  const read = () => manager.get(`/allocations/${allocation.id}`);
  await phone.setClock(night("18:55"));
  await phone.launchAs(professional);
  await tap("Go to check-in");
  await phone.settled();
  await fromApp("lib/offline/query-cache").saveQueryCache();
  phone.signal.lose();
  await tap("Check in");
  await see("Check-in saved on this phone");
  phone.kill();

  await phone.setClock(night("21:00"));
  expect(await phone.wakeForTask()).toBe(false);
  expect((await read()).status).toBe("no_show");
  phone.signal.regain();
  expect(await phone.wakeForTask()).toBe(true);
  const { status, checkInAt } = await read();
  expect(status).toBe("checked_in");
  expect(Date.parse(checkInAt) / 60_000).toBeCloseTo(Date.parse(night("18:55")) / 60_000, -1);

  phone.signal.lose();
  await phone.launch(`/check-in/${allocation.id}`);
  await see("On shift");
});

test("a shift confirmed while the app is closed gets its reminders, which ring and are not held back", async () => {
  const { manager, nurse } = await connectedNurse();
  const shift = await phone.cast.publishedShift(manager);
  const application = await nurse.post(`/shifts/${shift.id}/applications`);
  phone.kill();
  tray.channels.set("check_reminder", { id: "check_reminder", importance: AndroidImportance.HIGH });
  tray.channels.set("application_update", { id: "application_update", importance: AndroidImportance.NONE });
  const allocation = await manager.post(`/applications/${application.id}/confirm`);
  await phone.wakeForTask();

  expect(tray.scheduled.map(({ id }) => id)).toEqual([`checkIn:${allocation.id}`, `checkOut:${allocation.id}`]);
  const [{ android, ios, trigger }] = tray.scheduled;
  if (!isAndroid) return expect(ios.sound).toBe("default");
  expect(android.smallIcon).toBe("notification_mark");
  expect(trigger.alarmManager.type).toBe(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
  expect([...tray.channels.values()]).toMatchObject([
    { id: "application_update.audible", importance: AndroidImportance.NONE },
    { id: android.channelId, importance: AndroidImportance.HIGH, sound: "default" },
  ]);
});

test("the settings say what reaches this phone when the app is closed", async () => {
  const { professional } = await phone.cast.confirmed();
  tray.exactAlarms = false;
  await phone.launchAs(professional, "/settings/notifications");
  await see(isAndroid ? "This phone checks now and then" : "This iPhone checks now and then");
  expect(screen.queryAllByRole("switch", { name: "Available now" })).toHaveLength(isAndroid ? 1 : 0);
  await waitFor(() => expect(tray.scheduled).toHaveLength(2));
  if (isAndroid) {
    await tap("Allow alarms");
    expect(nativeNotifee.openAlarmPermissionSettings).toHaveBeenCalled();
  }

  await moveAppTo("background");
  timetable.allowed = false;
  tray.exactAlarms = true;
  await moveAppTo("active");
  await see("This phone makes no checks");
  const exact = { trigger: { alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE } } };
  await waitFor(() => expect(tray.scheduled).toMatchObject([exact, exact]));
});

if (isAndroid) {
  const realSetTimeout = setTimeout;
  afterEach(() => void (globalThis.setTimeout = realSetTimeout));

  async function switchOn(hours) {
    await tap("Available now", "switch");
    await tap(`${hours} hours`);
    await see(/^On until/);
  }

  test("available now keeps alerts coming with no screen, through a break and a new token, until its hour", async () => {
    const { postUrgent, inInbox } = await connectedNurse("/settings/notifications");
    await switchOn(2);
    expect(tray.service.android).toMatchObject({
      ongoing: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
    });
    const [networkChanged] = NetInfo.addEventListener.mock.lastCall;
    phone.swipeAway();
    const rings = async (shift) => waitFor(() => expect(shownAbout(shift)).toHaveLength(1));
    await rings(await postUrgent());

    // A sleeping phone runs no timers, so the connection's own retry never comes.
    let retries = 0;
    globalThis.setTimeout = (task, ...rest) => (task.name === "connect" ? ++retries : realSetTimeout(task, ...rest));
    phone.signal.lose();
    await waitFor(() => expect(retries).toBe(1));
    const duringTheBreak = await postUrgent();
    await inInbox(duringTheBreak);
    phone.signal.regain();
    networkChanged({ isConnected: true });
    await rings(duringTheBreak);

    // The phone's clock goes first, since the server ends the connection as soon as its own has moved.
    Date.now = () => Date.parse("2027-02-09T10:00:00-03:00");
    await phone.setClock("2027-02-09T10:00:00-03:00");
    await rings(await postUrgent());

    await phone.setClock("2027-02-09T11:05:00-03:00");
    await runBackgroundTask();
    await waitFor(() => expect(tray.service).toBeUndefined());
    expect(tray.shown).toHaveLength(3);
  });

  test("available now needs notifications, and ends from its notification or at sign-out", async () => {
    Object.assign(tray, { allowed: false, batterySaving: true });
    await phone.launchAs(await phone.cast.professional(), "/settings/notifications");
    await tap("Available now", "switch");
    expect(screen.queryByText("8 hours")).toBeNull();
    await tap("Turn on");
    await tap("Open battery settings");
    expect(nativeNotifee.openBatteryOptimizationSettings).toHaveBeenCalled();
    await tap("8 hours");
    await see(/^On until/);

    await moveAppTo("background");
    await tapAction(tray.service, "Switch off");
    await waitFor(() => expect(tray.service).toBeUndefined());
    await moveAppTo("active");
    expect(screen.getByRole("switch", { name: "Available now" })).not.toBeChecked();

    await switchOn(12);
    phone.swipeAway();
    await fromApp("lib/api/sign-in").leave();
    await waitFor(() => expect(tray.service).toBeUndefined());
  });

  test("available now starts again when the app is opened after the phone killed it", async () => {
    await AsyncStorage.setItem("available-until", String(Date.now() + 3_600_000));
    await phone.launchAs(await phone.cast.professional());
    await waitFor(() => expect(tray.service?.title).toMatch(/^Available until/));
  });
}
