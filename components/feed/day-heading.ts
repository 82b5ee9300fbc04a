import { millisecondsInDay } from "date-fns/constants";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/format";
import type { ShiftSummary } from "@/shared/contracts/shift-summary";
import { siteDate } from "@/shared/rules/schedule";

export function todayAndTomorrow(now: Date, timeZone: string): { today: string; tomorrow: string } {
  return { today: siteDate(now, timeZone), tomorrow: siteDate(new Date(now.getTime() + millisecondsInDay), timeZone) };
}

/** Names the site's day on which a shift starts. */
export function useDayHeading(now: Date): (shift: ShiftSummary) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => {
    function nameDay({ startsAt, siteDate: date, site }: ShiftSummary): string {
      const day = format.day(startsAt, site.timeZone);
      const { today, tomorrow } = todayAndTomorrow(now, site.timeZone);
      if (date === today) return t("feed.day.today", { day });
      if (date === tomorrow) return t("feed.day.tomorrow", { day });
      return day.charAt(0).toUpperCase() + day.slice(1);
    }
    // A list asks twice for each row that it draws, and its rows share a few days.
    const names: Record<string, string> = {};
    const started = t("feed.day.started");
    return (shift) =>
      new Date(shift.startsAt) <= now
        ? started
        : (names[`${shift.siteDate} ${shift.site.timeZone}`] ??= nameDay(shift));
  }, [format, now, t]);
}
