// Proof that this device has signed in before, so that strangers' wrong guesses cannot lock its users out. A token names
// nobody and opens nothing, so it stays after sign-out.
import { readStored, writeStored } from "@/lib/offline/stored";

const storageKey = "device-tokens";
/** A ward's computer is shared. */
const mostKept = 5;

export const deviceTokens = (): Promise<string | undefined> => readStored<string>(storageKey);

export async function keepDeviceToken(token: string): Promise<void> {
  const earlier = (await deviceTokens())?.split(" ") ?? [];
  if (!earlier.includes(token)) await writeStored(storageKey, [token, ...earlier].slice(0, mostKept).join(" "));
}
