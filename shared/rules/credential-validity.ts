import { siteDate } from "@/shared/rules/schedule";

const dayMs = 86_400_000;

/** Days before the last valid date on which its holder is reminded, the furthest first. */
export const reminderDays = [30, 7] as const;

/** A council's card lasts five years, so no check can vouch for longer. */
export const longestValidityYears = 5;

/** A credential belongs to no site, so its dates are Brasília's. */
export const credentialTimeZone = "America/Sao_Paulo";

export function credentialDate(at: Date): string {
  return siteDate(at, credentialTimeZone);
}

export function daysAfter(date: string, days: number): string {
  return new Date(Date.parse(date) + days * dayMs).toISOString().slice(0, 10);
}

export function yearsAfter(date: string, years: number): string {
  const later = new Date(date);
  later.setUTCFullYear(later.getUTCFullYear() + years);
  return later.toISOString().slice(0, 10);
}

/** Zero on the last valid date. */
export function daysLeft(validUntil: string, now: Date): number {
  return (Date.parse(validUntil) - Date.parse(credentialDate(now))) / dayMs;
}
