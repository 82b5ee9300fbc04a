import { usePages, useWrite, type Pages, type Write } from "@/hooks/requests";
import { askForTime, confirmTimeRequest, declineTimeRequest, listTimeRequests } from "@/shared/contracts/attendance";

const changesTimes = { refreshes: ["allocations", "shifts"] } as const;

/** A professional's own unanswered requests, or those waiting for a manager's organisation. */
export function useTimeRequests(): Pages<typeof listTimeRequests> {
  return usePages(listTimeRequests, "allocations", {}, { offline: true });
}

export function useAskForTime(): Write<typeof askForTime> {
  return useWrite(askForTime, changesTimes);
}

export function useConfirmTime(): Write<typeof confirmTimeRequest> {
  return useWrite(confirmTimeRequest, changesTimes);
}

export function useDeclineTime(): Write<typeof declineTimeRequest> {
  return useWrite(declineTimeRequest, changesTimes);
}
