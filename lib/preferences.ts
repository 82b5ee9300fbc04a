import { create } from "zustand";
import { readStored, writeStored } from "@/lib/offline/stored";
import type { Language } from "@/shared/locales/translator";

export const themes = ["system", "light", "dark"] as const;

/** These belong to the device, and outlast a sign-out. */
export interface Preferences {
  language: Language | "system";
  theme: (typeof themes)[number];
}

const storageKey = "preferences";

export const usePreferences = create<Preferences>(() => ({ language: "system", theme: "system" }));

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
  void writeStored(storageKey, usePreferences.getState());
}

export async function restorePreferences(): Promise<void> {
  usePreferences.setState((await readStored<Preferences>(storageKey)) ?? {});
}
