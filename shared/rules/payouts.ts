import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import type { MoveIn, Moves } from "@/shared/rules/moves";
import type { PayoutStatus } from "@/shared/rules/vocabulary";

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
  /** Late evidence has put its hours before a reviewer. */
  held: { status: "pending", actor: "reviewer" },
  correct_key: { status: "failed", actor: "professional" },
  review: { status: "failed", actor: "reviewer" },
} as const satisfies Record<string, { status: PayoutStatus; actor: string }>;
export type PayoutStep = keyof typeof payoutSteps;

/** `cancelled` is a payout that a correction reduced to nothing. */
export type PayoutState = PayoutStep | "paid" | "cancelled";

const requeue = { list: "pay", queue: "send", hold: "held", refer: "review" } as const;
// An attempt that was given up can still come back paid, so every unpaid payout can settle.
const notSent = { ...requeue, settle: "paid", cancel: "cancelled" } as const;
const payable = { ...notSent, send: "await_bank", show_code: "record_payment", file: "upload_return" } as const;
const sent = { ...requeue, settle: "paid", refuse_key: "correct_key" } as const;

export const payoutMoves = {
  pay: payable,
  send: payable,
  await_bank: sent,
  record_payment: sent,
  upload_return: sent,
  held: notSent,
  correct_key: notSent,
  review: notSent,
  paid: { reopen: "review" },
  cancelled: {},
} as const satisfies Moves<PayoutState>;
export type PayoutMove = MoveIn<typeof payoutMoves>;

export function payoutState({ step, amountCents }: { step: PayoutStep | null; amountCents: number }): PayoutState {
  return step ?? (amountCents > 0 ? "paid" : "cancelled");
}

export const retryAfterMinutes = [1, 10, 60] as const;

export const overdueAfterDays = 14;
const graceAfterPayDateDays = 5;

export interface Deadlines {
  /** Set while the organisation must act, and moved back by `waitedMinutes`, so that no detour restarts its time. */
  waitingSince: Date | null;
  waitedMinutes: number;
  /** The last instant at which paying is still on time. */
  overdueAt: Date | null;
  remindAt: Date | null;
}

function deadlinesFrom(waitingSince: Date, payDayAt: Date | null, now: Date): Omit<Deadlines, "waitedMinutes"> {
  const daysAfter = (fromMs: number, days: number): Date => new Date(fromMs + days * millisecondsInDay);
  const sinceMs = waitingSince.getTime();
  if (!payDayAt) {
    const overdueAt = daysAfter(sinceMs, overdueAfterDays);
    return { waitingSince, overdueAt, remindAt: daysAfter(sinceMs, overdueAfterDays / 2) };
  }
  const payDayEndsMs = payDayAt.getTime() + millisecondsInDay;
  const overdueAt = daysAfter(Math.max(sinceMs, payDayEndsMs), graceAfterPayDateDays);
  return { waitingSince, overdueAt, remindAt: payDayAt > now ? payDayAt : new Date(overdueAt.getTime() + 1) };
}

/** How a payout's deadlines change as it takes this step. The organisation's time runs only while it must act. */
export function deadlinesAt(
  payout: Deadlines & { payDayAt: Date | null },
  step: PayoutStep | null,
  now: Date,
): Partial<Deadlines> {
  const { waitingSince, waitedMinutes, payDayAt } = payout;
  const runs = step !== null && payoutSteps[step].actor === "organisation";
  if (runs && !waitingSince) {
    return deadlinesFrom(new Date(now.getTime() - waitedMinutes * millisecondsInMinute), payDayAt, now);
  }
  if (runs || !waitingSince) return {};
  const waitedMs = Math.max(0, now.getTime() - waitingSince.getTime());
  return {
    waitingSince: null,
    overdueAt: null,
    remindAt: null,
    waitedMinutes: Math.floor(waitedMs / millisecondsInMinute),
  };
}
