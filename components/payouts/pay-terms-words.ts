import type { TFunction } from "i18next";
import type { PayTerms } from "@/shared/rules/pay-terms";

export const weekdays = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"] as const;

/** Completes "Pays …": "every Friday". */
export function payTermsWords(t: TFunction, terms: PayTerms): string {
  if (terms.every === "month") return t("payments.terms.onDay", { day: terms.day });
  return t(`payments.terms.on.${(terms.every === "week" && weekdays[terms.weekday - 1]) || "approval"}`);
}
