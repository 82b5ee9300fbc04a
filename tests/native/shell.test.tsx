import { readdirSync } from "node:fs";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getLocales } from "expo-localization";
import { router } from "expo-router";
import { Appearance, BackHandler, Dimensions, Platform } from "react-native";
import { gone, nativeViews, see, systemEvent, tap, type } from "./support/gestures";
import * as SecureStore from "./support/modules/secure-store";
import { fromApp, withPhone } from "./support/phone";

const phone = withPhone();

const insets = { top: 47, bottom: 34, left: 0, right: 0 };

function giveNotchAndHomeBar() {
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  for (const view of nativeViews("RNCSafeAreaProvider"))
    fireEvent(view, "insetsChange", { nativeEvent: { insets, frame } });
}

const visible = (role) => screen.UNSAFE_root.findAll((node) => node.type === "View" && node.props.role === role).at(-1);

test("screens, the tab bar, sheets and the offline banner keep clear of the notch and the home bar", async () => {
  await phone.launchAs(await phone.cast.professional());
  await tap(/^20\skm$/);
  giveNotchAndHomeBar();
  expect(visible("main")).toHaveStyle({ paddingTop: 47, paddingBottom: 0 });
  expect(visible("navigation")).toHaveStyle({ paddingBottom: 34 });
  expect(nativeViews("View").find((view) => view.props.accessibilityViewIsModal)).toHaveStyle({ paddingBottom: 34 });
  await tap("Close");

  act(() => router.push("/credentials"));
  await see(/COREN/);
  expect(visible("main")).toHaveStyle({ paddingTop: 47, paddingBottom: 34 });

  phone.signal.lose();
  act(() => router.push("/payouts"));
  await see(/offline/i);
  expect(visible("main")).toHaveStyle({ paddingTop: 0 });
});

test("a form makes room for the keyboard, and gives all of it back", async () => {
  await phone.launch();
  const email = await screen.findByLabelText("E-mail");
  expect(email.props).toMatchObject({ autoCapitalize: "none", autoCorrect: false });
  expect(email.props.keyboardType ?? email.props.inputMode).toMatch(/^email/);
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);
  expect(nativeViews("RCTScrollView")[0]).toHaveProp("keyboardShouldPersistTaps", "handled");

  const avoiding = screen.UNSAFE_root.findAllByProps({ behavior: "padding" }).at(-1);
  const [room] = avoiding.findAllByType("View");
  await act(() => room.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 810 } } }));
  const moment = Platform.OS === "ios" ? "Will" : "Did";
  await systemEvent(`keyboard${moment}Show`, { endCoordinates: { screenY: 508, height: 336 } });
  expect(room).toHaveStyle({ paddingBottom: 302 });
  // Android's figure for a closed keyboard is the window less both system bars.
  await systemEvent(`keyboard${moment}Hide`, { endCoordinates: { screenY: Platform.OS === "ios" ? 844 : 763 } });
  expect(room).toHaveStyle({ paddingBottom: 0 });
});

test("going back closes a sheet, then steps back through onboarding with nothing lost", async () => {
  const exit = jest.spyOn(BackHandler, "exitApp");
  const back = () => (Platform.OS === "android" ? systemEvent("hardwareBackPress") : tap("Back"));
  await phone.launchAs(await phone.cast.newcomer("professional"));
  await type("CPF", "529.982.247-25");
  await tap("Continue");
  await tap(/^Nursing technician/, "checkbox");
  await tap("Continue");

  // Android gives the button to an open modal, as a request to close.
  await tap(/^Council's state/);
  fireEvent(nativeViews("Modal")[0], "requestClose");
  expect(nativeViews("Modal")).toHaveLength(0);
  expect(screen.getByLabelText("Council number")).toBeOnTheScreen();

  await back();
  expect(await screen.findByRole("checkbox", { name: /^Nursing technician/ })).toBeChecked();
  await back();
  expect(await screen.findByLabelText("CPF")).toHaveDisplayValue("529.982.247-25");
  expect(exit).not.toHaveBeenCalled();
  if (Platform.OS !== "android") return;
  await back();
  expect(exit).toHaveBeenCalledTimes(1);
});

test("going back from a changed setting asks first, and from an unchanged one does not", async () => {
  const back = () => (Platform.OS === "android" ? systemEvent("hardwareBackPress") : tap("Back"));
  await phone.launchAs(await phone.cast.professional(), "/profile");
  await tap(/^Change password/);
  await screen.findByLabelText("New password");
  await back();
  expect(phone.path()).toBe("/profile");

  await tap(/^Change password/);
  await type("New password", "outra-senha-boa-2");
  expect(nativeViews("RNSScreen").at(-1)).toHaveProp("gestureEnabled", false);
  await back();
  await tap("Keep editing");
  expect(screen.getByLabelText("New password")).toHaveDisplayValue("outra-senha-boa-2");
  await back();
  await tap(/^Discard/);
  expect(phone.path()).toBe("/profile");
});

test("tokens are kept in this device's secure store alone, which is tried again when it throws", async () => {
  const { loadTokens } = fromApp("lib/device/token-store");
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error("Keystore is busy"));
  await phone.launchAs(await phone.cast.professional());
  const tokens = JSON.parse(SecureStore.keychain.get("tokens"));
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith("tokens", expect.any(String), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect(`${await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())}`).not.toContain(tokens.refreshToken);

  SecureStore.deleteItemAsync.mockClear();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error("Could not decrypt the value"));
  expect(await waitFor(loadTokens)).toEqual(tokens);
  expect(SecureStore.deleteItemAsync).not.toHaveBeenCalled();
});

test("a link opened while signed out is followed after signing in, and back leads home", async () => {
  const nurse = await phone.cast.professional();
  const shift = await phone.cast.publishedShift(await phone.cast.manager());
  await phone.launch(`/shifts/${shift.id}`);
  await type("E-mail", nurse.email);
  await type("Password", nurse.password);
  await tap("Sign in");
  await see("Adult ICU, ten beds.");
  await tap("Back");
  await gone("Adult ICU, ten beds.");
  expect(phone.path()).toBe("/feed");
});

test("a phone in Portuguese gets Portuguese, and the dark theme reaches the system's controls", async () => {
  const setScheme = jest.spyOn(Appearance, "setColorScheme");
  getLocales.mockReturnValueOnce([{ languageCode: "pt" }]).mockReturnValueOnce([{ languageCode: "pt" }]);
  await phone.launch();
  await see("Entrar");
  expect(visible("main")).toHaveStyle({ backgroundColor: "#FFFFFF" });
  await act(async () => fromApp("lib/preferences").setPreferences({ theme: "dark" }));
  expect(setScheme).toHaveBeenLastCalledWith("dark");
  expect(visible("main")).toHaveStyle({ backgroundColor: "#0F172A" });
  await act(async () => fromApp("lib/preferences").setPreferences({ theme: "system" }));
});

test("a tablet has the tabs in a rail under the status bar, and offers no keyboard shortcuts", async () => {
  Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } });
  await phone.launchAs(await phone.cast.reviewer());
  await screen.findAllByRole("tab");
  await phone.settled();
  giveNotchAndHomeBar();
  expect(visible("navigation")).toHaveStyle({ paddingTop: 47 });
  expect(screen.queryByRole("button", { name: /shortcuts/i })).toBeNull();
});

/** The paths of a route group's screens, but for those that need an id. */
function screensOf(group) {
  return readdirSync(`app/(${group})`, { recursive: true })
    .map((name) => `/${name}`.replaceAll("\\", "/"))
    .filter((name) => name.endsWith(".tsx") && !/\[|_layout/.test(name))
    .map((name) => name.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, ""));
}

test("every screen that needs no id opens on real records, without a warning", async () => {
  const { professional, manager, allocation } = await phone.cast.worked();
  await manager.post(`/allocations/${allocation.id}/approve`, {});
  const { credential } = await phone.cast.professional({ verified: false });
  const visits = [
    [professional, [...screensOf("professional"), "/inbox", `/allocations/${allocation.id}`]],
    [manager, screensOf("organisation")],
    [await phone.cast.reviewer(), [...screensOf("reviewer"), `/review/credentials/${credential.id}`]],
  ];
  for (const [person, paths] of visits) {
    for (const path of paths) {
      await (path === paths[0] ? phone.launchAs(person, path) : phone.launch(path));
      await screen.findAllByRole("heading");
      await phone.settled();
      expect(phone.path()).toBe(path);
    }
  }
});
