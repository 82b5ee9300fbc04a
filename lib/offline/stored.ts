import AsyncStorage from "@react-native-async-storage/async-storage";

// For what the app can do without: a full or broken store costs a cache or a preference, never a crash.

export async function readStored<Value>(key: string): Promise<Value | undefined> {
  try {
    const stored = await AsyncStorage.getItem(key);
    return stored === null ? undefined : (JSON.parse(stored) as Value);
  } catch {
    return undefined;
  }
}

/** Stores `value` as JSON, or removes the key when there is none. */
export async function writeStored(key: string, value: unknown): Promise<void> {
  const change = value === undefined ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, JSON.stringify(value));
  await change.catch(() => undefined);
}
