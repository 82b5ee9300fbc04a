import { vi } from "vitest";

const newDevice = () => ({ storage: new Map(), storageFull: false, keychain: new Map(), keychainBroken: false });

/** The phone's two stores, played by maps, for tests that run the app's own client against the stand-in. */
export const device = newDevice();

export function resetDevice() {
  Object.assign(device, newDevice());
}

vi.doMock("@react-native-async-storage/async-storage", () => ({
  default: {
    getItem: async (key) => device.storage.get(key) ?? null,
    async setItem(key, value) {
      if (device.storageFull) throw new Error("database or disk is full");
      device.storage.set(key, value);
    },
    getAllKeys: async () => [...device.storage.keys()],
    multiGet: async (keys) => keys.map((key) => [key, device.storage.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => device.storage.delete(key)),
    removeItem: async (key) => void device.storage.delete(key),
  },
}));
vi.doMock("expo-secure-store", () => {
  const keychain = () => {
    if (device.keychainBroken) throw new Error("Could not decrypt the value");
    return device.keychain;
  };
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => keychain().get(key) ?? null,
    setItemAsync: async (key, value) => void keychain().set(key, value),
    deleteItemAsync: async (key) => void keychain().delete(key),
  };
});
vi.doMock("expo-crypto", () => import("node:crypto"));
vi.doMock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }));

/** Starts the app afresh on the same device. */
export async function launch(serverUrl) {
  vi.resetModules();
  vi.stubEnv("EXPO_PUBLIC_API_URL", serverUrl);
  const app = {
    ...(await import("@/lib/api/call")),
    ...(await import("@/lib/api/connection")),
    ...(await import("@/lib/api/sign-in")),
    ...(await import("@/lib/i18n/language")),
    ...(await import("@/lib/offline/drafts")),
    ...(await import("@/lib/offline/query-cache")),
    ...(await import("@/lib/server-clock")),
    ...(await import("@/lib/session")),
  };
  await Promise.all([app.applyLanguage(), app.restoreServerClock(), app.restoreSession()]);
  return app;
}

