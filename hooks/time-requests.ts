import { useMemo } from "react";
import { useRead, useWrite, type Write } from "@/hooks/requests";
import { useAttendanceQueue } from "@/lib/offline/attendance-queue";
import type { Allocation } from "@/shared/contracts/allocations";
import { confirmTimeRequest, declineTimeRequest, listTimeRequests } from "@/shared/contracts/attendance";
import { listAskedExtras } from "@/shared/contracts/extras";

export { askForTime, withdrawRequest } from "@/lib/offline/attendance-queue";

const changesTimes = { refreshes: ["allocations", "shifts", "payouts", "earnings"] } as const;
const oldest = { query: { limit: 100 } };

/** The allocations on which a time or overtime waits for the manager's answer. */
export function useAllocationsWithQuestions(): Allocation[] {
  const times = useRead(listTimeRequests, "allocations", oldest).data;
  const extras = useRead(listAskedExtras, "allocations", oldest).data;
  return useMemo(() => {
    const questions = [...(times?.items ?? []), ...(extras?.items ?? [])];
    return [...new Map(questions.map(({ allocation }) => [allocation.id, allocation])).values()];
  }, [times, extras]);
}

/** Whether a request is only on this phone so far. */
export function useIsUnsent({ id }: { id: string }): boolean {
  return useAttendanceQueue(({ events }) => events.some(({ eventId }) => eventId === id));
}

export function useConfirmTime(): Write<typeof confirmTimeRequest> {
  return useWrite(confirmTimeRequest, changesTimes);
}

export function useDeclineTime(): Write<typeof declineTimeRequest> {
  return useWrite(declineTimeRequest, changesTimes);
}
