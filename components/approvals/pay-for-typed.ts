import type { Allocation } from "@/shared/contracts/allocations";
import { readDuration } from "@/shared/rules/duration";
import { amountCents } from "@/shared/rules/pay";
import { scheduledMinutes, scheduleOf } from "@/shared/rules/schedule";

/** What a length of time would pay, while it is being typed. Undefined until it can be read. */
export function payForTyped(
  { shift }: Allocation,
  typedText: string,
): { minutes: number; amountCents: number } | undefined {
  const minutes = readDuration(typedText).value;
  if (minutes === undefined) return undefined;
  return { minutes, amountCents: amountCents(shift.payCents, minutes, scheduledMinutes(scheduleOf(shift))) };
}
