import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { refreshTopics, usePages, useRead, useWrite, type Pages, type Write } from "@/hooks/requests";
import { call, type Answer } from "@/lib/api/call";
import * as contracts from "@/shared/contracts/offers";

const refreshes = ["applications", "shifts", "allocations"] as const;

export function useOffers(): Pages<typeof contracts.listOffers> {
  return usePages(contracts.listOffers, "shifts", { query: { limit: contracts.offersAtOnce } }, { offline: true });
}

export function useTakeOffers(): Write<typeof contracts.takeOffers> {
  return useWrite(contracts.takeOffers, { refreshes });
}

export function useDeclineOffers(): Write<typeof contracts.declineOffers> {
  return useWrite(contracts.declineOffers, { refreshes: ["shifts"] });
}

/** Tells the server that these shifts are on screen. If that fails, the manager merely does not see it. */
export function useMarkOpened(shiftIds: string[]): void {
  const listed = shiftIds.slice(-contracts.offersAtOnce).join();
  useEffect(() => {
    if (!listed) return;
    call(contracts.markOffersOpened, { body: { shiftIds: listed.split(",") } }, { background: true })
      .then(() => refreshTopics(["notifications"]))
      .catch(() => undefined);
  }, [listed]);
}

/** Read again on a timer, since nothing announces that an alert was opened. */
export function useShiftReach(id: string): UseQueryResult<Answer<typeof contracts.readShiftReach>> {
  return useRead(contracts.readShiftReach, "applications", { params: { id } }, { refetchInterval: 30_000 });
}

export function useOfferToTeam(): Write<typeof contracts.offerToTeam> {
  return useWrite(contracts.offerToTeam, { refreshes });
}

export function useWithdrawInvitation(): Write<typeof contracts.withdrawInvitation> {
  return useWrite(contracts.withdrawInvitation, { refreshes });
}
