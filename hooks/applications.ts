import { type Pages, usePages, useWrite, type Write } from "@/hooks/requests";
import * as contracts from "@/shared/contracts/applications";
import type { ApplicationStatus } from "@/shared/rules/vocabulary";

const refreshes = ["applications", "shifts", "allocations"] as const;

export function useApplications(statuses: ApplicationStatus[]): Pages<typeof contracts.listApplications> {
  const query = { status: statuses.join(",") };
  return usePages(contracts.listApplications, "applications", { query }, { offline: true });
}

export function useApplicants(shiftId: string, statuses: ApplicationStatus[]): Pages<typeof contracts.listApplicants> {
  const input = { params: { id: shiftId }, query: { status: statuses.join(",") } };
  return usePages(contracts.listApplicants, "applications", input);
}

export function useApply(): Write<typeof contracts.applyToShift> {
  return useWrite(contracts.applyToShift, { refreshes });
}

export function useWithdraw(): Write<typeof contracts.withdrawApplication> {
  return useWrite(contracts.withdrawApplication, { refreshes });
}

export function useConfirmApplicant(): Write<typeof contracts.confirmApplication> {
  return useWrite(contracts.confirmApplication, { refreshes });
}

export function useDeclineApplicant(): Write<typeof contracts.declineApplication> {
  return useWrite(contracts.declineApplication, { refreshes });
}

export function useRelease(): Write<typeof contracts.releaseAllocation> {
  return useWrite(contracts.releaseAllocation, { refreshes });
}
