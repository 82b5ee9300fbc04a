import { createContext, useContext } from "react";
import type { ColorRole } from "./colors";

export const tones = {
  ink: { role: "ink", text: "text-ink" },
  quiet: { role: "quiet", text: "text-quiet" },
  accent: { role: "accent", text: "text-accent" },
  gold: { role: "gold-ink", text: "text-gold-ink" },
  good: { role: "good", text: "text-good" },
  waiting: { role: "waiting", text: "text-waiting" },
  bad: { role: "bad", text: "text-bad" },
  underway: { role: "underway", text: "text-underway" },
  white: { role: "white", text: "text-white" },
  pale: { role: "pale", text: "text-pale" },
  /** On a white fill, in either scheme. */
  forest: { role: "hero", text: "text-hero" },
  /** On a fill that is dark in the light scheme and bright in the dark one. */
  inverse: { role: "page", text: "text-page" },
} satisfies Record<string, { role: ColorRole; text: string }>;

export type Tone = keyof typeof tones;

/** True inside a solid green surface. */
export const OnGreen = createContext(false);

/** On green, text and icons turn white or pale by themselves, so a hero's content is written once for both its states. */
export function useTone(tone: Tone): (typeof tones)[Tone] {
  const onGreen = useContext(OnGreen);
  if (!onGreen || tone === "forest") return tones[tone];
  return tone === "quiet" || tone === "pale" ? tones.pale : tones.white;
}
