import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { translator } from "@/lib/i18n/language";
import { formatDate, formatDistance, formatMonth, formatSiteDay, formatSiteMoment } from "@/shared/locales/format";
import { siteDate, siteTime } from "@/shared/rules/schedule";

type Instant = Date | string;

interface Span {
  startsAt: Instant;
  endsAt: Instant;
}

interface Format {
  distance: (metres: number) => string;
  date: (calendarDate: string) => string;
  month: (calendarMonth: string) => string;
  /** `Wed 10 Feb` */
  day: (at: Instant, timeZone: string) => string;
  /** `19:00`, or `19:00 (Manaus time)` when the phone's clock reads otherwise. */
  time: (at: Instant, timeZone: string) => string;
  /** `Wed 10 Feb, 19:00`, labelled likewise. */
  moment: (at: Instant, timeZone: string) => string;
  /** `19:00–07:00 (+1 day)`, labelled likewise. */
  hours: (shift: Span, timeZone: string) => string;
  /** `Wed 10 Feb · 19:00–07:00 (+1 day)`, labelled likewise. */
  schedule: (shift: Span, timeZone: string) => string;
}

/** Brazilians name a zone after Brasília or its capital, with the accents that IANA's names lack. */
const zoneCities: Record<string, string> = {
  Sao_Paulo: "Brasília",
  Araguaina: "Araguaína",
  Bahia: "Salvador",
  Belem: "Belém",
  Cuiaba: "Cuiabá",
  Eirunepe: "Eirunepé",
  Maceio: "Maceió",
  Santarem: "Santarém",
};

function zoneLabel(at: Instant, timeZone: string): string | undefined {
  const date = new Date(at);
  const onThePhone = [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, "0")).join(":");
  if (siteTime(at, timeZone) === onThePhone) return undefined;
  const name = timeZone.slice(timeZone.lastIndexOf("/") + 1);
  return translator.t("welcome.time.zone", { city: zoneCities[name] ?? name.replaceAll("_", " ") });
}

function withRemarks(text: string, ...remarks: (string | undefined)[]): string {
  const said = remarks.filter(Boolean);
  return said.length > 0 ? `${text} (${said.join(", ")})` : text;
}

function hours({ startsAt, endsAt }: Span, timeZone: string): string {
  const sameDay = siteDate(new Date(startsAt), timeZone) === siteDate(new Date(endsAt), timeZone);
  return withRemarks(
    `${siteTime(startsAt, timeZone)}–${siteTime(endsAt, timeZone)}`,
    sameDay ? undefined : translator.t("welcome.time.nextDay"),
    zoneLabel(startsAt, timeZone),
  );
}

/** Formats in the user's language. Times are always the site's. */
export function useFormat(): Format {
  const { language } = useTranslation().i18n;
  return useMemo<Format>(
    () => ({
      distance: (metres) => formatDistance(metres, language),
      date: (calendarDate) => formatDate(calendarDate, language),
      month: (calendarMonth) => formatMonth(calendarMonth, language),
      day: (at, timeZone) => formatSiteDay(at, timeZone, language),
      time: (at, timeZone) => withRemarks(siteTime(at, timeZone), zoneLabel(at, timeZone)),
      moment: (at, timeZone) => withRemarks(formatSiteMoment(at, timeZone, language), zoneLabel(at, timeZone)),
      hours,
      schedule: (shift, timeZone) => `${formatSiteDay(shift.startsAt, timeZone, language)} · ${hours(shift, timeZone)}`,
    }),
    [language],
  );
}
