import * as SecureStore from "expo-secure-store";

export interface Tokens {
  accessToken: string;
  refreshToken?: string;
}

const key = "tokens";
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenTransportHeaders: Record<string, string> = {};

const retryDelaysMs = [100, 500];

/** The keystore throws now and then while it starts up, most of all just after the phone does. */
async function patiently<Result>(access: () => Promise<Result>): Promise<Result> {
  for (const delayMs of retryDelaysMs) {
    try {
      return await access();
    } catch {
      await new Promise((resume) => setTimeout(resume, delayMs));
    }
  }
  return access();
}

/** Throws if the store cannot be read, which is not the same as its holding nothing. */
export async function loadTokens(): Promise<Tokens | undefined> {
  const stored = await patiently(() => SecureStore.getItemAsync(key, options));
  return stored ? (JSON.parse(stored) as Tokens) : undefined;
}

export function storeTokens(tokens: Tokens | undefined): Promise<void> {
  return patiently(() =>
    tokens ? SecureStore.setItemAsync(key, JSON.stringify(tokens), options) : SecureStore.deleteItemAsync(key, options),
  );
}
