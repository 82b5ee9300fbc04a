// Words and names that several documents share.
import type { TFunction } from "i18next";
import type { Entry, Line } from "@/server/services/earnings/entries";
import type { Parties, Payment } from "@/server/services/earnings/payments";
import { textsIn } from "@/server/translator";
import { formatDuration } from "@/shared/locales/format";
import type { Language } from "@/shared/locales/translator";
import { formatCnpj } from "@/shared/rules/cnpj";
import { formatCpf } from "@/shared/rules/cpf";
import { payStandingOf } from "@/shared/rules/earnings";
import { groupedBy } from "@/shared/rules/grouped";

/** Remembers the texts that take no values: a document repeats a few of them on thousands of rows. */
export function documentTexts(language: Language): TFunction {
  const translate = textsIn(language) as (key: string, values?: object) => string;
  const known: Record<string, string> = {};
  return ((key: string, values?: object) =>
    values ? translate(key, values) : (known[key] ??= translate(key))) as TFunction;
}

/** `2027-02-10` as `10/02/2027`, in either language. */
export const day = (date: string): string => `${date.slice(8)}/${date.slice(5, 7)}/${date.slice(0, 4)}`;

export const isCompany = ({ payeeDocument }: Payment): boolean => payeeDocument.length === 14;

export function companyLine({ legalName, cnpj }: Parties["organisation"]): string {
  return `${legalName} · CNPJ\u00a0${formatCnpj(cnpj)}`;
}

export const personName = (t: TFunction, { professional }: Parties): string =>
  professional.name || t("common.deletedPerson");

/** Whom a payment went to, with the whole CPF or CNPJ. Nothing for a deleted account. */
export function payeeOf(
  { professional }: Parties,
  payment: Payment,
): { name: string; document: string; line: string } | undefined {
  if (!professional.name) return undefined;
  const { payeeName: name, payeeDocument } = payment;
  const [kind, document] = isCompany(payment) ? ["CNPJ", formatCnpj(payeeDocument)] : ["CPF", formatCpf(payeeDocument)];
  return { name, document, line: `${name} · ${kind}\u00a0${document}` };
}

/** Where an approved allocation's money stands, or else its status. */
export function standingWord(t: TFunction, entry: Entry): string {
  const { status, owedCents, failedCents, onTheWayCents, overdueCents } = entry;
  const standing = payStandingOf({
    unpaidCents: owedCents + failedCents + onTheWayCents,
    onTheWayCents,
    overdue: overdueCents > 0,
  });
  const word = t(`common.status.${status}`);
  if (!standing) return word;
  return status === "approved"
    ? t(`earnings.standing.${standing}`)
    : `${word}, ${t(`earnings.standing.${standing}`).toLowerCase()}`;
}

/** `Hours, 12 h`, `Correction, -30 min` or `Bonus`. */
export function lineWords(t: TFunction, { kind, minutes }: Line): string {
  const name = t(`hours.awardKind.${kind}`);
  return minutes ? `${name}, ${minutes < 0 ? "-" : ""}${formatDuration(Math.abs(minutes))}` : name;
}

const alphabet = new Intl.Collator("pt-BR");

/** Each person's rows, by name. */
export function byPerson<Row extends Parties>(rows: Row[]): [Row, ...Row[]][] {
  return groupedBy(rows, ({ professional }) => professional.id).sort(([a], [b]) =>
    alphabet.compare(a.professional.name, b.professional.name),
  );
}
