import type { TFunction } from "i18next";
import type { Entry, Received } from "@/server/services/earnings/entries";
import { formatDate } from "@/shared/locales/format";
import { formatCnpj } from "@/shared/rules/cnpj";
import { earningParts } from "@/shared/rules/earnings";
import { siteDate, siteTime } from "@/shared/rules/schedule";

type Column<Row> = [heading: string, cell: (row: Row) => string];

/** No symbol and no thousands mark, so that a spreadsheet reads a number. */
const decimal = (cents: number): string => (cents / 100).toFixed(2).replace(".", ",");

const day = (date: string): string => formatDate(date, "pt-BR");

function atSite(at: Date | null, { site }: Entry): string {
  return at ? `${day(siteDate(at, site.timeZone))} ${siteTime(at, site.timeZone)}` : "";
}

async function writeCsv<Row>(columns: Column<Row>[], rows: Row[]): Promise<string> {
  const { stringify } = await import("csv-stringify/sync");
  const records = [columns.map(([heading]) => heading), ...rows.map((row) => columns.map(([, cell]) => cell(row)))];
  // Without the byte-order mark, Excel reads UTF-8 as Windows-1252.
  return stringify(records, {
    bom: true,
    delimiter: ";",
    record_delimiter: "windows",
    quoted_match: /[\r\n]/,
    escape_formulas: true,
  });
}

function workColumns(t: TFunction, parties: Column<Entry>[]): Column<Entry>[] {
  return [
    [t("earnings.column.date"), (entry) => day(entry.siteDate)],
    ...parties,
    [t("earnings.column.specialty"), (entry) => t(`common.specialty.${entry.specialty}`)],
    [t("earnings.column.start"), (entry) => atSite(entry.startsAt, entry)],
    [t("earnings.column.end"), (entry) => atSite(entry.endsAt, entry)],
    [t("earnings.column.checkIn"), (entry) => atSite(entry.checkInAt, entry)],
    [t("earnings.column.checkOut"), (entry) => atSite(entry.checkOutAt, entry)],
    [t("earnings.column.minutes"), (entry) => String(entry.minutes)],
    [t("earnings.column.status"), (entry) => t(`common.status.${entry.status}`)],
    [t("earnings.column.gross"), (entry) => decimal(entry.totalCents)],
    ...earningParts.map((part): Column<Entry> => [t(`earnings.part.${part}`), (entry) => decimal(entry[part])]),
    [t("earnings.column.paidOn"), (entry) => entry.payments.map(({ date }) => day(date)).join(" | ")],
    [t("earnings.column.reference"), (entry) => entry.payments.map(({ reference }) => reference).join(" | ")],
    [t("earnings.column.record"), (entry) => entry.id],
  ];
}

export function workCsv(t: TFunction, entries: Entry[]): Promise<string> {
  const parties: Column<Entry>[] = [
    [t("earnings.column.organisation"), (entry) => entry.organisation.legalName],
    [t("earnings.column.cnpj"), (entry) => formatCnpj(entry.organisation.cnpj)],
    [t("earnings.column.site"), (entry) => entry.site.name],
  ];
  return writeCsv(workColumns(t, parties), entries);
}

export function organisationCsv(t: TFunction, entries: Entry[]): Promise<string> {
  const parties: Column<Entry>[] = [
    [t("earnings.column.site"), (entry) => entry.site.name],
    [t("earnings.column.professional"), (entry) => entry.professional.name || t("common.deletedPerson")],
  ];
  return writeCsv(workColumns(t, parties), entries);
}

export function paymentsCsv(t: TFunction, payments: Received[]): Promise<string> {
  return writeCsv<Received>(
    [
      [t("earnings.column.paidOn"), ({ date }) => day(date)],
      [t("earnings.column.organisation"), ({ entry }) => entry.organisation.legalName],
      [t("earnings.column.cnpj"), ({ entry }) => formatCnpj(entry.organisation.cnpj)],
      [t("earnings.column.site"), ({ entry }) => entry.site.name],
      [t("earnings.column.date"), ({ entry }) => day(entry.siteDate)],
      [t("earnings.column.gross"), ({ amountCents }) => decimal(amountCents)],
      [t("earnings.column.reference"), ({ reference }) => reference ?? ""],
      [t("earnings.column.record"), ({ entry }) => entry.id],
    ],
    payments,
  );
}
