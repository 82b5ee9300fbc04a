import * as Location from "expo-location";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { freshFix, roughFix, watchFix } from "@/lib/device/location";
import { pretendFix } from "@/lib/device/pretend-position";
import { distanceM } from "@/shared/rules/distance";

vi.mock("react-native", () => ({ Linking: {}, Platform: { OS: "android" } }));
vi.mock("expo-location", () => ({
  Accuracy: { Balanced: 3, Highest: 5 },
  hasServicesEnabledAsync: vi.fn(),
  getForegroundPermissionsAsync: vi.fn(),
  requestForegroundPermissionsAsync: vi.fn(),
  getLastKnownPositionAsync: vi.fn(),
  watchPositionAsync: vi.fn(),
}));

const phone = vi.mocked(Location);
const hospital = { lat: -23.5575, lng: -46.67 };
const home = { lat: -23.6, lng: -46.7 };
const remove = vi.fn();

function reading(point, { ageMs = 0, accuracy = 12, mocked = false } = {}) {
  return { coords: { latitude: point.lat, longitude: point.lng, accuracy }, timestamp: Date.now() - ageMs, mocked };
}

async function handBack(...args: Parameters<typeof reading>) {
  await vi.advanceTimersByTimeAsync(1000);
  phone.watchPositionAsync.mock.lastCall[1](reading(...args));
}

function permit(permission) {
  phone.getForegroundPermissionsAsync.mockResolvedValue(permission);
  phone.requestForegroundPermissionsAsync.mockResolvedValue(permission);
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.resetAllMocks();
  phone.hasServicesEnabledAsync.mockResolvedValue(true);
  phone.watchPositionAsync.mockResolvedValue({ remove });
  permit({ granted: true, android: { accuracy: "fine" } });
});
afterEach(() => void vi.useRealTimers());

test("yesterday's fix from the hospital is not used", async () => {
  const asked = freshFix();
  await handBack(hospital, { ageMs: 24 * 3_600_000 });
  await handBack(home);
  expect(await asked).toEqual({ fix: { point: home, accuracyM: 12, mocked: false } });
  expect(phone.watchPositionAsync.mock.lastCall[0].accuracy).toBe(Location.Accuracy.Highest);
  expect(remove).toHaveBeenCalledOnce();
});

test("a phone whose clock is an hour fast still gets a fix", async () => {
  const asked = freshFix();
  await handBack(home, { ageMs: 3_600_000 });
  await handBack(hospital, { ageMs: 3_600_000 });
  expect((await asked).fix?.point).toEqual(hospital);
});

test("a position that never comes ends the wait at 20 s, and the receiver is let go", async () => {
  const answered = vi.fn();
  void freshFix().then(answered);
  await vi.advanceTimersByTimeAsync(19_999);
  expect(answered).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalledWith({ problem: "timeout" });
  expect(remove).toHaveBeenCalledOnce();
});

test.each([{ android: { accuracy: "coarse" } }, { ios: { accuracy: "reduced" } }])(
  "approximate location (%j) serves the feed but not a check-in",
  async (grant) => {
    permit({ granted: true, ...grant });
    phone.getLastKnownPositionAsync.mockResolvedValue(reading(home, { accuracy: 2000 }));
    expect((await roughFix()).fix?.point).toEqual(home);
    expect(await freshFix()).toEqual({ problem: "approximate" });
  },
);

test("denied and switched-off location are told apart", async () => {
  permit({ granted: false });
  expect(await freshFix()).toEqual({ problem: "denied" });
  phone.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await freshFix()).toEqual({ problem: "off" });
});

test("a mocked position is marked", async () => {
  const asked = freshFix();
  await handBack(hospital, { mocked: true });
  expect((await asked).fix?.mocked).toBe(true);
});

test("a watch reports a slow start, recovers, and is silent once stopped", async () => {
  const report = vi.fn();
  const stop = watchFix(report);
  await vi.advanceTimersByTimeAsync(20_000);
  await handBack(hospital);
  stop();
  await handBack(home);
  expect(report.mock.calls.map(([located]) => located.problem ?? located.fix.point)).toEqual(["timeout", hospital]);
  expect(remove).toHaveBeenCalledOnce();
});

test("the demo's pretend positions", () => {
  const points = { site: hospital, home };
  expect(pretendFix("at_site", points)?.point).toEqual(hospital);
  expect(distanceM(pretendFix("near_site", points).point, hospital)).toBeCloseTo(500, 0);
  expect(pretendFix("home", points)?.point).toEqual(home);
  expect(pretendFix("at_site", { home })?.point).toEqual(home);
  expect(pretendFix("real", points)).toBeUndefined();
});
