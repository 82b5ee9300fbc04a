import type { UseQueryResult } from "@tanstack/react-query";
import { useCopy } from "@/hooks/clipboard";
import { usePages, useRead, useWrite, type Pages, type Write } from "@/hooks/requests";
import type { Answer } from "@/lib/api/call";
import { openPage } from "@/lib/device/browser";
import * as contracts from "@/shared/contracts/credential-review";
import type { Credential } from "@/shared/contracts/credentials";
import { councilLookUps } from "@/shared/rules/council-look-up";

export function useQueue(query: contracts.QueueFilters): Pages<typeof contracts.listQueue> {
  return usePages(contracts.listQueue, "credentials", { query }, { keepPrevious: true });
}

export function useQueueCounts({
  councilUf,
  search,
}: contracts.QueueFilters): UseQueryResult<Answer<typeof contracts.countQueue>> {
  return useRead(contracts.countQueue, "credentials", { query: { councilUf, search } }, { keepPrevious: true });
}

export function useReviewCase(id: string): UseQueryResult<contracts.ReviewCase> {
  return useRead(contracts.readReviewCase, "credentials", { params: { id } });
}

export function useApproveCredential(): Write<typeof contracts.approveCredential> {
  return useWrite(contracts.approveCredential, { refreshes: ["credentials"] });
}

export function useRejectCredential(): Write<typeof contracts.rejectCredential> {
  return useWrite(contracts.rejectCredential, { refreshes: ["credentials"] });
}

/** Copies the number, ready to paste, and opens the council's public page when there is one. */
export function useCouncilLookUp({ councilType, councilNumber }: Credential): {
  lookUp: () => void;
  hasPage: boolean;
  copied: boolean;
} {
  const { copy, copied } = useCopy();
  const page = councilLookUps[councilType];
  const lookUp = (): void => {
    if (councilNumber) copy(councilNumber);
    if (page) void openPage(page);
  };
  return { lookUp, hasPage: page !== undefined, copied };
}
