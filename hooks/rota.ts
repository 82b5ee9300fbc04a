import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDownload, type Downloader } from "@/hooks/downloads";
import { refreshTopics, usePages, useRead, useWrite, type Pages, type Write } from "@/hooks/requests";
import { useTeam } from "@/hooks/teams";
import { call } from "@/lib/api/call";
import * as contracts from "@/shared/contracts/rota";
import type { Cancellation } from "@/shared/contracts/shifts";
import { periodOf, type RotaSpan } from "@/shared/rules/rota";

/** Every site and specialty, so that choosing among them needs no connection. */
export function useRota(span: RotaSpan, date: string): UseQueryResult<contracts.Rota> {
  const query = { span, date: periodOf(span, date).from };
  // A large organisation's months would fill the phone's store. Its weeks are what a corridor needs.
  return useRead(contracts.readRota, "shifts", { query }, { offline: span === "week" });
}

export function useCopyRota(): Write<typeof contracts.copyRota> {
  return useWrite(contracts.copyRota, { refreshes: ["shifts"] });
}

export function useExportRota(): Downloader<typeof contracts.exportRota> {
  return useDownload(contracts.exportRota);
}

export function useWaitingApplicants(): Pages<typeof contracts.listWaitingApplicants> {
  return usePages(contracts.listWaitingApplicants, "applications", { query: { limit: 100 } });
}

/** Every page of it, since any member may be the one to choose. */
export function useWholeTeam(): ReturnType<typeof useTeam> {
  const team = useTeam();
  const { hasNextPage, isFetching, isError, fetchNextPage } = team;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return team;
}

export type ManyAction =
  | { action: "publish"; includeStarted: boolean }
  | { action: "offer"; professionalId?: string }
  | ({ action: "cancel" } & Cancellation)
  | { action: "confirm" };

function send(ids: string[], { action, ...terms }: ManyAction): Promise<contracts.Outcome> {
  if (action === "confirm") return call(contracts.confirmMany, { body: { applicationIds: ids } });
  const contract = { publish: contracts.publishMany, offer: contracts.offerMany, cancel: contracts.cancelMany }[action];
  return call(contract, { body: { shiftIds: ids, ...terms } });
}

/** Cancelling and confirming work through their records one by one, so they go in parts that are answered quickly. */
const idsInOneCall = {
  publish: contracts.maxShiftsAtOnce,
  offer: contracts.maxShiftsAtOnce,
  cancel: 100,
  confirm: contracts.maxConfirmationsAtOnce,
};

export type ManyWrite = UseMutationResult<contracts.Outcome, Error, ManyAction & { ids: string[] }>;

/** Acts on any number of shifts or applications. */
export function useActOnMany(): ManyWrite {
  return useMutation({
    mutationFn: async ({ ids, ...what }) => {
      const parts: contracts.Outcome[] = [];
      const most = idsInOneCall[what.action];
      for (let from = 0; from < ids.length; from += most) parts.push(await send(ids.slice(from, from + most), what));
      return {
        done: parts.flatMap(({ done }) => done),
        refused: parts.flatMap(({ refused }) => refused),
        invitations: parts.reduce((sum, { invitations }) => sum + invitations, 0),
      };
    },
    onSettled: () => refreshTopics(["shifts", "applications", "allocations"]),
    gcTime: 0,
  });
}
