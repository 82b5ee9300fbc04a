const monthIndex = (month: string): number => Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;

export function yearOf(month: string): number {
  return Number(month.slice(0, 4));
}

/** `YYYY-MM`, `count` months later; earlier when negative. */
export function monthsAfter(month: string, count: number): string {
  return new Date(Date.UTC(0, monthIndex(month) - 1900 * 12 + count)).toISOString().slice(0, 7);
}

export function monthsBetween(earlier: string, later: string): number {
  return monthIndex(later) - monthIndex(earlier);
}

/** In the first half of a month, a manager is still closing the one before. */
export function monthToClose(today: string): string {
  return monthsAfter(today, Number(today.slice(8)) <= 15 ? -1 : 0);
}

/** Calendar dates, both included. */
export interface DateRange {
  from: string;
  to: string;
}

export function monthRange(month: string): DateRange {
  const lastDay = new Date(Date.UTC(yearOf(month), Number(month.slice(5)), 0));
  return { from: `${month}-01`, to: lastDay.toISOString().slice(0, 10) };
}

export function yearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

/** The month's dates in weeks from Sunday, as on a Brazilian calendar, with null for other months' days. */
export function weeksOf(month: string): (string | null)[][] {
  const { from, to } = monthRange(month);
  const [blanks, days] = [new Date(from).getUTCDay(), Number(to.slice(8))];
  return Array.from({ length: Math.ceil((blanks + days) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (__, weekday) => {
      const day = week * 7 + weekday - blanks + 1;
      return day >= 1 && day <= days ? `${month}-${String(day).padStart(2, "0")}` : null;
    }),
  );
}
