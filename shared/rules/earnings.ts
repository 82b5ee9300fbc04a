/** Where each cent of an amount stands. Owed is approved and not sent; on the way is sent and not yet confirmed. */
export const earningParts = [
  "paidCents",
  "onTheWayCents",
  "owedCents",
  "awaitingCents",
  "disputedCents",
  "failedCents",
] as const;

/** Money that was sent before a correction took it away. The parts, less these, add up to `totalCents`. */
export const excessParts = ["overpaidCents", "returnedCents"] as const;

export const figureNames = [
  "totalCents",
  ...earningParts,
  ...excessParts,
  "extraCents",
  "overdueCents",
  "minutes",
  "shifts",
] as const;
export type Figures = Record<(typeof figureNames)[number], number>;

export function addUp(rows: readonly Figures[]): Figures {
  return Object.fromEntries(
    figureNames.map((name) => [name, rows.reduce((sum, row) => sum + row[name], 0)]),
  ) as Figures;
}

/** The parts of a total that hold any money, signed so that they add up to it. */
export function heldParts(figures: Figures): [(typeof earningParts | typeof excessParts)[number], number][] {
  const parts = earningParts.map((part): [typeof part, number] => [part, figures[part]]);
  const excesses = excessParts.map((part): [typeof part, number] => [part, -figures[part]]);
  return [...parts, ...excesses].filter(([, cents]) => cents !== 0);
}

/** Earned and not yet paid. An overpayment on one shift never lessens it. */
export function toReceiveCents(figures: Figures): number {
  return earningParts.reduce((sum, part) => sum + figures[part], 0) - figures.paidCents;
}

/** Worked and not yet approved. */
export function undecidedCents({ awaitingCents, disputedCents }: Figures): number {
  return awaitingCents + disputedCents;
}

export type PayStanding = "overdue" | "owed" | "on_the_way";

/** The word for approved money that has not arrived, the most pressing first. */
export function payStandingOf(debt: {
  unpaidCents: number;
  onTheWayCents: number;
  overdue: boolean;
}): PayStanding | undefined {
  if (debt.overdue) return "overdue";
  if (debt.unpaidCents > debt.onTheWayCents) return "owed";
  return debt.onTheWayCents > 0 ? "on_the_way" : undefined;
}

/** Work belongs to the month in which its shift starts, and a payment to the month in which it was made. */
export const bases = ["work", "payment"] as const;
export type Basis = (typeof bases)[number];
