import type { Refusal } from "@/shared/rules/refusal";

export const withholdingKinds = ["inss", "irrf", "iss", "other"] as const;
export type WithholdingKind = (typeof withholdingKinds)[number];

export interface Withholding {
  kind: WithholdingKind;
  amountCents: number;
}

export function sumCents(lines: readonly { amountCents: number }[]): number {
  return lines.reduce((sum, { amountCents }) => sum + amountCents, 0);
}

/** One line for each kind that has an amount, in the kinds' order. */
export function byKind(withholdings: readonly Withholding[]): Withholding[] {
  return withholdingKinds
    .map((kind) => ({ kind, amountCents: sumCents(withholdings.filter((line) => line.kind === kind)) }))
    .filter(({ amountCents }) => amountCents > 0);
}

export function withholdingsRefusal(grossCents: number, withholdings: readonly Withholding[]): Refusal | undefined {
  const withheldCents = sumCents(withholdings);
  return withheldCents < grossCents
    ? undefined
    : { code: "withholdings_leave_nothing", details: { grossCents, withheldCents } };
}
