import type { Period, Periods } from "@/shared/contracts/earnings";
import { addUp } from "@/shared/rules/earnings";

const nothing: Period = { ...addUp([]), organisations: [] };

export function monthIn({ months }: Periods, wanted: string): Period {
  return months.find(({ month }) => month === wanted) ?? nothing;
}

export function yearIn({ years }: Periods, wanted: number): Period {
  return years.find(({ year }) => year === wanted) ?? nothing;
}

/** Portuguese writes months in lower case, except at the start of a heading. */
export function asHeading(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1);
}
