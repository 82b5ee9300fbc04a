/**
 * `rejected` is the bank's definite no. `voided` was given up before any answer, and may yet come back paid.
 * `unmatched` moved money that does not fit the debt. `reversed` passed for paid until a reviewer struck it out.
 */
export const attemptStatuses = ["live", "paid", "rejected", "voided", "unmatched", "reversed"] as const;
export type AttemptStatus = (typeof attemptStatuses)[number];

/** `payer_fault` is a wrong date, agreement, account or file, which the organisation can put right by itself. */
export const rejections = ["passing_fault", "refused_key", "no_funds", "payer_fault", "other_refusal"] as const;
export type Rejection = (typeof rejections)[number];

export const failureReasons = [...rejections, "amount_mismatch", "not_received", "reversed"] as const;
export type FailureReason = (typeof failureReasons)[number];

/** The instant-payment system's codes, which an adapter passes on. */
const refusalCodes: [Rejection, string[]][] = [
  ["passing_fault", ["AB03", "AB09", "AB11", "ED05"]],
  ["refused_key", ["AC03", "AC06", "AC07", "AC14", "AG03", "BE01", "CH11"]],
  ["no_funds", ["AM04"]],
];

/** Why an adapter's bank refused. A code that we do not know is for a person to judge. */
export function rejectionOf(code: string): Rejection {
  return refusalCodes.find(([, codes]) => codes.includes(code))?.[0] ?? "other_refusal";
}

export interface Payment {
  type: "paid";
  /** The Pix's end-to-end id. */
  providerRef?: string;
  /** The bank's own number for the payment. */
  bankReference?: string;
  amountCents?: number;
  paidOn?: string;
}

/** What is known of one attempt. No answer at all is `processing`, and a code that we do not know is `unclear`. */
export type Outcome =
  | Payment
  | { type: "processing"; bankCode?: string }
  | { type: "unclear"; bankCode: string }
  | { type: "rejected"; reason: Rejection; bankCode?: string };

export const effectsForReviewer = ["paid_twice", "amount_differs", "contradicts", "unclear"] as const;
export const effects = ["none", "settles", "rejects", ...effectsForReviewer] as const;
export type Effect = (typeof effects)[number];

/** Two messages that say the same thing have the same gist, by which a repeat is known. */
export function gistOf(outcome: Outcome): string {
  const said =
    outcome.type === "paid" ? [outcome.providerRef, outcome.bankReference, outcome.amountCents] : [outcome.bankCode];
  return [outcome.type, ...said].join("|");
}

interface HeardAttempt {
  status: AttemptStatus;
  providerRef: string | null;
  bankReference: string | null;
  paidCents: number | null;
  heard: string[];
}

/**
 * `taken`: a payout was paid another way, or is at a bank that we cannot stop.
 * `changed`: one was corrected since, or a reviewer has set the transfer aside.
 */
export type DebtStanding = "open" | "taken" | "changed";

function isAnotherPayment(attempt: HeardAttempt, payment: Payment): boolean {
  const pairs = [
    [attempt.providerRef?.toUpperCase(), payment.providerRef?.toUpperCase()],
    [attempt.bankReference, payment.bankReference],
    [attempt.paidCents, payment.amountCents],
  ];
  return pairs.some(([known, told]) => known != null && told != null && known !== told);
}

/** What a message about an attempt does, however late it comes and however often. */
export function effectOf(
  debt: { netCents: number; standing: DebtStanding },
  attempt: HeardAttempt,
  outcome: Outcome,
): Effect {
  if (outcome.type === "processing" || attempt.heard.includes(gistOf(outcome))) return "none";
  const movedMoney = attempt.status === "paid" || attempt.status === "unmatched";
  if (outcome.type !== "paid") {
    if (movedMoney) return "contradicts";
    if (outcome.type === "unclear") return "unclear";
    return attempt.status === "live" ? "rejects" : "none";
  }
  if (movedMoney || attempt.status === "reversed") return isAnotherPayment(attempt, outcome) ? "contradicts" : "none";
  if (debt.standing === "taken") return "paid_twice";
  const fits = debt.standing === "open" && (outcome.amountCents ?? debt.netCents) === debt.netCents;
  return fits ? "settles" : "amount_differs";
}

/** The bank's date, or the nearest that is possible: never before the attempt began, nor in the future. */
export function dateOfPayment(banksDate: string | undefined, beganOn: string, today: string): string {
  if (!banksDate || banksDate > today || beganOn > today) return today;
  return banksDate < beganOn ? beganOn : banksDate;
}
