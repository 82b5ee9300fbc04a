import { lightFormat } from "date-fns/lightFormat";
import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useIsWide } from "@/components/ui/use-is-wide";
import { useNow } from "@/hooks/now";
import { readRota, type RotaQuery } from "@/shared/contracts/rota";
import { formatMonth, formatMonthName } from "@/shared/locales/format";
import { periodOf, type RotaSpan } from "@/shared/rules/rota";

/** On the manager's own calendar, since her sites may be in several time zones. */
export function useToday(): string {
  return lightFormat(useNow(60_000), "yyyy-MM-dd");
}

/** The period, site and specialty that the rota shows. They are kept in the address, so a reload keeps them. */
export function useRotaView(): [view: RotaQuery, change: (part: Partial<RotaQuery>) => void] {
  const usual: RotaQuery = { date: useToday(), span: useIsWide() ? "month" : "week" };
  const given = Object.fromEntries(Object.entries(useLocalSearchParams()).filter(([, value]) => value));
  return [readRota.query.safeParse({ ...usual, ...given }).data ?? usual, (part) => router.setParams(part)];
}

/** `April 2027`, or `28 Mar – 3 Apr`. */
export function usePeriodName(span: RotaSpan, date: string): string {
  const { language } = useTranslation().i18n;
  if (span === "month") return formatMonth(date.slice(0, 7), language);
  const { from, to } = periodOf(span, date);
  return [from, to]
    .map((day) => `${Number(day.slice(8))} ${formatMonthName(day.slice(0, 7), language, "short")}`)
    .join(" – ");
}
