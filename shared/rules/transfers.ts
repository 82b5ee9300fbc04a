import { millisecondsInHour } from "date-fns/constants";
import type { MoveIn, Moves } from "@/shared/rules/moves";
import type { CaseKind, PayoutRail, PayoutStatus, Role } from "@/shared/rules/vocabulary";

export const transferStates = ["at_bank", "retrying", "code_open", "in_file", "paid", "not_paid"] as const;
export type TransferState = (typeof transferStates)[number];

const awaitsOutcome = { pay: "paid", end: "not_paid" } as const;

export const transferMoves = {
  at_bank: { ...awaitsOutcome, fault: "retrying" },
  retrying: { ...awaitsOutcome, send: "at_bank" },
  code_open: awaitsOutcome,
  in_file: awaitsOutcome,
  not_paid: { pay: "paid" },
  // No message from a bank makes this move: only a reviewer does.
  paid: { reverse: "not_paid" },
} as const satisfies Moves<TransferState>;
export type TransferMove = MoveIn<typeof transferMoves>;

export const transferStatuses = {
  at_bank: "processing",
  retrying: "pending",
  code_open: "processing",
  in_file: "processing",
  paid: "paid",
  not_paid: "failed",
} as const satisfies Record<TransferState, PayoutStatus>;

export const transferActions = [
  "record_outcome",
  "open_file",
  "pay_now",
  "refer",
  "reply",
  "correct_record",
  "report_not_received",
  "confirm_received",
  "challenge_withholdings",
] as const;
export type TransferAction = (typeof transferActions)[number];

const referAfterSilentMs = 2 * millisecondsInHour;

interface Situation {
  state: TransferState;
  rail: PayoutRail;
  createdAt: Date;
  withholdings: readonly unknown[];
  /** Of its cases, those that are open and those that a reviewer decided. */
  openCases: readonly CaseKind[];
  decidedCases: readonly CaseKind[];
}

/** What this role can do about a transfer now. Its screen offers exactly these, and the server allows no other. */
export function actionsOn(transfer: Situation, role: Role, now: Date): TransferAction[] {
  const { state, rail, openCases, decidedCases } = transfer;
  const isNew = (kind: CaseKind): boolean => !openCases.includes(kind) && !decidedCases.includes(kind);
  const [pays, receives] = [role === "org_manager", role === "professional"];
  const isMissing = openCases.includes("payout_not_received");
  const isSilent = state === "at_bank" && now.getTime() - transfer.createdAt.getTime() >= referAfterSilentMs;
  const offered: Record<TransferAction, boolean> = {
    record_outcome: pays && state === "code_open",
    open_file: pays && state === "in_file",
    pay_now: pays && state === "retrying",
    refer: (pays || receives) && isSilent && !openCases.includes("payout_unconfirmed"),
    reply: pays && (isMissing || openCases.includes("withholding_challenged")),
    correct_record: pays && state === "paid" && rail === "pix_code" && !decidedCases.includes("payout_not_received"),
    report_not_received: receives && state === "paid" && rail !== "automatic" && isNew("payout_not_received"),
    confirm_received: receives && isMissing,
    challenge_withholdings:
      receives && state === "paid" && transfer.withholdings.length > 0 && isNew("withholding_challenged"),
  };
  return transferActions.filter((action) => offered[action]);
}

export const payoutDecisions = ["retry", "set_key", "void", "confirm", "lower_withholdings", "dismiss"] as const;
export type PayoutDecision = (typeof payoutDecisions)[number];

interface Matter {
  kind: CaseKind;
  state: TransferState;
  /** Whether any of the transfer's payouts waits for a reviewer. */
  waiting: boolean;
  payeeDeleted: boolean;
}

/** How a reviewer can close a transfer's case. None leaves a debt with nobody to act on it. */
export function decisionsFor({ kind, state, waiting, payeeDeleted }: Matter): PayoutDecision[] {
  if (state === "paid") {
    if (kind === "withholding_challenged") return ["lower_withholdings", "confirm"];
    return kind === "payout_not_received" ? ["void", "confirm"] : ["dismiss", "void"];
  }
  if (kind === "payout_unconfirmed") return state === "not_paid" ? ["dismiss"] : ["confirm", "retry", "dismiss"];
  if (!waiting) return ["dismiss"];
  if (kind === "payout_mismatch") return ["confirm", "retry"];
  return payeeDeleted ? ["set_key", "retry"] : ["retry"];
}
