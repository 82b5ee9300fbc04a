import type { Options } from "csv-stringify/sync";
import type { TFunction } from "i18next";
import { inSteps } from "@/server/services/earnings/batches";
import type { Entry } from "@/server/services/earnings/entries";
import {
  grossOf,
  netOf,
  withheldOf,
  type PaidTransfer,
  type Parties,
  type Payment,
} from "@/server/services/earnings/payments";
import { byPerson, day, payeeOf, personName, standingWord } from "@/server/services/earnings/wording";
import { formatCnpj } from "@/shared/rules/cnpj";
import { addUp, earningParts, excessParts, undecidedCents } from "@/shared/rules/earnings";
import { awardKinds, type AwardKind } from "@/shared/rules/extras";
import { withholdingKinds } from "@/shared/rules/withholdings";

/** A number is an amount in cents. `group` is the rows that this one is listed with. */
type Column<Row> = [heading: string, cell: (row: Row, group: Row[]) => string | number];

type Sheet = AsyncGenerator<string>;

const rowsInChunk = 10;

/** No symbol, no thousands mark and no apostrophe before a minus, so that a spreadsheet reads a number. */
function decimal(cents: number): string | { value: string; escape_formulas: false } {
  const value = (cents / 100).toFixed(2).replace(".", ",");
  return cents < 0 ? { value, escape_formulas: false } : value;
}

const dialect: Options = {
  delimiter: ";",
  record_delimiter: "windows",
  quoted_match: /[\r\n]/,
  escape_formulas: true,
  cast: { number: decimal },
};

async function* writeCsv<Row>(columns: Column<Row>[], groups: Row[][]): Sheet {
  const { stringify } = await import("csv-stringify/sync");
  function* chunks(): Generator<string> {
    // Without the byte-order mark, Excel reads UTF-8 as Windows-1252.
    yield stringify([columns.map(([heading]) => heading)], { ...dialect, bom: true });
    for (const group of groups) {
      for (let first = 0; first < group.length; first += rowsInChunk) {
        const rows = group.slice(first, first + rowsInChunk);
        yield stringify(
          rows.map((row) => columns.map(([, cell]) => cell(row, group))),
          dialect,
        );
      }
    }
  }
  yield* inSteps(chunks());
}

/** Hours not yet approved have no award line, and count as hours so that the kinds add up to the gross amount. */
function centsOfKind(entry: Entry, wanted: AwardKind): number {
  const awarded = entry.lines.reduce((sum, { kind, amountCents }) => (kind === wanted ? sum + amountCents : sum), 0);
  return wanted === "hours" ? awarded + undecidedCents(entry) : awarded;
}

function payerColumns(t: TFunction): Column<Parties>[] {
  return [
    [t("earnings.column.organisation"), ({ organisation }) => organisation.legalName],
    [t("earnings.column.cnpj"), ({ organisation }) => formatCnpj(organisation.cnpj)],
  ];
}

/** What both kinds of sheet say of a row's payments: who was paid, and then how much, when and by which Pix. */
function paymentColumns<Row extends Parties>(
  t: TFunction,
  paymentsOf: (row: Row) => Payment[],
): Record<"payee" | "money", Column<Row>[]> {
  const listed = (word: (payment: Payment, row: Row) => string | null | undefined) => (row: Row) =>
    [...new Set(paymentsOf(row).map((payment) => word(payment, row)))].filter(Boolean).join(" | ");
  return {
    payee: [
      [t("earnings.column.payee"), listed((payment, row) => payeeOf(row, payment)?.name)],
      [t("earnings.column.document"), listed((payment, row) => payeeOf(row, payment)?.document)],
    ],
    money: [
      ...withholdingKinds.map((kind): Column<Row> => [
        t(`earnings.withheld.${kind}`),
        (row) => withheldOf(paymentsOf(row), kind),
      ]),
      [t("earnings.column.net"), (row) => netOf(paymentsOf(row))],
      [t("earnings.column.paidOn"), listed(({ paidOn }) => day(paidOn))],
      [t("earnings.column.reference"), listed(({ reference }) => reference)],
    ],
  };
}

/** Each stands on the person's last row alone, so that every row is a record and every column can be summed. */
function personTotals<Row>(
  t: TFunction,
  grossCents: (rows: Row[]) => number,
  paymentsOf: (row: Row) => Payment[],
): Column<Row>[] {
  const once = (sum: (rows: Row[]) => number) => (row: Row, group: Row[]) => (row === group.at(-1) ? sum(group) : "");
  return [
    [t("earnings.column.personGross"), once(grossCents)],
    [t("earnings.column.personWithheld"), once((rows) => withheldOf(rows.flatMap(paymentsOf)))],
    [t("earnings.column.personNet"), once((rows) => netOf(rows.flatMap(paymentsOf)))],
  ];
}

const itsShares = (entry: Entry): Payment[] => entry.payments;
const itself = (transfer: PaidTransfer): Payment[] => [transfer];

function workColumns(t: TFunction, who: Column<Parties>[]): Column<Entry>[] {
  const { payee, money } = paymentColumns(t, itsShares);
  const parts = [...earningParts, ...excessParts, "overdueCents"] as const;
  return [
    [t("earnings.column.date"), (entry) => day(entry.siteDate)],
    ...who,
    ...payee,
    [t("earnings.column.site"), (entry) => entry.site.name],
    [t("earnings.column.specialty"), (entry) => t(`common.specialty.${entry.specialty}`)],
    [t("earnings.column.start"), (entry) => entry.start],
    [t("earnings.column.end"), (entry) => entry.end],
    [t("earnings.column.checkIn"), (entry) => entry.checkIn ?? ""],
    [t("earnings.column.checkOut"), (entry) => entry.checkOut ?? ""],
    [t("earnings.column.minutes"), (entry) => String(entry.minutes)],
    [t("earnings.column.status"), (entry) => standingWord(t, entry)],
    ...awardKinds.map((kind): Column<Entry> => [
      t(kind === "hours" ? "earnings.column.forHours" : `hours.awardKind.${kind}`),
      (entry) => centsOfKind(entry, kind),
    ]),
    [t("earnings.column.gross"), (entry) => entry.totalCents],
    ...parts.map((part): Column<Entry> => [t(`earnings.part.${part}`), (entry) => entry[part]]),
    [t("earnings.column.payDate"), ({ payDate }) => (payDate ? day(payDate) : "")],
    ...money,
    [t("earnings.column.record"), (entry) => entry.id],
  ];
}

function transferColumns(t: TFunction, who: Column<Parties>[]): Column<PaidTransfer>[] {
  const { payee, money } = paymentColumns(t, itself);
  return [
    ...who,
    ...payee,
    [t("earnings.column.gross"), ({ grossCents }) => grossCents],
    ...money,
    [t("earnings.column.transfer"), ({ id }) => id],
  ];
}

export const workCsv = (t: TFunction, entries: Entry[]): Sheet => writeCsv(workColumns(t, payerColumns(t)), [entries]);

export const paymentsCsv = (t: TFunction, paid: PaidTransfer[]): Sheet =>
  writeCsv(transferColumns(t, payerColumns(t)), [paid]);

const personColumns = (t: TFunction): Column<Parties>[] => [
  [t("earnings.column.professional"), (row) => personName(t, row)],
];

export function accountantWorkCsv(t: TFunction, entries: Entry[]): Sheet {
  const totals = personTotals<Entry>(t, (own) => addUp(own).totalCents, itsShares);
  return writeCsv([...workColumns(t, personColumns(t)), ...totals], byPerson(entries));
}

export function accountantPaymentsCsv(t: TFunction, paid: PaidTransfer[]): Sheet {
  const totals = personTotals<PaidTransfer>(t, grossOf, itself);
  return writeCsv([...transferColumns(t, personColumns(t)), ...totals], byPerson(paid));
}
