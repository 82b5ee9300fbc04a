import { termsOf } from "@/lib/allocation-times";
import type { Allocation } from "@/shared/contracts/allocations";
import { readDuration } from "@/shared/rules/duration";
import { hoursFor, type Hours } from "@/shared/rules/hours";

/** What a length of time would pay, while it is being typed. Undefined for one that its field would refuse. */
export function payForTyped(
  allocation: Allocation,
  typedText: string,
  { least, most }: { least: number; most: number },
): Hours | undefined {
  const minutes = readDuration(typedText).value;
  if (minutes === undefined || minutes < least || minutes > most) return undefined;
  return hoursFor(termsOf(allocation), minutes);
}
