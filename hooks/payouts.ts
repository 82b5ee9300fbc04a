import type { UseQueryResult } from "@tanstack/react-query";
import { usePages, useRead, useWrite, type Pages, type Write } from "@/hooks/requests";
import type { Answer } from "@/lib/api/call";
import * as payments from "@/shared/contracts/payments";
import * as payouts from "@/shared/contracts/payouts";
import type { Written } from "@/shared/contracts/route";

export type PayoutFilters = Written<typeof payouts.listPayouts, "query">;

export const moneyMoves = { refreshes: ["payouts", "allocations", "earnings", "shifts"] } as const;

export function usePayouts(query: PayoutFilters = {}): Pages<typeof payouts.listPayouts> {
  return usePages(payouts.listPayouts, "payouts", { query }, { offline: true });
}

/** Never kept offline: a stored Pix code could be paid a second time. */
export function usePayout(id: string): UseQueryResult<payouts.PayoutDetail> {
  return useRead(payouts.readPayout, "payouts", { params: { id } }, { staleTime: 0 });
}

export function usePayers(): Pages<typeof payments.listPayers> {
  return usePages(payments.listPayers, "payouts", {});
}

export function usePaymentTotals(): UseQueryResult<Answer<typeof payments.readPaymentTotals>> {
  return useRead(payments.readPaymentTotals, "payouts", {});
}

export function usePaymentRecord(orgId: string): UseQueryResult<Answer<typeof payments.readPaymentRecord>> {
  return useRead(payments.readPaymentRecord, "organisations", { params: { id: orgId } }, { offline: true });
}

export function useRailChoice(): UseQueryResult<Answer<typeof payments.readRailChoice>> {
  return useRead(payments.readRailChoice, "payouts", {});
}

export function useChooseRail(): Write<typeof payments.chooseRail> {
  return useWrite(payments.chooseRail, moneyMoves);
}

export function useChangePixKey(): Write<typeof payouts.changePixKey> {
  return useWrite(payouts.changePixKey, { refreshes: ["me", "payouts"] });
}

export function usePayTerms(): UseQueryResult<Answer<typeof payments.readPayTerms>> {
  return useRead(payments.readPayTerms, "payouts", {});
}

export function useChoosePayTerms(): Write<typeof payments.choosePayTerms> {
  return useWrite(payments.choosePayTerms, moneyMoves);
}

export function usePaidAs(): UseQueryResult<payouts.PaidAs> {
  return useRead(payouts.readPaidAs, "me", {}, { offline: true });
}

export function useChangePaidAs(): Write<typeof payouts.changePaidAs> {
  return useWrite(payouts.changePaidAs, { refreshes: ["me", "payouts"] });
}

export function useDecidePayoutCase(): Write<typeof payments.decidePayoutCase> {
  return useWrite(payments.decidePayoutCase, { refreshes: ["cases", "payouts", "allocations"] });
}
