import { eq } from "drizzle-orm";
import { professionals, users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { organisations } from "@/drizzle/organisations";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { readAllocation, workedBetween } from "@/server/services/allocations/queries";
import type { Context } from "@/server/services/context";
import { selectEntries, selectReceived } from "@/server/services/earnings/entries";
import * as papers from "@/server/services/earnings/papers";
import { writePdf } from "@/server/services/earnings/pdf";
import { organisationCsv, paymentsCsv, workCsv } from "@/server/services/earnings/spreadsheets";
import { conflict } from "@/server/services/refused";
import { textsIn } from "@/server/translator";
import type * as contracts from "@/shared/contracts/earnings";
import type { Read } from "@/shared/contracts/route";
import type { Language } from "@/shared/locales/translator";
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
  content: Buffer | string;
  contentType: string;
  fileName: string;
}

const wordingIn = (language: Language): papers.Wording => ({ t: textsIn(language), language });

function csvFile(name: string, content: string): File {
  return { content, contentType: "text/csv; charset=utf-8", fileName: `plantonista-${name}.csv` };
}

async function pdfFile({ ctx, language }: Request, name: string, content: papers.Content): Promise<File> {
  const t = textsIn(language);
  const issuedAt = ctx.clock.now();
  const footer = t("earnings.paper.footer", { issuedOn: siteDate(issuedAt, "America/Sao_Paulo") });
  return {
    content: await writePdf({ ...content, brand: t("common.appName"), language, footer, issuedAt }),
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

export async function exportEarnings(
  { ctx, actor, language }: Request,
  { year, by }: Read<typeof contracts.exportEarnings, "query">,
): Promise<File> {
  const t = textsIn(language);
  const content =
    by === "work"
      ? await workCsv(t, await selectEntries(ctx, actor, workedBetween(year ? yearRange(year) : {})))
      : await paymentsCsv(t, await selectReceived(ctx, actor, year));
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
  const payments = await selectReceived(ctx, actor, year);
  const content = papers.yearSummary(wording, year, await personLine(request, actor.userId), payments);
  return pdfFile(request, `${wording.t("earnings.file.summary")}-${year}`, content);
}

export async function exportReceipt(request: Request, allocationId: string): Promise<File> {
  const { ctx, actor } = request;
  const wording = wordingIn(request.language);
  const { id } = await readAllocation(ctx, actor, allocationId);
  const [entry] = await selectEntries(ctx, actor, eq(allocations.id, id));
  if (!entry?.paidCents) throw conflict("nothing_paid_yet");
  const content = papers.receipt(wording, await personLine(request, entry.professional.id), entry);
  return pdfFile(request, `${wording.t("earnings.file.receipt")}-${entry.siteDate}-${id.slice(-6)}`, content);
}

export async function exportStatement(
  request: Request,
  { month, format }: Read<typeof contracts.exportStatement, "query">,
): Promise<File> {
  const { ctx, actor, language } = request;
  const wording = wordingIn(language);
  const name = `${wording.t("earnings.file.statement")}-${month}`;
  const organisation = onlyRow(
    await ctx.db
      .select()
      .from(organisations)
      .where(eq(organisations.id, orgIdOf(actor))),
  );
  const entries = await selectEntries(ctx, actor, workedBetween(monthRange(month)));
  const alphabet = new Intl.Collator(language);
  entries.sort((a, b) => alphabet.compare(a.site.name, b.site.name));
  if (format === "csv") return csvFile(name, await organisationCsv(wording.t, entries));
  const holder = papers.organisationLine(organisation);
  return pdfFile(request, name, papers.organisationStatement(wording, month, holder, entries));
}
