import type { TFunction } from "i18next";
import { paymentsOf, type Entry } from "@/server/services/earnings/entries";
import {
  pixTable,
  rowsOf,
  standingFacts,
  sumColumns,
  sumsTable,
  withheldKinds,
  workTable,
} from "@/server/services/earnings/paper-tables";
import {
  grossOf,
  netOf,
  withheldOf,
  type PaidTransfer,
  type Parties,
  type Payment,
} from "@/server/services/earnings/payments";
import type { Content, Pair, PaperSection, Table } from "@/server/services/earnings/pdf";
import { byPerson, companyLine, isCompany, payeeOf, personName } from "@/server/services/earnings/wording";
import { formatDuration, formatMoney, formatMonth } from "@/shared/locales/format";
import { addUp } from "@/shared/rules/earnings";
import { groupedBy } from "@/shared/rules/grouped";

export interface Wording {
  t: TFunction;
  language: string;
}

function withheldFacts(t: TFunction, payments: Payment[]): Pair[] {
  return withheldKinds(t, payments).map(([kind, cents]) => [kind, formatMoney(cents)]);
}

function netFacts(t: TFunction, payments: Payment[]): Pair[] {
  return [...withheldFacts(t, payments), [t("earnings.column.net"), formatMoney(netOf(payments))]];
}

function statement(
  { t, language }: Wording,
  month: string,
  holder: string,
  entries: Entry[],
  groups: Iterable<PaperSection>,
): Content {
  const all = addUp(entries);
  const payments = paymentsOf(entries);
  function* sections(): Generator<PaperSection> {
    yield {
      heading: t("earnings.paper.overview"),
      facts: [
        [t("earnings.stats.shifts"), String(all.shifts)],
        [t("earnings.stats.hours"), formatDuration(all.minutes)],
        ...standingFacts(t, all),
        ...(withheldOf(payments) > 0 ? netFacts(t, payments) : []),
      ],
    };
    yield* groups;
  }
  return {
    title: t("earnings.paper.statement", { month: formatMonth(month, language) }),
    subtitle: holder,
    headline: [t("earnings.paper.workedGross"), formatMoney(all.totalCents)],
    sections: sections(),
  };
}

export function professionalStatement(wording: Wording, month: string, holder: string, entries: Entry[]): Content {
  const groups = groupedBy(entries, (entry) => companyLine(entry.organisation)).map((own) => ({
    heading: companyLine(own[0].organisation),
    table: workTable(wording.t, own),
  }));
  return statement(wording, month, holder, entries, groups);
}

/** The person, with each name and document under which these payments went to her. */
function personLines(t: TFunction, person: Parties, payments: Payment[]): string {
  const name = personName(t, person);
  const payees = [...new Set(payments.flatMap((payment) => payeeOf(person, payment)?.line ?? []))];
  return (payees.some((line) => line.startsWith(`${name} ·`)) ? payees : [name, ...payees]).join("\n");
}

/** Each Pix names its payee only where the person was paid under more than one document. */
function personPixTable(t: TFunction, person: Parties, payments: Payment[]): Table {
  const several = new Set(payments.map(({ payeeDocument }) => payeeDocument)).size > 1;
  return pixTable(t, payments, (payment) => (several ? payeeOf(person, payment)?.line : undefined));
}

function totalsTable(
  t: TFunction,
  heading: string,
  groups: [Entry, ...Entry[]][],
  nameOf: (own: [Entry, ...Entry[]]) => string,
): Table {
  const sums = (own: Entry[]): string[] => {
    const payments = paymentsOf(own);
    const grossCents = own.reduce((sum, { totalCents }) => sum + totalCents, 0);
    return [grossCents, withheldOf(payments), netOf(payments)].map(formatMoney);
  };
  return {
    columns: sumColumns(t, heading),
    rows: rowsOf(groups, (own) => [nameOf(own), ...sums(own)]),
    total: [t("earnings.paper.total"), ...sums(groups.flat())],
  };
}

export function workStatement(wording: Wording, month: string, holder: string, entries: Entry[]): Content {
  const { t } = wording;
  function* groups(): Generator<PaperSection> {
    const sites = groupedBy(entries, ({ site }) => site.id);
    yield {
      heading: t("earnings.statements.bySite"),
      table: totalsTable(t, t("earnings.column.site"), sites, ([{ site }]) => site.name),
    };
    const people = byPerson(entries);
    const nameOf = (own: [Entry, ...Entry[]]): string => personLines(t, own[0], paymentsOf(own));
    yield {
      heading: t("earnings.paper.byPerson"),
      table: totalsTable(t, t("earnings.column.professional"), people, nameOf),
    };
    for (const own of people) {
      yield { heading: nameOf(own), table: workTable(t, own) };
      if (own.some(({ payments }) => payments.length > 0)) yield { table: personPixTable(t, own[0], paymentsOf(own)) };
    }
  }
  return statement(wording, month, holder, entries, groups());
}

export function paymentStatement(
  { t, language }: Wording,
  month: string,
  holder: string,
  paid: PaidTransfer[],
): Content {
  function* sections(): Generator<PaperSection> {
    const people = byPerson(paid);
    const nameOf = (own: [PaidTransfer, ...PaidTransfer[]]): string => personLines(t, own[0], own);
    yield {
      heading: t("earnings.paper.overview"),
      facts: [[t("earnings.paper.payments"), String(paid.length)], ...netFacts(t, paid)],
    };
    yield { heading: t("earnings.paper.byPerson"), table: sumsTable(t, t("earnings.column.payee"), people, nameOf) };
    for (const own of people) yield { heading: nameOf(own), table: personPixTable(t, own[0], own) };
  }
  return {
    title: t("earnings.paper.paymentStatement", { month: formatMonth(month, language) }),
    subtitle: holder,
    headline: [t("earnings.paper.paidInMonth"), formatMoney(grossOf(paid))],
    sections: sections(),
  };
}

export function yearSummary({ t, language }: Wording, year: number, holder: string, paid: PaidTransfer[]): Content {
  // What her company received goes in another tax return than what she did.
  const payers = groupedBy(paid, ({ organisation, payeeDocument }) => `${organisation.cnpj} ${payeeDocument}`);
  const nameOf = ([first]: [PaidTransfer, ...PaidTransfer[]]): string =>
    companyLine(first.organisation) +
    (isCompany(first) ? `\n${t("earnings.paper.paidTo")} ${payeeOf(first, first)?.line}` : "");
  const byMonth = (own: PaidTransfer[]): Table =>
    sumsTable(
      t,
      t("earnings.paper.monthPaid"),
      groupedBy(own, ({ paidOn }) => paidOn.slice(0, 7)),
      ([{ paidOn }]) => formatMonth(paidOn.slice(0, 7), language),
    );
  return {
    title: t("earnings.paper.summary", { year }),
    subtitle: holder,
    headline: [t("earnings.paper.receivedGross", { year }), formatMoney(grossOf(paid))],
    sections: [
      { heading: t("earnings.paper.byPayer"), table: sumsTable(t, t("earnings.paper.payer"), payers, nameOf) },
      ...payers.map((own) => ({ heading: nameOf(own), facts: withheldFacts(t, own), table: byMonth(own) })),
    ],
  };
}
