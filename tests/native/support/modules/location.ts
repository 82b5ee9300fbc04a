import { Platform } from "react-native";
import { hospitalPoint } from "@/tests/support/cast";
import { setAppState } from "../gestures";

const usual = () => ({
  point: hospitalPoint,
  switchedOn: true,
  granted: true,
  precise: true,
  /** What she answers when the system asks for the permission. */
  grantsWhenAsked: false,
  /** Android's "improve location accuracy". While it is off, each reading offers a dialog unless told not to. */
  improvedAccuracy: true,
  mocked: false,
  dialogs: [],
});

/** What the phone's location service reports. Tests change it. */
export const gps = usual();
export const resetGps = () => Object.assign(gps, usual());

/** A system dialog takes the app out of the front until it is answered. */
async function showDialog(name) {
  gps.dialogs.push(name);
  setAppState(Platform.OS === "ios" ? "inactive" : "background");
  await new Promise((resolve) => setTimeout(resolve));
  if (name === "permission") gps.granted = gps.grantsWhenAsked;
  setAppState("active");
}

async function offerAccuracy({ mayShowUserSettingsDialog = true }) {
  if (Platform.OS !== "android" || gps.improvedAccuracy || !mayShowUserSettingsDialog) return;
  await showDialog("accuracy");
  throw new Error("Location request failed due to unsatisfied device settings");
}

const reading = () => ({
  coords: { latitude: gps.point.lat, longitude: gps.point.lng, accuracy: 8 },
  ...(Platform.OS === "android" && { mocked: gps.mocked }),
  timestamp: Date.now(),
});

export const Accuracy = { Balanced: 3, Highest: 5 };
export const hasServicesEnabledAsync = async () => gps.switchedOn;
export const getForegroundPermissionsAsync = async () => ({
  granted: gps.granted,
  ...(Platform.OS === "ios"
    ? { ios: { accuracy: gps.precise ? "full" : "reduced" } }
    : { android: { accuracy: gps.precise ? "fine" : "coarse" } }),
});
export const requestForegroundPermissionsAsync = jest.fn(() =>
  showDialog("permission").then(getForegroundPermissionsAsync),
);
export const getLastKnownPositionAsync = async () => null;
export const getCurrentPositionAsync = (options) => offerAccuracy(options).then(reading);
export const watchPositionAsync = jest.fn(async (options, report) => {
  await offerAccuracy(options);
  const timer = setTimeout(() => report(reading()));
  return { remove: () => clearTimeout(timer) };
});
