import type { CaseKind, PayoutStatus } from "@/shared/rules/vocabulary";

/** What an unpaid payout waits for. Its step decides its status, and who must act. */
export const payoutSteps = {
  /** The automatic rail sends it, or tries again. */
  send: { status: "pending", actor: "platform" },
  /** The automatic rail has it, and has given no final answer. */
  await_bank: { status: "processing", actor: "bank" },
  pay: { status: "pending", actor: "organisation" },
  /** Its Pix code was shown. */
  record_payment: { status: "processing", actor: "organisation" },
  /** It is in a bank file. */
  upload_return: { status: "processing", actor: "organisation" },
  correct_key: { status: "failed", actor: "professional" },
  review: { status: "failed", actor: "reviewer" },
} as const satisfies Record<string, { status: PayoutStatus; actor: string }>;
export type PayoutStep = keyof typeof payoutSteps;

/**
 * `rejected` is the bank's definite no. `voided` was given up before any answer, and may yet come back paid.
 * `unmatched` moved money that does not fit the debt. `reversed` was recorded by hand, then struck out by a reviewer.
 */
export const attemptStatuses = ["live", "paid", "rejected", "voided", "unmatched", "reversed"] as const;
export type AttemptStatus = (typeof attemptStatuses)[number];

export const rejections = ["passing_fault", "refused_key", "no_funds", "other_refusal"] as const;
export type Rejection = (typeof rejections)[number];

export const failureReasons = [...rejections, "amount_mismatch", "not_received"] as const;
export type FailureReason = (typeof failureReasons)[number];

/** Four characters are the instant-payment system's codes; two are a CNAB 240 return file's. */
const bankCodes: [Rejection, string[]][] = [
  ["passing_fault", ["AB03", "AB09", "AB11", "ED05", "PA", "PB"]],
  ["refused_key", ["AC03", "AC06", "AC07", "AC14", "AG03", "BE01", "CH11"]],
  ["refused_key", ["PC", "PD", "PE", "PF", "PG", "PJ", "PM", "PN"]],
  ["no_funds", ["AM04", "HF"]],
];

/** What a bank's refusal code means. One that we do not know is for a person to judge. */
export function rejectionOf(bankCode: string): Rejection {
  return bankCodes.find(([, codes]) => codes.includes(bankCode))?.[0] ?? "other_refusal";
}

export const retryAfterMinutes = [1, 10, 60] as const;

export const overdueAfterDays = 14;
export const overdueAfterMs = overdueAfterDays * 86_400_000;

/** What is known of one attempt. No answer at all is `processing`: it is never a failure. */
export type Outcome =
  | { type: "paid"; providerRef?: string; amountCents?: number }
  | { type: "processing" }
  | { type: "rejected"; reason: Rejection; bankCode?: string };

export type Effect = "none" | "settles" | "rejects" | "paid_twice" | "amount_differs";

/** What a message about an attempt does, however late it comes and however often. */
export function effectOf(
  payout: { status: PayoutStatus; amountCents: number },
  attemptStatus: AttemptStatus,
  outcome: Outcome,
): Effect {
  if (outcome.type === "processing") return "none";
  if (outcome.type === "rejected") return attemptStatus === "live" ? "rejects" : "none";
  if (attemptStatus === "paid" || attemptStatus === "unmatched" || attemptStatus === "reversed") return "none";
  if (payout.status === "paid") return "paid_twice";
  return (outcome.amountCents ?? payout.amountCents) === payout.amountCents ? "settles" : "amount_differs";
}

export const payoutDecisions = ["retry", "set_key", "void", "confirm", "dismiss"] as const;
export type PayoutDecision = (typeof payoutDecisions)[number];

/** How a reviewer can close a payout's case. None leaves a debt with nobody to act on it. */
export function decisionsFor(
  kind: CaseKind,
  step: PayoutStep | null | undefined,
  payeeDeleted: boolean,
): PayoutDecision[] {
  if (kind === "payout_not_received") return ["void", "confirm"];
  if (step !== "review") return ["dismiss"];
  if (kind === "payout_mismatch") return ["confirm", "retry"];
  return payeeDeleted ? ["set_key", "retry"] : ["retry"];
}
