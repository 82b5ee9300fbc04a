import { createInstance, type i18n, type Resource } from "i18next";
import { formatDate, formatDistance, formatDuration, formatMoney, formatSiteMoment } from "@/shared/locales/format";
import type { KnownTexts } from "@/shared/locales/known-texts";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: KnownTexts };
  }
}

export const languages = ["pt-BR", "en"] as const;
export type Language = (typeof languages)[number];

/**
 * An i18next instance with the product's formats: `{{payCents, money}}`, `{{distanceM, distance}}`,
 * `{{minutes, duration}}`, `{{validUntil, date}}` and `{{startsAt, moment}}`, which also reads `timeZone`.
 */
export function createTranslator(resources: Resource, language: Language): i18n {
  const translator = createInstance();
  // React, JSON and PDF all take text as it is, so nothing is escaped here.
  void translator.init({ resources, lng: language, initAsync: false, interpolation: { escapeValue: false } });
  const formats = translator.services.formatter;
  formats?.add("money", (cents: number) => formatMoney(cents));
  formats?.add("distance", (metres: number, lng = language) => formatDistance(metres, lng));
  formats?.add("duration", (minutes: number) => formatDuration(minutes));
  formats?.add("date", (date: string, lng = language) => formatDate(date, lng));
  formats?.add("moment", (at: string | Date, lng = language, values: { timeZone: string }) =>
    formatSiteMoment(at, values.timeZone, lng),
  );
  return translator;
}
