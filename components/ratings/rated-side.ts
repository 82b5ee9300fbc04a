import { useMe } from "@/hooks/accounts";
import type { Allocation } from "@/shared/contracts/allocations";
import type { RatingTarget } from "@/shared/rules/rating";

export interface RatedSide {
  target: RatingTarget;
  id: string;
  name: string;
}

/** Whom the viewer would rate. A reviewer rates nobody, and a deleted account is not rated. */
export function useRatedSide({ shift, professional }: Allocation): RatedSide | undefined {
  const { role } = useMe().user;
  if (role === "professional") return { target: "organisation", id: shift.orgId, name: shift.organisation.legalName };
  if (role !== "org_manager" || professional.name === null) return undefined;
  return { target: "professional", id: professional.id, name: professional.name };
}
