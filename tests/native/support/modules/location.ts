import { hospitalPoint } from "@/tests/support/cast";

const usual = { point: hospitalPoint, switchedOn: true, granted: true, mocked: false };

/** What the phone's location service reports. Tests change it. */
export const gps = { ...usual };
export const resetGps = () => Object.assign(gps, usual);

const reading = () => ({
  coords: { latitude: gps.point.lat, longitude: gps.point.lng, accuracy: 8 },
  mocked: gps.mocked,
  timestamp: Date.now(),
});

export const Accuracy = { Balanced: 3, Highest: 5 };
export const hasServicesEnabledAsync = async () => gps.switchedOn;
export const getForegroundPermissionsAsync = async () => ({ granted: gps.granted });
export const requestForegroundPermissionsAsync = jest.fn(getForegroundPermissionsAsync);
export const getLastKnownPositionAsync = async () => null;
export const getCurrentPositionAsync = async () => reading();
export const watchPositionAsync = jest.fn(async (_options, report) => {
  const timer = setTimeout(() => report(reading()));
  return { remove: () => clearTimeout(timer) };
});
