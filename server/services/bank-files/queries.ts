import { and, eq, sql } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { bankFileLines, bankFiles, type BankFileRow } from "@/drizzle/bank-files";
import { payoutAttempts, payouts, type AttemptRow, type PayoutRow } from "@/drizzle/payouts";
import { amongGivenIds, idsOf, inGivenOrder } from "@/server/db/by-ids";
import { given, prepared } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { writeRemittance } from "@/server/services/bank-files/write-remittance";
import type { Context } from "@/server/services/context";
import { cutPage, keyset } from "@/server/services/paging";
import { conflict, found } from "@/server/services/refused";
import type * as contracts from "@/shared/contracts/bank-files";
import type { Page, PageQuery } from "@/shared/contracts/fields";
import type { Written } from "@/shared/contracts/route";
import type { RefusalCode } from "@/shared/rules/refusal";

export type FileDetail = Written<typeof contracts.readBankFile, "output">;
type FileSummary = Omit<FileDetail, "lines" | "downloadable">;

export interface CnabFile {
  content: string;
  contentType: string;
  fileName: string;
}

export interface FiledPayment {
  fileId: string;
  attempt: AttemptRow;
  payout: PayoutRow;
  /** Null once a deleted account has been paid. */
  shownName: string | null;
}

const filedRows = prepared((db, by: "fileId" | "attemptId") =>
  db
    .select({ fileId: bankFileLines.fileId, attempt: payoutAttempts, payout: payouts, deletedAt: users.deletedAt })
    .from(bankFileLines)
    .innerJoin(payoutAttempts, eq(payoutAttempts.id, bankFileLines.attemptId))
    .innerJoin(payouts, eq(payouts.id, payoutAttempts.payoutId))
    .innerJoin(users, eq(users.id, payouts.professionalId))
    .where(and(eq(payouts.orgId, given("orgId")), sql`${bankFileLines[by]} = any(${given("keys")})`))
    .orderBy(bankFileLines.position),
);

/** The organisation's payments in these files, or with these attempts, in their files' order. */
export async function selectFiled(
  ctx: Context,
  orgId: string,
  by: "fileId" | "attemptId",
  keys: string[],
): Promise<FiledPayment[]> {
  const rows = await filedRows(ctx.db, by).execute({ orgId, keys });
  return rows.map(({ deletedAt, ...row }) => ({
    ...row,
    shownName: deletedAt && row.payout.status === "paid" ? null : row.payout.payeeName,
  }));
}

const filesByIds = prepared((db) => {
  const totals = db
    .select({
      count: sql<number>`count(*)::int`.as("line_count"),
      totalCents: sql<number>`sum(${payouts.amountCents})::float8`.as("total_cents"),
      paidCount: sql<number>`(count(*) filter (where ${payoutAttempts.status} = 'paid'))::int`.as("paid_count"),
      waitingCount: sql<number>`(count(*) filter (where ${payoutAttempts.status} = 'live'))::int`.as("waiting_count"),
    })
    .from(bankFileLines)
    .innerJoin(payoutAttempts, eq(payoutAttempts.id, bankFileLines.attemptId))
    .innerJoin(payouts, eq(payouts.id, payoutAttempts.payoutId))
    .where(eq(bankFileLines.fileId, bankFiles.id))
    .as("totals");
  const { count, totalCents, paidCount, waitingCount } = totals;
  return db
    .select({ file: bankFiles, creator: users.name, count, totalCents, paidCount, waitingCount })
    .from(bankFiles)
    .innerJoin(users, eq(users.id, bankFiles.createdBy))
    .crossJoinLateral(totals)
    .where(and(eq(bankFiles.orgId, given("orgId")), amongGivenIds(bankFiles.id)))
    .orderBy(inGivenOrder(bankFiles.id));
});

async function selectFiles(ctx: Context, actor: Actor, ids: string[]): Promise<(BankFileRow & FileSummary)[]> {
  const rows = await filesByIds(ctx.db).execute({ orgId: orgIdOf(actor), ids });
  return rows.map(({ file, creator, ...sums }) => {
    const unvoided = sums.waitingCount > 0 ? "waiting" : "closed";
    return { ...file, ...sums, createdByName: creator || null, status: file.voidedAt ? "voided" : unvoided };
  });
}

export async function listBankFiles(ctx: Context, actor: Actor, query: PageQuery): Promise<Page<FileSummary>> {
  const page = keyset(query, "desc", bankFiles.createdAt, bankFiles.id);
  const picked = await ctx.db
    .select({ id: bankFiles.id })
    .from(bankFiles)
    .where(and(eq(bankFiles.orgId, orgIdOf(actor)), page.after))
    .orderBy(...page.order)
    .limit(page.limit);
  return cutPage(await selectFiles(ctx, actor, idsOf(picked)), query.limit, (file) => file.createdAt);
}

export async function fileWithPayments(
  ctx: Context,
  actor: Actor,
  fileId: string,
): Promise<{ file: BankFileRow & FileSummary; payments: FiledPayment[] }> {
  const file = found((await selectFiles(ctx, actor, [fileId]))[0]);
  return { file, payments: await selectFiled(ctx, file.orgId, "fileId", [fileId]) };
}

/** A file is withheld once sending it could pay a debt twice, or once it would show a deleted person. */
function downloadRefusal(file: BankFileRow, payments: FiledPayment[]): RefusalCode | undefined {
  if (file.voidedAt) return "bank_file_voided";
  if (payments.some(({ attempt }) => attempt.status === "voided")) return "bank_file_outdated";
  if (payments.some(({ shownName }) => shownName === null)) return "bank_file_names_deleted";
  return undefined;
}

export async function readBankFile(ctx: Context, actor: Actor, fileId: string): Promise<FileDetail> {
  const { file, payments } = await fileWithPayments(ctx, actor, fileId);
  return {
    ...file,
    downloadable: !downloadRefusal(file, payments),
    lines: payments.map(({ attempt, payout, shownName }) => ({
      ...attempt,
      reference: attempt.id,
      payeeName: shownName || null,
      amountCents: payout.amountCents,
    })),
  };
}

/** Everything that it is written from is fixed when the file is made, so its bytes never change. */
export function remittanceOf(file: BankFileRow, payments: FiledPayment[]): CnabFile {
  const lines = payments.map(({ attempt, payout, shownName }) => ({
    reference: attempt.id,
    amountCents: payout.amountCents,
    payeeName: shownName ?? "",
    payeeCpf: attempt.payeeCpf,
    pixKeyType: attempt.pixKeyType,
    pixKey: attempt.pixKey,
  }));
  return {
    content: writeRemittance(file, lines),
    // As text, browsers and share sheets would add `.txt` to its name.
    contentType: "application/octet-stream",
    fileName: `PX${String(file.number).padStart(6, "0")}.REM`,
  };
}

export async function downloadRemittance(ctx: Context, actor: Actor, fileId: string): Promise<CnabFile> {
  const { file, payments } = await fileWithPayments(ctx, actor, fileId);
  const refusal = downloadRefusal(file, payments);
  if (refusal) throw conflict(refusal);
  return remittanceOf(file, payments);
}
