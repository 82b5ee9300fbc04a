/** Where each cent of an amount stands. The parts add up to `totalCents`. */
export const earningParts = ["paidCents", "onTheWayCents", "awaitingCents", "disputedCents", "failedCents"] as const;

export const figureNames = ["totalCents", ...earningParts, "minutes", "shifts"] as const;
export type Figures = Record<(typeof figureNames)[number], number>;

export function addUp(rows: readonly Figures[]): Figures {
  return Object.fromEntries(
    figureNames.map((name) => [name, rows.reduce((sum, row) => sum + row[name], 0)]),
  ) as Figures;
}

/** Approved and not yet paid. */
export function owedCents({ onTheWayCents, failedCents }: Figures): number {
  return onTheWayCents + failedCents;
}

/** Worked and not yet approved. */
export function undecidedCents({ awaitingCents, disputedCents }: Figures): number {
  return awaitingCents + disputedCents;
}

/** Work belongs to the month in which its shift starts, and a payment to the month in which it was made. */
export const bases = ["work", "payment"] as const;
export type Basis = (typeof bases)[number];
