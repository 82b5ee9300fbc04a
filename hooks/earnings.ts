import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useNow } from "@/hooks/now";
import { useRead } from "@/hooks/requests";
import type { Answer } from "@/lib/api/call";
import { listStatements, readClosing, readEarnings, type Closing, type Earnings } from "@/shared/contracts/earnings";
import { siteDate } from "@/shared/rules/schedule";

export function useEarnings({ enabled = true } = {}): UseQueryResult<Earnings> {
  return useRead(readEarnings, "earnings", {}, { offline: true, enabled });
}

export function useStatements(year: number): UseQueryResult<Answer<typeof listStatements>> {
  return useRead(listStatements, "earnings", { query: { year } }, { offline: true });
}

export function useClosing(month: string): UseQueryResult<Closing> {
  return useRead(readClosing, "earnings", { query: { month } });
}

/** `YYYY-MM-DD` by the server's clock, in the phone's zone. */
export function useToday(): string {
  const [timeZone] = useState(() => Intl.DateTimeFormat().resolvedOptions().timeZone);
  return siteDate(useNow(60_000), timeZone);
}
