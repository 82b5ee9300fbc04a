import type { UseQueryResult } from "@tanstack/react-query";
import { useRead, useWrite, type Write } from "@/hooks/requests";
import * as contracts from "@/shared/contracts/approvals";
import type { Read } from "@/shared/contracts/route";

export const changesPay = { refreshes: ["allocations", "cases", "payouts", "earnings", "shifts"] } as const;

export function useApprovalSummary(): UseQueryResult<Read<typeof contracts.approvalSummary, "output">> {
  return useRead(contracts.approvalSummary, "allocations", {});
}

export function useApproveHours(): Write<typeof contracts.approveHours> {
  return useWrite(contracts.approveHours, changesPay);
}

export function useApproveUnflagged(): Write<typeof contracts.approveUnflagged> {
  return useWrite(contracts.approveUnflagged, changesPay);
}

export function useDisputeHours(): Write<typeof contracts.disputeHours> {
  return useWrite(contracts.disputeHours, changesPay);
}

export function useAcceptDispute(): Write<typeof contracts.acceptDispute> {
  return useWrite(contracts.acceptDispute, changesPay);
}

export function useAnswerCase(): Write<typeof contracts.answerCase> {
  return useWrite(contracts.answerCase, { refreshes: ["allocations"] });
}

export function useContestHours(): Write<typeof contracts.contestHours> {
  return useWrite(contracts.contestHours, { refreshes: ["allocations", "cases"] });
}
