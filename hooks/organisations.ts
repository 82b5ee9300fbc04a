import type { UseQueryResult } from "@tanstack/react-query";
import { type Pages, usePages, useRead, useWrite, type Write } from "@/hooks/requests";
import * as contracts from "@/shared/contracts/organisations";

export function useCreateOrganisation(): Write<typeof contracts.createOrganisation> {
  return useWrite(contracts.createOrganisation, { refreshes: ["me"] });
}

export function useRenameOrganisation(): Write<typeof contracts.renameOrganisation> {
  return useWrite(contracts.renameOrganisation, { refreshes: ["me"] });
}

export function useAppealSuspension(): Write<typeof contracts.appealSuspension> {
  return useWrite(contracts.appealSuspension, { refreshes: ["me"] });
}

/** In the largest pages, so that a picker of sites has them all at once. `archived` adds those that have closed. */
export function useSites(query: { archived?: boolean } = {}): Pages<typeof contracts.listSites> {
  return usePages(contracts.listSites, "organisations", { query: { ...query, limit: 100 } }, { offline: true });
}

export function useSite(id: string): UseQueryResult<contracts.Site> {
  return useRead(contracts.readSite, "organisations", { params: { id } });
}

export function useCreateSite(): Write<typeof contracts.createSite> {
  return useWrite(contracts.createSite, { refreshes: ["organisations", "me"] });
}

export function useUpdateSite(): Write<typeof contracts.updateSite> {
  return useWrite(contracts.updateSite, { refreshes: ["organisations", "shifts"] });
}

export function useManagers(): Pages<typeof contracts.listManagers> {
  return usePages(contracts.listManagers, "organisations", {});
}

export function useRemoveManager(): Write<typeof contracts.removeManager> {
  return useWrite(contracts.removeManager, { refreshes: ["me", "organisations"] });
}

export function useCreateInvite(): Write<typeof contracts.createInvite> {
  return useWrite(contracts.createInvite, { refreshes: [] });
}

export function useAcceptInvite(): Write<typeof contracts.acceptInvite> {
  return useWrite(contracts.acceptInvite, { refreshes: ["me", "organisations"] });
}
