import { and, eq, inArray } from "drizzle-orm";
import { professionals, users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { organisations } from "@/drizzle/organisations";
import { payouts } from "@/drizzle/payouts";
import { transferLines, transfers } from "@/drizzle/transfers";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { readAllocation, workedBetween } from "@/server/services/allocations/queries";
import type { Context } from "@/server/services/context";
import { logExport } from "@/server/services/earnings/closing";
import { readEntries, selectEntries } from "@/server/services/earnings/entries";
import * as papers from "@/server/services/earnings/papers";
import { paidBetween, selectPaidTransfers, type PaidTransfer } from "@/server/services/earnings/payments";
import { writePdf, type Content } from "@/server/services/earnings/pdf";
import { allocationReceipt, transferReceipt } from "@/server/services/earnings/receipts";
import * as sheets from "@/server/services/earnings/spreadsheets";
import { companyLine, documentTexts } from "@/server/services/earnings/wording";
import { isChallenged } from "@/server/services/payouts/challenges";
import { transfersVisibleTo } from "@/server/services/payouts/lock";
import { conflict, found } from "@/server/services/refused";
import { textsIn } from "@/server/translator";
import type * as contracts from "@/shared/contracts/earnings";
import type { Read } from "@/shared/contracts/route";
import type { Language } from "@/shared/locales/translator";
import { bankTimeZone } from "@/shared/rules/bank-account";
import { formatCpf, maskCpf } from "@/shared/rules/cpf";
import { monthRange, yearRange } from "@/shared/rules/months";
import { siteDate } from "@/shared/rules/schedule";

/** Who asks for a document, and in which language. */
interface Request {
  ctx: Context;
  actor: Actor;
  language: Language;
}

interface File {
  content: AsyncIterable<Buffer | string>;
  contentType: string;
  fileName: string;
}

const wordingIn = (language: Language): papers.Wording => ({ t: documentTexts(language), language });

function csvFile(name: string, content: File["content"]): File {
  return { content, contentType: "text/csv; charset=utf-8", fileName: `plantonista-${name}.csv` };
}

function pdfFile({ ctx, language }: Request, name: string, content: Content): File {
  const t = textsIn(language);
  const issuedAt = ctx.clock.now();
  const footer = t("earnings.paper.footer", { issuedOn: siteDate(issuedAt, bankTimeZone) });
  return {
    content: writePdf({ ...content, brand: t("common.appName"), language, footer, issuedAt }),
    contentType: "application/pdf",
    fileName: `plantonista-${name}.pdf`,
  };
}

/** The whole CPF for its owner, a masked one for others, and nothing at all of a deleted account. */
async function personLine({ ctx, actor, language }: Request, userId: string): Promise<string> {
  const { name, cpf } = onlyRow(
    await ctx.db
      .select({ name: users.name, cpf: professionals.cpf })
      .from(users)
      .leftJoin(professionals, eq(professionals.userId, users.id))
      .where(eq(users.id, userId)),
  );
  if (!name) return textsIn(language)("common.deletedPerson");
  return cpf ? `${name} · CPF\u00a0${userId === actor.userId ? formatCpf(cpf) : maskCpf(cpf)}` : name;
}

function receivedBy(ctx: Context, { userId }: Actor, year?: number): Promise<PaidTransfer[]> {
  return selectPaidTransfers(
    ctx,
    and(eq(transfers.professionalId, userId), year ? paidBetween(yearRange(year)) : undefined),
  );
}

export async function exportEarnings(
  { ctx, actor, language }: Request,
  { year, by }: Read<typeof contracts.exportEarnings, "query">,
): Promise<File> {
  const t = documentTexts(language);
  const content =
    by === "work"
      ? sheets.workCsv(t, await selectEntries(ctx, actor, workedBetween(year ? yearRange(year) : {})))
      : sheets.paymentsCsv(t, await receivedBy(ctx, actor, year));
  return csvFile([t(`earnings.file.${by}`), year].filter(Boolean).join("-"), content);
}

export async function exportMonthStatement(request: Request, month: string): Promise<File> {
  const { ctx, actor } = request;
  const wording = wordingIn(request.language);
  const entries = await selectEntries(ctx, actor, workedBetween(monthRange(month)));
  const content = papers.professionalStatement(wording, month, await personLine(request, actor.userId), entries);
  return pdfFile(request, `${wording.t("earnings.file.statement")}-${month}`, content);
}

export async function exportYearSummary(request: Request, year: number): Promise<File> {
  const { ctx, actor } = request;
  const wording = wordingIn(request.language);
  const payments = await receivedBy(ctx, actor, year);
  const content = papers.yearSummary(wording, year, await personLine(request, actor.userId), payments);
  return pdfFile(request, `${wording.t("earnings.file.summary")}-${year}`, content);
}

export async function exportReceipt(request: Request, allocationId: string): Promise<File> {
  const { ctx, actor } = request;
  const wording = wordingIn(request.language);
  const { id } = await readAllocation(ctx, actor, allocationId);
  const [entry] = await selectEntries(ctx, actor, eq(allocations.id, id));
  if (!entry?.paidCents) throw conflict("nothing_paid_yet");
  const itsTransfers = inArray(
    transfers.id,
    entry.payments.map(({ transferId }) => transferId),
  );
  const content = allocationReceipt(wording.t, entry, {
    person: await personLine(request, entry.professional.id),
    challenged: (await ctx.db.$count(transfers, and(itsTransfers, isChallenged))) > 0,
  });
  return pdfFile(request, `${wording.t("earnings.file.receipt")}-${entry.siteDate}-${id.slice(-6)}`, content);
}

export async function exportTransferReceipt(request: Request, transferId: string): Promise<File> {
  const { ctx, actor } = request;
  const wording = wordingIn(request.language);
  const covered = await ctx.db
    .select({ id: allocations.id, createdAt: transfers.createdAt, challenged: isChallenged })
    .from(transfers)
    .innerJoin(transferLines, eq(transferLines.transferId, transfers.id))
    .innerJoin(payouts, eq(payouts.id, transferLines.payoutId))
    .innerJoin(allocations, eq(allocations.id, payouts.allocationId))
    .where(and(eq(transfers.id, transferId), transfersVisibleTo(actor)))
    .orderBy(allocations.startsAt);
  const { createdAt, challenged } = found(covered[0]);
  const [paid] = await selectPaidTransfers(ctx, eq(transfers.id, transferId));
  if (!paid) throw conflict("transfer_has_no_receipt");

  const entries = await readEntries(ctx, actor, [...new Set(covered.map(({ id }) => id))]);
  const person = await personLine(request, paid.professional.id);
  const content = transferReceipt(wording.t, { ...paid, createdAt }, entries, { person, challenged });
  return pdfFile(request, `${wording.t("earnings.file.receipt")}-${paid.paidOn}-${paid.id.slice(-6)}`, content);
}

export async function exportStatement(
  request: Request,
  query: Read<typeof contracts.exportStatement, "query">,
): Promise<File> {
  const { ctx, actor } = request;
  const { month, format, by } = query;
  const wording = wordingIn(request.language);
  const { t } = wording;
  const orgId = orgIdOf(actor);
  const holder = companyLine(onlyRow(await ctx.db.select().from(organisations).where(eq(organisations.id, orgId))));
  await logExport(ctx, actor, query);

  if (by === "work") {
    const name = `${t("earnings.file.statement")}-${month}`;
    const entries = await selectEntries(ctx, actor, workedBetween(monthRange(month)));
    return format === "csv"
      ? csvFile(name, sheets.accountantWorkCsv(t, entries))
      : pdfFile(request, name, papers.workStatement(wording, month, holder, entries));
  }
  const name = `${t("earnings.file.payment")}-${month}`;
  const paid = await selectPaidTransfers(ctx, and(eq(transfers.orgId, orgId), paidBetween(monthRange(month))));
  return format === "csv"
    ? csvFile(name, sheets.accountantPaymentsCsv(t, paid))
    : pdfFile(request, name, papers.paymentStatement(wording, month, holder, paid));
}
