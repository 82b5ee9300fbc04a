export const keychain = new Map<string, string>();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = "after first unlock, this device only";
export const getItemAsync = jest.fn(async (key) => keychain.get(key) ?? null);
export const setItemAsync = jest.fn(async (key, value) => void keychain.set(key, value));
export const deleteItemAsync = jest.fn(async (key) => void keychain.delete(key));
