import type { Refusal } from "@/shared/rules/refusal";
import type { AllocationStatus } from "@/shared/rules/vocabulary";

export const ratingTargets = ["professional", "organisation"] as const;
export type RatingTarget = (typeof ratingTargets)[number];

export const maxCommentLength = 500;

const worked: readonly AllocationStatus[] = ["checked_out", "approved", "disputed", "paid"];

/** Why one side cannot rate the other now. `rated` is whether that side already has. */
export function ratingRefusal({ status, rated }: { status: AllocationStatus; rated: boolean }): Refusal | undefined {
  if (rated) return { code: "already_rated" };
  return worked.includes(status) ? undefined : { code: "not_worked_yet" };
}
