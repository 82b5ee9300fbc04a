import { type Pages, usePages, useWrite, type Write } from "@/hooks/requests";
import { noteApplication } from "@/lib/offline/saved-shifts";
import * as contracts from "@/shared/contracts/applications";
import type { ApplicationStatus } from "@/shared/rules/vocabulary";

const refreshes = ["applications", "shifts", "allocations"] as const;

/** Hers that wait or were declined, for shifts that are not over. */
export function useOpenApplications(): Pages<typeof contracts.listApplications> {
  const query = { status: "applied,declined", current: true, limit: 100 };
  return usePages(contracts.listApplications, "applications", { query }, { offline: true });
}

export function useApplicants(shiftId: string, statuses: ApplicationStatus[]): Pages<typeof contracts.listApplicants> {
  const input = { params: { id: shiftId }, query: { status: statuses.join(",") } };
  return usePages(contracts.listApplicants, "applications", input);
}

type OwnWrite = typeof contracts.applyToShift | typeof contracts.withdrawApplication;

function useOwnApplicationWrite<C extends OwnWrite>(contract: C): Write<C> {
  const write = useWrite(contract, { refreshes });
  const mutate: Write<C>["mutate"] = (input, callbacks) =>
    write.mutate(input, {
      ...callbacks,
      onSuccess: (application) => {
        noteApplication(application as contracts.Application);
        callbacks?.onSuccess?.(application);
      },
    });
  return { ...write, mutate };
}

export function useApply(): Write<typeof contracts.applyToShift> {
  return useOwnApplicationWrite(contracts.applyToShift);
}

export function useWithdraw(): Write<typeof contracts.withdrawApplication> {
  return useOwnApplicationWrite(contracts.withdrawApplication);
}

export function useConfirmApplicant(): Write<typeof contracts.confirmApplication> {
  return useWrite(contracts.confirmApplication, { refreshes });
}

export function useDeclineApplicant(): Write<typeof contracts.declineApplication> {
  return useWrite(contracts.declineApplication, { refreshes });
}
