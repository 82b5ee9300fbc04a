import type { UseQueryResult } from "@tanstack/react-query";
import { usePages, useRead, useWrite, type Pages, type Write } from "@/hooks/requests";
import type { Answer } from "@/lib/api/call";
import * as contracts from "@/shared/contracts/notifications";

/** The server words the messages, so each language has its own copy. */
export function useInbox(language: string): Pages<typeof contracts.listNotifications> {
  return usePages(contracts.listNotifications, "notifications", {}, { key: language });
}

export function useUnreadCount(): number {
  return useRead(contracts.countUnread, "notifications", {}).data?.count ?? 0;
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
