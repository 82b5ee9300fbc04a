export type StatusTone = "good" | "waiting" | "underway" | "bad" | "neutral";

const toneOfStatus = {
  verified: "good",
  confirmed: "good",
  approved: "good",
  paid: "good",
  completed: "good",
  pending: "waiting",
  applied: "waiting",
  checked_out: "waiting",
  open: "underway",
  checked_in: "underway",
  in_progress: "underway",
  processing: "underway",
  rejected: "bad",
  disputed: "bad",
  failed: "bad",
  no_show: "bad",
  expired: "bad",
  suspended: "bad",
  draft: "neutral",
  filled: "neutral",
  declined: "neutral",
  withdrawn: "neutral",
  cancelled: "neutral",
} satisfies Record<string, StatusTone>;

export function isKnownStatus(status: string): status is keyof typeof toneOfStatus {
  return Object.hasOwn(toneOfStatus, status);
}

/** A newer server may send a status that this app has never met; it reads as neutral. */
export function statusTone(status: string): StatusTone {
  return isKnownStatus(status) ? toneOfStatus[status] : "neutral";
}
