import { clsx, type ClassValue } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";
import { radii, typeSteps } from "@/theme.config";

// Untold, tailwind-merge takes `text-body` for a colour and drops it beside `text-ink`.
const merge = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(radii) },
    classGroups: { "font-size": [{ text: Object.keys(typeSteps) }] },
  },
});

/** Joins class names; of two that conflict, the later wins. */
export function classes(...names: ClassValue[]): string {
  return merge(clsx(names));
}
