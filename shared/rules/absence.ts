import { canRelease } from "@/shared/rules/vacancy";
import type { AllocationStatus } from "@/shared/rules/vocabulary";

/** "I can't come" is of use for as long as someone else could still take the slot. */
export function canGiveNotice(allocation: { status: AllocationStatus; endsAt: Date }, now: Date): boolean {
  return canRelease(allocation) && now < allocation.endsAt;
}
