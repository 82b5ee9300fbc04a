import type { UseQueryResult } from "@tanstack/react-query";
import { usePages, useRead, useWrite, type Pages, type Write } from "@/hooks/requests";
import * as contracts from "@/shared/contracts/directory";

export interface DirectoryFilters {
  search?: string;
  suspended?: boolean;
}

export function useFoundProfessionals(
  query: DirectoryFilters,
  enabled: boolean,
): Pages<typeof contracts.findProfessionals> {
  return usePages(contracts.findProfessionals, "credentials", { query }, { keepPrevious: true, enabled });
}

export function useFoundOrganisations(
  query: DirectoryFilters,
  enabled: boolean,
): Pages<typeof contracts.findOrganisations> {
  return usePages(contracts.findOrganisations, "organisations", { query }, { keepPrevious: true, enabled });
}

export function useDossier(id: string): UseQueryResult<contracts.Dossier> {
  return useRead(contracts.readProfessional, "credentials", { params: { id } });
}

const measures = {
  suspendProfessional: contracts.suspendProfessional,
  reinstateProfessional: contracts.reinstateProfessional,
  recheckProfessional: contracts.recheckProfessional,
  suspendOrganisation: contracts.suspendOrganisation,
  reinstateOrganisation: contracts.reinstateOrganisation,
};
export type Measure = keyof typeof measures;

export function useMeasure(measure: Measure): Write<(typeof measures)[Measure]> {
  return useWrite(measures[measure], { refreshes: ["credentials", "organisations"] });
}
