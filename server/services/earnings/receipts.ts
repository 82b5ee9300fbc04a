import type { TFunction } from "i18next";
import type { Entry } from "@/server/services/earnings/entries";
import { excessWords, makeUpOf, pixTable, standingFacts, withheldKinds } from "@/server/services/earnings/paper-tables";
import { netOf, type PaidTransfer, type Parties, type Payment } from "@/server/services/earnings/payments";
import type { Content, Pair, PaperSection } from "@/server/services/earnings/pdf";
import { companyLine, day, isCompany, lineWords, payeeOf } from "@/server/services/earnings/wording";
import { formatMoney } from "@/shared/locales/format";
import { toReceiveCents } from "@/shared/rules/earnings";

interface Circumstances {
  /** The professional, as the reader may see her. */
  person: string;
  /** She has said that she did not receive it, and no reviewer has decided. */
  challenged: boolean;
}

function partiesSection(t: TFunction, parties: Parties, person: string, payments: Payment[]): PaperSection {
  const companies = new Set(payments.filter(isCompany).flatMap((payment) => payeeOf(parties, payment)?.line ?? []));
  return {
    heading: t("earnings.paper.parties"),
    facts: [
      [t("earnings.paper.payer"), companyLine(parties.organisation)],
      [t("earnings.column.professional"), person],
      ...[...companies].map((company): Pair => [t("earnings.paper.paidTo"), company]),
    ],
  };
}

export function allocationReceipt(t: TFunction, entry: Entry, { person, challenged }: Circumstances): Content {
  const { site, payments, minutes, payCents, totalCents, extraCents, paidCents } = entry;
  const scheduled = entry.scheduledMinutes;
  const arithmetic = {
    minutes: Math.min(minutes, scheduled),
    scheduled,
    payCents,
    amountCents: totalCents - extraCents,
  };
  const hours: Pair[] = [
    [t("earnings.column.checkIn"), entry.checkIn ?? "—"],
    [t("earnings.column.checkOut"), entry.checkOut ?? "—"],
    [
      t("earnings.column.forHours"),
      t(minutes < scheduled ? "approvals.arithmetic.part" : "approvals.arithmetic.whole", arithmetic),
    ],
  ];
  return {
    title: t(toReceiveCents(entry) > 0 ? "earnings.paper.partialReceipt" : "earnings.paper.receipt"),
    subtitle: `${t("earnings.column.record")} ${entry.id}`,
    headline: [t("earnings.paper.paidGross"), formatMoney(paidCents)],
    warning: challenged ? t("earnings.paper.challenged") : undefined,
    sections: [
      partiesSection(t, entry, person, payments),
      {
        heading: t("earnings.record.title"),
        facts: [
          [t("earnings.column.date"), day(entry.siteDate)],
          [t("earnings.column.specialty"), t(`common.specialty.${entry.specialty}`)],
          [t("earnings.column.site"), `${site.name}\n${site.address}`],
          [t("earnings.record.scheduled"), `${entry.start} – ${entry.end}`],
          ...(entry.shifts > 0 ? hours : []),
        ],
      },
      {
        heading: t("earnings.paper.amounts"),
        facts: [
          ...makeUpOf(t, entry).map(([words, cents]): Pair => [words, formatMoney(cents)]),
          [t("earnings.column.gross"), formatMoney(totalCents)],
          ...(paidCents === totalCents && toReceiveCents(entry) === 0 ? [] : standingFacts(t, entry)),
        ],
      },
      { heading: t("earnings.paper.pixPayments"), table: pixTable(t, payments) },
    ],
  };
}

/** An allocation's award lines as they stood when the transfer began, and what brings them to its part of the transfer. */
function itemRows(t: TFunction, entry: Entry, transferId: string, createdAt: Date): string[][] {
  const lines = entry.lines.filter(({ awardedAt }) => awardedAt <= createdAt);
  const paidCents = entry.payments.reduce(
    (sum, one) => (one.transferId === transferId ? sum + one.grossCents : sum),
    0,
  );
  const restCents = paidCents - lines.reduce((sum, { amountCents }) => sum + amountCents, 0);
  const rest = [
    t(restCents < 0 ? "earnings.paper.otherPayment" : "earnings.paper.beforeCorrection"),
    formatMoney(restCents),
  ];
  const items = [
    ...lines.map((line) => [lineWords(t, line), formatMoney(line.amountCents)]),
    ...(restCents === 0 ? [] : [rest]),
    ...excessWords(t, entry).map((words) => [words]),
  ];
  const shift = [entry.start, entry.site.name];
  return items.map((item, index) => [...(index === 0 ? shift : ["", ""]), ...item]);
}

/** Its headline is the amount of the one line in her bank statement. */
export function transferReceipt(
  t: TFunction,
  transfer: PaidTransfer & { createdAt: Date },
  entries: Entry[],
  { person, challenged }: Circumstances,
): Content {
  const net = formatMoney(netOf([transfer]));
  const withheld = withheldKinds(t, [transfer]).map(([kind, cents]) => [
    t("earnings.column.withheld"),
    "",
    kind,
    formatMoney(-cents),
  ]);
  return {
    title: t("earnings.paper.receipt"),
    subtitle: `${t("earnings.column.transfer")} ${transfer.id}`,
    headline: [t("earnings.paper.paidByPix", { date: day(transfer.paidOn) }), net],
    warning: challenged ? t("earnings.paper.challenged") : undefined,
    sections: [
      partiesSection(t, transfer, person, [transfer]),
      { facts: [[t("earnings.column.reference"), transfer.reference ?? "—"]] },
      {
        heading: t("earnings.paper.covers"),
        table: {
          columns: [
            { heading: t("earnings.record.title"), share: 0.18 },
            { heading: t("earnings.column.site"), share: 0.33 },
            { heading: t("earnings.paper.item"), share: 0.31 },
            { heading: t("earnings.paper.amount"), share: 0.18, right: true },
          ],
          rows: [
            ...entries.flatMap((entry) => itemRows(t, entry, transfer.id, transfer.createdAt)),
            ...(withheld.length > 0
              ? [[t("earnings.column.gross"), "", "", formatMoney(transfer.grossCents)], ...withheld]
              : []),
          ],
          total: [t("earnings.column.net"), "", "", net],
        },
      },
    ],
  };
}
