import { usePages, useWrite, type Pages, type Write } from "@/hooks/requests";
import { listOrganisationRatings, listProfessionalRatings, rateAllocation } from "@/shared/contracts/ratings";
import type { RatingTarget } from "@/shared/rules/rating";

const lists = { organisation: listOrganisationRatings, professional: listProfessionalRatings };

export function usePublicRatings(target: RatingTarget, id: string): Pages<(typeof lists)[RatingTarget]> {
  return usePages(lists[target], "ratings", { params: { id }, query: {} });
}

export function useRate(): Write<typeof rateAllocation> {
  return useWrite(rateAllocation, { refreshes: ["ratings", "allocations", "shifts", "applications"] });
}
