import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SplashScreen from "expo-splash-screen";
import { Linking, Platform, View } from "react-native";
import { metresFromHospital } from "@/tests/support/cast";
import { night } from "@/tests/support/night";
import { moveAppTo, see, systemEvent, tap, type } from "./support/gestures";
import { Accuracy, gps, watchPositionAsync } from "./support/modules/location";
import { tapNotification, tray } from "./support/modules/notifee";
import { keychain } from "./support/modules/secure-store";
import { withPhone } from "./support/phone";

const phone = withPhone();

test("the core job: find a shift, apply, be confirmed, check in and out, and have the hours approved", async () => {
  const { cast } = phone;
  const [manager, nurse] = [await cast.manager(), await cast.professional()];
  const shift = await cast.publishedShift(manager);
  await phone.launch();
  await type("E-mail", nurse.email);
  await type("Password", nurse.password);
  await tap("Sign in");
  await tap(/Hospital Aurora/);
  await tap("Apply");
  await see("Application sent");
  expect(SplashScreen.hide).toHaveBeenCalled();
  const { refreshToken } = JSON.parse(keychain.get("tokens"));
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(refreshToken);

  await phone.launchAs(manager, `/org/shifts/${shift.id}`);
  await tap("Confirm Ana Souza");
  await see("Filled");

  await phone.setClock(night("18:55"));
  gps.point = metresFromHospital(500);
  await phone.launchAs(nurse);
  await tap("Go to check-in");
  await tap("Check in");
  await see(/You are 500\sm from the site/);
  gps.point = metresFromHospital(50);
  await tap("Check in");
  await see("Check-in received");
  expect(watchPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ accuracy: Accuracy.Highest }),
    expect.any(Function),
  );

  await phone.setClock(night("07:01"));
  await phone.relaunch(phone.path());
  await tap("Check out");
  await see("Check-out received");

  await phone.launchAs(manager);
  await tap(/^Approve/, "tab");
  await tap(/^Approve R\$\s240,00 for Ana Souza/);
  await waitFor(async () => expect((await nurse.get("/payouts")).items).toMatchObject([{ amountCents: 24_000 }]));
  expect((await nurse.get("/allocations")).items).toMatchObject([{ checkInDistanceM: 50, flags: [] }]);
});

test("a night without signal, and a restart in it, is kept on the phone and paid in full", async () => {
  const { professional, manager, allocation } = await phone.cast.confirmed();
  const read = () => manager.get(`/allocations/${allocation.id}`);
  await phone.setClock(night("18:55"));
  await phone.launchAs(professional);
  await tap("Go to check-in");
  await waitFor(async () => expect(await AsyncStorage.getItem(`cache:${professional.id}`)).toContain(allocation.id));
  phone.signal.lose();
  await tap("Check in");
  await see("Check-in saved on this phone");

  await phone.setClock(night("07:01"));
  await phone.relaunch(phone.path());
  await tap("Check out");
  await see("Check-out saved on this phone");
  expect((await read()).status).toBe("no_show");

  await phone.setClock(night("07:10"));
  phone.signal.regain();
  await see("Check-out received");
  expect(await read()).toMatchObject({ status: "checked_out", amountCents: 24_000, flags: ["offline"] });
});

test("a waiting check-in is sent when the app comes back to the front", async () => {
  const { professional, allocation } = await phone.cast.confirmed();
  await phone.setClock(night("18:55"));
  // The connection never breaks and the queue's retry timer never fires, so only the return can send the event.
  const repeat = setInterval;
  const timers = jest.spyOn(globalThis, "setInterval");
  timers.mockImplementation((task, ms) => repeat(ms === 15_000 ? () => undefined : task, ms));
  await phone.cast.controls.post("/faults", { path: `/allocations/${allocation.id}/check-in`, status: 503, times: 1 });
  await phone.launchAs(professional, `/check-in/${allocation.id}`);
  await tap("Check in");
  await waitFor(() =>
    expect(AsyncStorage.setItem.mock.calls.filter(([key]) => /^attendance/.test(key))).toHaveLength(2),
  );
  timers.mockRestore();
  await moveAppTo("background");
  await see("Check-in saved on this phone");

  await moveAppTo("active");
  await see("Check-in received");
  expect((await professional.get(`/allocations/${allocation.id}`)).status).toBe("checked_in");
});

test("with location off, Check-in opens the settings and looks again on return", async () => {
  const { professional, allocation } = await phone.cast.confirmed();
  await phone.setClock(night("18:55"));
  Object.assign(gps, { switchedOn: false, point: metresFromHospital(40) });
  await phone.launchAs(professional, `/check-in/${allocation.id}`);
  await tap("Open settings");
  if (Platform.OS === "ios") expect(Linking.openSettings).toHaveBeenCalled();
  else expect(Linking.sendIntent).toHaveBeenCalledWith("android.settings.LOCATION_SOURCE_SETTINGS");

  await moveAppTo("background");
  gps.switchedOn = true;
  await moveAppTo("active");
  await see(/^40\sm$/);
});

test("a refused permission is asked for once, and each kind of location gets its own help", async () => {
  const { professional, allocation } = await phone.cast.confirmed();
  await phone.setClock(night("18:50"));
  Object.assign(gps, { granted: false, improvedAccuracy: false });
  await phone.launchAs(professional);
  await waitFor(() => expect(gps.dialogs).toEqual(["permission"]));
  await phone.settled();
  await moveAppTo("background");
  await phone.setClock(night("18:55"));
  await moveAppTo("active");
  await phone.settled();
  expect(gps.dialogs).toEqual(["permission"]);

  await tap("Go to check-in");
  await see("Location is not allowed");
  Object.assign(gps, { grantsWhenAsked: true, precise: false });
  await tap("Try again");
  await see("Precise location is needed");

  await moveAppTo("background");
  Object.assign(gps, { precise: true, mocked: true });
  await moveAppTo("active");
  await see("You are at the site");
  await tap("Check in");
  // iOS does not tell an app that a position is mocked.
  await see(Platform.OS === "android" ? "Check-in refused" : "Check-in received");
  expect(gps.dialogs).toEqual(["permission", "permission", "permission"]);
  expect((await professional.get(`/allocations/${allocation.id}`)).status).toBe(
    Platform.OS === "android" ? "confirmed" : "checked_in",
  );
});

test("a confirmation schedules reminders that open Check-in, and a release alerts a phone in the background", async () => {
  const { cast } = phone;
  const [manager, nurse] = [await cast.manager({ site: { name: "Sala <B> & Cia" } }), await cast.professional()];
  const shift = await cast.publishedShift(manager);
  const application = await nurse.post(`/shifts/${shift.id}/applications`);
  tray.allowed = false;
  await phone.launchAs(nurse, "/inbox");
  await tap("Turn on");
  expect(tray.allowed).toBe(true);
  await phone.settled();

  const allocation = await manager.post(`/applications/${application.id}/confirm`);
  await waitFor(() => expect(tray.scheduled).toHaveLength(2));
  expect(tray.scheduled[1].trigger.timestamp / 60_000).toBeCloseTo(Date.parse(shift.endsAt) / 60_000, -1);
  await tapNotification(tray.scheduled[0]);
  await waitFor(() => expect(phone.path()).toBe(`/check-in/${allocation.id}`));
  await phone.settled();

  await moveAppTo("background");
  await manager.post(`/allocations/${allocation.id}/release`, { reason: "The ward has closed" });
  await waitFor(() => expect(tray.shown).toHaveLength(1));
  expect(tray.shown[0].body).toContain(Platform.OS === "android" ? "Sala &lt;B> &amp; Cia" : "Sala <B> & Cia");
});

test("the native slider sets the radius", async () => {
  const nurse = await phone.cast.professional();
  await phone.launchAs(nurse);
  await tap(/^20\skm$/);
  fireEvent(await screen.findByLabelText("Radius"), "valueChange", 35);
  await tap(/^Save/);
  await waitFor(async () => expect((await nurse.get("/me")).professional.radiusKm).toBe(35));
});

test("the room for the keyboard counts from the top of the screen, above the status bar", async () => {
  await phone.launch();
  await screen.findByLabelText("E-mail");
  const avoiding = screen.UNSAFE_root.findAllByProps({ behavior: "padding" }).at(-1);
  const [room] = avoiding.findAllByType("View");
  let frame = avoiding;
  while (frame.type !== "View") frame = frame.parent;
  View.prototype.measure.mockImplementationOnce((report) => report(0, 24, 390, 820, 0, 24));
  await act(async () => frame.props.onLayout());
  await act(() => room.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 820 } } }));
  const keyboard = { endCoordinates: { screenY: 508, height: 336 } };
  await systemEvent(Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow", keyboard);
  expect(room).toHaveStyle({ paddingBottom: 336 });
});
