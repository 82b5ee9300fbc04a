import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { usePages, useRead, useWrite, type Pages, type Write } from "@/hooks/requests";
import type { Answer } from "@/lib/api/call";
import { refreshChanged } from "@/lib/api/live-refresh";
import { queryClient } from "@/lib/offline/query-cache";
import * as contracts from "@/shared/contracts/notifications";
import type { Topic } from "@/shared/rules/vocabulary";

const answeredThrough = new Set<unknown>([
  "applications",
  "allocations",
  "shifts",
  "payouts",
  "cases",
] satisfies Topic[]);

/** A change to any of those topics, by this user or a colleague, may have dealt with a message. */
function useFollowAnswers(anyToClear: boolean): void {
  useEffect(() => {
    if (!anyToClear) return undefined;
    return queryClient.getQueryCache().subscribe((event) => {
      const changed = event.type === "updated" && event.action.type === "invalidate";
      if (changed && answeredThrough.has(event.query.queryKey[0])) refreshChanged(["notifications"]);
    });
  }, [anyToClear]);
}

type Messages = Pages<typeof contracts.listNotifications>;

/** The server words the messages, so each language has its own copy. */
function useMessages(language: string, needsAnswer: boolean): Messages {
  const options = { key: [language, needsAnswer], offline: true, staleTime: 0 };
  return usePages(contracts.listNotifications, "notifications", { query: { needsAnswer, limit: 100 } }, options);
}

/** All that needs an answer, and the rest a page at a time. */
export function useInbox(language: string): { waiting: Messages; rest: Messages } {
  const waiting = useMessages(language, true);
  const { loadMore, isError } = waiting;
  useEffect(() => {
    if (!isError) loadMore();
  }, [loadMore, isError]);
  useFollowAnswers(waiting.items.length > 0);
  return { waiting, rest: useMessages(language, false) };
}

export function useUnreadCount(): number {
  const cards =
    useRead(contracts.countUnread, "notifications", { query: { folded: true } }, { offline: true }).data?.count ?? 0;
  useFollowAnswers(cards > 0);
  return cards;
}

export function useMarkRead(): Write<typeof contracts.markRead> {
  return useWrite(contracts.markRead, { refreshes: ["notifications"] });
}

export function useNotificationChoices(): UseQueryResult<Answer<typeof contracts.readNotificationChoices>> {
  return useRead(contracts.readNotificationChoices, "me", {}, { offline: true });
}

export function useSaveNotificationChoices(): Write<typeof contracts.saveNotificationChoices> {
  return useWrite(contracts.saveNotificationChoices, { refreshes: ["me"] });
}

export function useMailAlerts(): UseQueryResult<contracts.MailAlerts> {
  return useRead(contracts.readMailAlerts, "me", {}, { offline: true });
}

export function useSaveMailAlerts(): Write<typeof contracts.saveMailAlerts> {
  return useWrite(contracts.saveMailAlerts, { refreshes: ["me"] });
}
