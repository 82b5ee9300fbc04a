import type { UseQueryResult } from "@tanstack/react-query";
import { useRead } from "@/hooks/requests";
import type { Answer } from "@/lib/api/call";
import {
  readAllocationPayouts,
  readAllocationRatings,
  readCalendar,
  readHistoryPlaces,
} from "@/shared/contracts/history";
import type { Written } from "@/shared/contracts/route";

export type CalendarQuery = Written<typeof readCalendar, "query">;

export function useCalendar(query: CalendarQuery): UseQueryResult<Answer<typeof readCalendar>> {
  return useRead(readCalendar, "allocations", { query }, { offline: true });
}

export function useHistoryPlaces(): UseQueryResult<Answer<typeof readHistoryPlaces>> {
  return useRead(readHistoryPlaces, "allocations", {}, { offline: true });
}

export function useAllocationPayouts(id: string): UseQueryResult<Answer<typeof readAllocationPayouts>> {
  return useRead(readAllocationPayouts, "payouts", { params: { id } }, { offline: true });
}

export function useAllocationRatings(id: string): UseQueryResult<Answer<typeof readAllocationRatings>> {
  return useRead(readAllocationRatings, "allocations", { params: { id } }, { offline: true });
}
