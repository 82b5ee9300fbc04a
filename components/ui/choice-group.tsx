import type { FocusEvent, KeyboardEvent, ReactElement, ReactNode } from "react";
import { Platform } from "react-native";
import { View } from "./view";

const steps: Record<string, number | undefined> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

// The arrows only move, since choosing may close a sheet or load a list. Space and Enter choose.
function moveByArrow(event: KeyboardEvent<HTMLElement>): void {
  const step = steps[event.key];
  if (!step || event.altKey || event.metaKey) return;
  event.preventDefault();
  const choices = Array.from(event.currentTarget.querySelectorAll<HTMLElement>("[tabindex='0']"));
  choices.at((choices.indexOf(event.target as HTMLElement) + step) % choices.length)?.focus();
}

// A browser leaves a focused choice where it is if any sliver of it shows.
function reveal({ target }: FocusEvent<HTMLElement>): void {
  if (target.matches(":focus-visible")) target.scrollIntoView({ block: "nearest", inline: "nearest" });
}

const keys: object | false = Platform.OS === "web" && { onKeyDown: moveByArrow, onFocus: reveal };

type Props = { role: "radiogroup" | "tablist" | "group"; label?: string; className?: string; children: ReactNode };

/** Holds a set of choices. In a browser, the arrow keys move among them. */
export function ChoiceGroup({ label, ...view }: Props): ReactElement {
  return <View aria-label={label} {...view} {...keys} />;
}
