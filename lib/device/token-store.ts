import * as SecureStore from "expo-secure-store";

export interface Tokens {
  accessToken: string;
  refreshToken?: string;
}

const key = "tokens";
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenTransportHeaders: Record<string, string> = {};

/** The keystore throws after some system updates and restores. That costs a sign-in, never a crash. */
export async function loadTokens(): Promise<Tokens | undefined> {
  try {
    const stored = await SecureStore.getItemAsync(key, options);
    return stored ? (JSON.parse(stored) as Tokens) : undefined;
  } catch {
    return undefined;
  }
}

export async function storeTokens(tokens: Tokens | undefined): Promise<void> {
  try {
    await (tokens
      ? SecureStore.setItemAsync(key, JSON.stringify(tokens), options)
      : SecureStore.deleteItemAsync(key, options));
  } catch {
    // The tokens still serve from memory until the app closes. What the store kept is older, and must not come back.
    await SecureStore.deleteItemAsync(key, options).catch(() => undefined);
  }
}
