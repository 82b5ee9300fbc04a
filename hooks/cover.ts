import { usePages, useWrite, type Pages, type Write } from "@/hooks/requests";
import * as contracts from "@/shared/contracts/cover";

export function useReportAbsence(): Write<typeof contracts.reportAbsence> {
  return useWrite(contracts.reportAbsence, { refreshes: ["allocations"] });
}

export function useWithdrawAbsence(): Write<typeof contracts.withdrawAbsence> {
  return useWrite(contracts.withdrawAbsence, { refreshes: ["allocations"] });
}

export function useAbsences(): Pages<typeof contracts.listAbsences> {
  return usePages(contracts.listAbsences, "allocations", {}, { offline: true });
}

export function useRelease(): Write<typeof contracts.releaseAllocation> {
  return useWrite(contracts.releaseAllocation, { refreshes: ["applications", "shifts", "allocations", "payouts"] });
}
