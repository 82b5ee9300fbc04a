// Why the sign-in screen is showing, when the user did not simply sign out. It outlasts a restart.
import { create } from "zustand";
import { readStored, writeStored } from "@/lib/offline/stored";

export type Farewell = { reason: "deleted" } | { reason: "expired"; userId: string };

const storageKey = "farewell";

export const useFarewell = create<{ farewell?: Farewell }>(() => ({}));

/** A deletion is shown once, and leaves nothing on the device. */
export async function setFarewell(farewell: Farewell | undefined): Promise<void> {
  useFarewell.setState({ farewell });
  await writeStored(storageKey, farewell?.reason === "expired" ? farewell : undefined);
}

export async function restoreFarewell(): Promise<void> {
  const farewell = await readStored<Farewell>(storageKey);
  if (farewell) useFarewell.setState({ farewell });
}
