import type { UseQueryResult } from "@tanstack/react-query";
import { type Pages, usePages, useRead, useWrite, type Write } from "@/hooks/requests";
import * as contracts from "@/shared/contracts/shifts";
import type { Point, ShiftStatus } from "@/shared/rules/vocabulary";

/** People become late, and shifts draw near, with no write to announce it. */
const dashboardRefreshMs = 60_000;

export type ShiftFilter = ShiftStatus | contracts.ShiftNeed;

/** A professional's distance is from `position`, or from home without one. */
export function useShift(id: string, position?: Point): UseQueryResult<contracts.Shift> {
  const key = { id, located: position !== undefined };
  const input = { params: { id }, query: { ...position } };
  return useRead(contracts.readShift, "shifts", input, { offline: true, keepPrevious: key.located, key });
}

export function useOwnShifts(filter: ShiftFilter): Pages<typeof contracts.listOwnShifts> {
  const query =
    filter === "applicants" || filter === "unfilled" || filter === "uncovered" ? { need: filter } : { status: filter };
  return usePages(contracts.listOwnShifts, "shifts", { query }, { offline: true });
}

export function useDashboard(): UseQueryResult<contracts.Dashboard> {
  return useRead(contracts.readDashboard, "shifts", {}, { offline: true, refetchInterval: dashboardRefreshMs });
}

export function useCreateSeries(): Write<typeof contracts.createSeries> {
  return useWrite(contracts.createSeries, { refreshes: ["shifts"] });
}

export function useUpdateShift(): Write<typeof contracts.updateShift> {
  return useWrite(contracts.updateShift, { refreshes: ["shifts", "applications", "allocations"] });
}

export function usePublishShift(): Write<typeof contracts.publishShift> {
  return useWrite(contracts.publishShift, { refreshes: ["shifts"] });
}

export function useCancelShift(): Write<typeof contracts.cancelShift> {
  return useWrite(contracts.cancelShift, { refreshes: ["shifts", "applications", "allocations"] });
}

export function useDeleteDraft(): Write<typeof contracts.deleteDraft> {
  return useWrite(contracts.deleteDraft, { refreshes: ["shifts"] });
}
