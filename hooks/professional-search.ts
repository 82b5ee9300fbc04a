import { usePages, useWrite, type Pages, type Write } from "@/hooks/requests";
import { findProfessionals, inviteProfessional } from "@/shared/contracts/professional-search";
import type { Written } from "@/shared/contracts/route";

export type SearchFilters = Written<typeof findProfessionals, "query">;

/** Kept under applications, since each result says whether they have been invited or have applied. */
export function useProfessionalSearch(siteId: string, query: SearchFilters): Pages<typeof findProfessionals> {
  return usePages(findProfessionals, "applications", { params: { id: siteId }, query });
}

export function useInvite(): Write<typeof inviteProfessional> {
  return useWrite(inviteProfessional, { refreshes: ["applications"] });
}
