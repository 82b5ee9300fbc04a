import type { TFunction } from "i18next";
import type { Entry, Received } from "@/server/services/earnings/entries";
import { groupsOf } from "@/server/services/earnings/figures";
import type { Paper, PaperSection, Table } from "@/server/services/earnings/pdf";
import { formatDate, formatDuration, formatMoney, formatMonth, formatSiteMoment } from "@/shared/locales/format";
import { formatCnpj } from "@/shared/rules/cnpj";
import { addUp, earningParts, type Figures } from "@/shared/rules/earnings";
import { scheduledMinutes, siteTime } from "@/shared/rules/schedule";

export interface Wording {
  t: TFunction;
  language: string;
}

export type Content = Pick<Paper, "title" | "subtitle" | "headline" | "sections">;

const sumOf = (payments: { amountCents: number }[]): number => payments.reduce((sum, one) => sum + one.amountCents, 0);

export function organisationLine({ legalName, cnpj }: Entry["organisation"]): string {
  return `${legalName} · CNPJ\u00a0${formatCnpj(cnpj)}`;
}

function standing(t: TFunction, figures: Figures): [string, string][] {
  return earningParts
    .filter((part) => part === "paidCents" || figures[part] > 0)
    .map((part) => [t(`earnings.part.${part}`), formatMoney(figures[part])]);
}

function workTable({ t, language }: Wording, entries: Entry[], who: string, nameOf: (entry: Entry) => string): Table {
  const sums = ({ minutes, totalCents, paidCents }: Figures): string[] => [
    formatDuration(minutes),
    formatMoney(totalCents),
    formatMoney(paidCents),
  ];
  return {
    columns: [
      { heading: t("earnings.column.date"), share: 0.14 },
      { heading: who, share: 0.25 },
      { heading: t("earnings.column.status"), share: 0.14 },
      { heading: t("earnings.stats.hours"), share: 0.15, right: true },
      { heading: t("earnings.column.gross"), share: 0.16, right: true },
      { heading: t("earnings.part.paidCents"), share: 0.16, right: true },
    ],
    rows: entries.map((entry) => [
      `${formatDate(entry.siteDate, language)}\n${siteTime(entry.startsAt, entry.site.timeZone)}–${siteTime(entry.endsAt, entry.site.timeZone)}`,
      `${nameOf(entry)}\n${t(`common.specialty.${entry.specialty}`)}`,
      t(`common.status.${entry.status}`),
      ...sums(entry),
    ]),
    total: [t("earnings.paper.total"), t("earnings.shifts", { count: entries.length }), "", ...sums(addUp(entries))],
  };
}

function statement(wording: Wording, month: string, holder: string, entries: Entry[], groups: PaperSection[]): Content {
  const { t, language } = wording;
  const all = addUp(entries);
  return {
    title: t("earnings.paper.statement", { month: formatMonth(month, language) }),
    subtitle: holder,
    headline: [t("earnings.paper.workedGross"), formatMoney(all.totalCents)],
    sections: [
      {
        heading: t("earnings.paper.overview"),
        facts: [
          [t("earnings.stats.shifts"), String(all.shifts)],
          [t("earnings.stats.hours"), formatDuration(all.minutes)],
          ...standing(t, all),
        ],
      },
      ...groups,
    ],
  };
}

export function professionalStatement(wording: Wording, month: string, holder: string, entries: Entry[]): Content {
  const groups = groupsOf(entries, (entry) => organisationLine(entry.organisation)).map(([heading, own]) => ({
    heading,
    table: workTable(wording, own, wording.t("earnings.column.site"), (entry) => entry.site.name),
  }));
  return statement(wording, month, holder, entries, groups);
}

export function organisationStatement(wording: Wording, month: string, holder: string, entries: Entry[]): Content {
  const { t } = wording;
  const nameOf = (entry: Entry): string => entry.professional.name || t("common.deletedPerson");
  const groups = groupsOf(entries, (entry) => entry.site.id).map(([, own]) => ({
    heading: own[0].site.name,
    table: workTable(wording, own, t("earnings.column.professional"), nameOf),
  }));
  return statement(wording, month, holder, entries, groups);
}

export function yearSummary({ t, language }: Wording, year: number, holder: string, payments: Received[]): Content {
  const sums = (own: Received[]): string[] => [String(own.length), formatMoney(sumOf(own))];
  const table = (heading: string, groups: [string, Received[]][], all: Received[]): Table => ({
    columns: [
      { heading, share: 0.62 },
      { heading: t("earnings.paper.payments"), share: 0.16, right: true },
      { heading: t("earnings.column.gross"), share: 0.22, right: true },
    ],
    rows: groups.map(([name, own]) => [name, ...sums(own)]),
    total: [t("earnings.paper.total"), ...sums(all)],
  });
  const payers = groupsOf(payments, ({ entry }) => entry.organisation.cnpj).map(([, own]): [string, Received[]] => [
    organisationLine(own[0].entry.organisation),
    own,
  ]);
  const byMonth = (own: Received[]): [string, Received[]][] =>
    groupsOf(own, ({ date }) => formatMonth(date.slice(0, 7), language));
  return {
    title: t("earnings.paper.summary", { year }),
    subtitle: holder,
    headline: [t("earnings.paper.receivedGross", { year }), formatMoney(sumOf(payments))],
    sections: [
      { heading: t("earnings.paper.byPayer"), table: table(t("earnings.paper.payer"), payers, payments) },
      ...payers.map(([heading, own]) => ({ heading, table: table(t("earnings.paper.monthPaid"), byMonth(own), own) })),
    ],
  };
}

export function receipt({ t, language }: Wording, payee: string, entry: Entry): Content {
  const { site, payments, minutes, payCents, totalCents, paidCents } = entry;
  const moment = (at: Date | null): string => (at ? formatSiteMoment(at, site.timeZone, language) : "—");
  const scheduled = scheduledMinutes(entry);
  const arithmetic = { minutes: Math.min(minutes, scheduled), scheduled, payCents, amountCents: totalCents };
  const partial = paidCents < totalCents;
  return {
    title: t(partial ? "earnings.paper.partialReceipt" : "earnings.paper.receipt"),
    subtitle: `${t("earnings.column.record")} ${entry.id}`,
    headline: [t("earnings.paper.paidGross"), formatMoney(paidCents)],
    sections: [
      {
        heading: t("earnings.paper.parties"),
        facts: [
          [t("earnings.paper.payer"), organisationLine(entry.organisation)],
          [t("earnings.column.professional"), payee],
        ],
      },
      {
        heading: t("earnings.record.title"),
        facts: [
          [t("earnings.column.date"), formatDate(entry.siteDate, language)],
          [t("earnings.column.specialty"), t(`common.specialty.${entry.specialty}`)],
          [t("earnings.column.site"), `${site.name}\n${site.address}`],
          [t("earnings.record.scheduled"), `${moment(entry.startsAt)} – ${moment(entry.endsAt)}`],
          [t("earnings.column.checkIn"), moment(entry.checkInAt)],
          [t("earnings.column.checkOut"), moment(entry.checkOutAt)],
          [t("earnings.column.gross"), t("approvals.arithmetic.sum", arithmetic)],
          ...(partial ? standing(t, entry) : []),
        ],
      },
      {
        heading: t("earnings.paper.pixPayments"),
        table: {
          columns: [
            { heading: t("earnings.column.paidOn"), share: 0.22 },
            { heading: t("earnings.column.reference"), share: 0.56 },
            { heading: t("earnings.column.gross"), share: 0.22, right: true },
          ],
          rows: payments.map((one) => [
            formatDate(one.date, language),
            one.reference ?? "—",
            formatMoney(one.amountCents),
          ]),
          total: [t("earnings.paper.total"), "", formatMoney(paidCents)],
        },
      },
    ],
  };
}
