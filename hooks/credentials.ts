import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useRead, useWrite, type Write } from "@/hooks/requests";
import { call, type Answer } from "@/lib/api/call";
import * as contracts from "@/shared/contracts/credentials";

export function useCredentials(): UseQueryResult<Answer<typeof contracts.listCredentials>> {
  return useRead(contracts.listCredentials, "credentials", {});
}

export function useRemoveCredential(): Write<typeof contracts.removeCredential> {
  return useWrite(contracts.removeCredential, { refreshes: ["me", "credentials", "shifts", "allocations"] });
}

export type DocumentPage = Answer<typeof contracts.readDocumentPage>;

/** Under no topic, and dropped once off screen: each fetch is a logged view, and each view should be a fetch. */
export function useDocumentPage(id: string, documentId: string, page: number): UseQueryResult<DocumentPage> {
  return useQuery({
    queryKey: [contracts.readDocumentPage.path, documentId, page],
    queryFn: ({ signal }) =>
      call(contracts.readDocumentPage, { params: { id, documentId }, query: { page } }, { signal }),
    staleTime: "static",
    gcTime: 0,
  });
}
