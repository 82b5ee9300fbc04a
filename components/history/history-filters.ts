import type { AllocationStatus, Specialty } from "@/shared/rules/vocabulary";

export interface HistoryFilters {
  orgId?: string;
  siteId?: string;
  specialty?: Specialty;
  status?: AllocationStatus;
  from?: string;
  to?: string;
}

/** The lists that a month's closing page leads to. */
export const closingLists = {
  unfinished: { status: "confirmed,checked_in" },
  cases: { withOpenCase: "true" },
  overpaid: { overpaid: "true" },
} as const;
export type ClosingList = keyof typeof closingLists;

export const pastStatuses = ["paid", "approved", "checked_out", "disputed", "no_show", "cancelled"] as const;

/** A period counts once, whichever of its ends are set. */
export function countFilters({ from, to, ...rest }: HistoryFilters): number {
  return [from ?? to, ...Object.values(rest)].filter(Boolean).length;
}
