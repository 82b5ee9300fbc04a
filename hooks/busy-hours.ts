import { usePages, useWrite, type Pages, type Write } from "@/hooks/requests";
import * as contracts from "@/shared/contracts/busy-hours";

const refreshes = ["teams", "shifts"] as const;

export function useBusyHours(): Pages<typeof contracts.listBusyHours> {
  return usePages(contracts.listBusyHours, "teams", {}, { offline: true });
}

export function useAddBusyHours(): Write<typeof contracts.addBusyHours> {
  return useWrite(contracts.addBusyHours, { refreshes });
}

export function useRemoveBusyHours(): Write<typeof contracts.removeBusyHours> {
  return useWrite(contracts.removeBusyHours, { refreshes });
}
