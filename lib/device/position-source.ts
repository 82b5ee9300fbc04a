import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import {
  followIntervalMs,
  type Located,
  type LocationProblem,
  type PositionSource,
  roughMaxAgeMs,
} from "@/lib/device/position";

const freshForMs = 15_000;

/** Android's "improve accuracy" dialog sends the app to the back. We read again on each return, so it would never end. */
const withNoDialog = { mayShowUserSettingsDialog: false };

function located({ coords, mocked }: Location.LocationObject): Located {
  const point = { lat: coords.latitude, lng: coords.longitude };
  return { fix: { point, accuracyM: coords.accuracy, mocked: mocked ?? false } };
}

/**
 * A phone first hands back its last fix, however old. One is taken as fresh if it is recent by the phone's clock or,
 * since that clock may be wrong, if it is newer than a fix already handed back.
 */
async function follow(report: (reading: Located) => void, signal: AbortSignal): Promise<void> {
  let firstTimestamp: number | undefined;
  const subscription = await Location.watchPositionAsync(
    { ...withNoDialog, accuracy: Location.Accuracy.Highest, timeInterval: followIntervalMs, distanceInterval: 0 },
    (reading) => {
      firstTimestamp ??= reading.timestamp;
      const isFresh = Math.abs(Date.now() - reading.timestamp) <= freshForMs || reading.timestamp > firstTimestamp;
      if (isFresh && !signal.aborted) report(located(reading));
    },
  );
  if (signal.aborted) subscription.remove();
  else signal.addEventListener("abort", () => subscription.remove());
}

export const positionSource: PositionSource = {
  async obstacle(mayAsk: boolean): Promise<LocationProblem | undefined> {
    if (!(await Location.hasServicesEnabledAsync())) return "off";
    const held = await Location.getForegroundPermissionsAsync();
    const permission = held.granted || !mayAsk ? held : await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return "denied";
    return permission.android?.accuracy === "coarse" || permission.ios?.accuracy === "reduced"
      ? "approximate"
      : undefined;
  },

  precise: (signal) => new Promise((resolve, reject) => void follow(resolve, signal).catch(reject)),

  async rough(): Promise<Located> {
    const recent = await Location.getLastKnownPositionAsync({ maxAge: roughMaxAgeMs });
    return located(
      recent ?? (await Location.getCurrentPositionAsync({ ...withNoDialog, accuracy: Location.Accuracy.Balanced })),
    );
  },

  follow,

  openSettings: (problem) =>
    problem === "off" && Platform.OS === "android"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings(),
};
