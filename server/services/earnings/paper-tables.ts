import type { TFunction } from "i18next";
import type { Entry } from "@/server/services/earnings/entries";
import { grossOf, netOf, withheldOf, type Payment } from "@/server/services/earnings/payments";
import type { Pair, Table } from "@/server/services/earnings/pdf";
import { day, lineWords, standingWord } from "@/server/services/earnings/wording";
import { formatDuration, formatMoney } from "@/shared/locales/format";
import { addUp, excessParts, heldParts, undecidedCents, type Figures } from "@/shared/rules/earnings";
import { groupedBy } from "@/shared/rules/grouped";
import { withholdingKinds } from "@/shared/rules/withholdings";

/** Makes each row only when it is about to be drawn. */
export function* rowsOf<Item>(items: Iterable<Item>, row: (item: Item) => string[]): Generator<string[]> {
  for (const item of items) yield row(item);
}

export function standingFacts(t: TFunction, figures: Figures): Pair[] {
  const parts = [
    ...(figures.paidCents === 0 ? [["paidCents", 0] as const] : []),
    ...heldParts(figures),
    ...(figures.overdueCents > 0 ? [["ofWhichOverdue", figures.overdueCents] as const] : []),
  ];
  return parts.map(([part, cents]) => [t(`earnings.part.${part}`), formatMoney(cents)]);
}

/** Each kind that was withheld, with its amount. */
export function withheldKinds(t: TFunction, payments: Payment[]): [string, number][] {
  return withholdingKinds
    .map((kind): [string, number] => [t(`earnings.withheld.${kind}`), withheldOf(payments, kind)])
    .filter(([, cents]) => cents > 0);
}

/** What an allocation's amount is made of. */
export function makeUpOf(t: TFunction, entry: Entry): [string, number][] {
  const all: [string, number][] = [
    ...entry.lines.map((line): [string, number] => [lineWords(t, line), line.amountCents]),
    [t("earnings.paper.notApproved"), undecidedCents(entry)],
  ];
  return all.filter(([, cents]) => cents !== 0);
}

/** `Overpaid: R$ 50,00`. It stands outside the columns, because no total includes it. */
export function excessWords(t: TFunction, entry: Entry): string[] {
  return excessParts
    .filter((part) => entry[part] > 0)
    .map((part) => `${t(`earnings.part.${part}`)}: ${formatMoney(entry[part])}`);
}

function* workRows(t: TFunction, entries: Entry[]): Generator<string[]> {
  for (const entry of entries) {
    const { start, site, minutes, totalCents, extraCents } = entry;
    yield [start, site.name, standingWord(t, entry), formatDuration(minutes), formatMoney(totalCents)];
    const makeUp = entry.lines.length > 1 || extraCents > 0 ? makeUpOf(t, entry) : [];
    const details = [...makeUp.map(([words, cents]) => `${words}: ${formatMoney(cents)}`), ...excessWords(t, entry)];
    if (details.length > 0) yield ["", details.join("\n")];
  }
}

export function workTable(t: TFunction, entries: Entry[]): Table {
  const { shifts, minutes, totalCents } = addUp(entries);
  return {
    columns: [
      { heading: t("earnings.column.start"), share: 0.175 },
      { heading: t("earnings.column.site"), share: 0.365 },
      { heading: t("earnings.column.status"), share: 0.15 },
      { heading: t("earnings.stats.hours"), share: 0.15, right: true },
      { heading: t("earnings.column.gross"), share: 0.16, right: true },
    ],
    rows: workRows(t, entries),
    total: [
      t("earnings.paper.total"),
      t("earnings.shifts", { count: shifts }),
      "",
      formatDuration(minutes),
      formatMoney(totalCents),
    ],
  };
}

const sums = (payments: Payment[]): string[] =>
  [grossOf(payments), withheldOf(payments), netOf(payments)].map(formatMoney);

export const sumColumns = (t: TFunction, heading: string): Table["columns"] => [
  { heading, share: 0.47 },
  { heading: t("earnings.column.gross"), share: 0.18, right: true },
  { heading: t("earnings.column.withheld"), share: 0.17, right: true },
  { heading: t("earnings.column.net"), share: 0.18, right: true },
];

/** Gross, withheld and net for each group of payments. */
export function sumsTable<Paid extends Payment>(
  t: TFunction,
  heading: string,
  groups: [Paid, ...Paid[]][],
  nameOf: (group: [Paid, ...Paid[]]) => string,
): Table {
  return {
    columns: sumColumns(t, heading),
    rows: rowsOf(groups, (group) => [nameOf(group), ...sums(group)]),
    total: [t("earnings.paper.total"), ...sums(groups.flat())],
  };
}

/** A row for each Pix among these payments, with each withholding under it. */
export function pixTable(
  t: TFunction,
  payments: Payment[],
  remarkOn?: (payment: Payment) => string | undefined,
): Table {
  const rows = groupedBy(payments, ({ transferId }) => transferId).flatMap((shares) => {
    const [{ paidOn, reference }] = shares;
    const withheld = withheldKinds(t, shares).map(([kind, cents]) => `${kind}\u00a0${formatMoney(cents)}`);
    const details = [remarkOn?.(shares[0]), withheld.join(" · ")].filter(Boolean).join("\n");
    return [[`${day(paidOn)} ${reference ?? ""}`, ...sums(shares)], ...(details ? [[details]] : [])];
  });
  return {
    columns: sumColumns(t, t("earnings.paper.pix")),
    rows,
    total: [t("earnings.paper.total"), ...sums(payments)],
  };
}
