import { and, eq, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { users } from "@/drizzle/accounts";
import { bankFileLines, bankFiles, type BankFileRow } from "@/drizzle/bank-files";
import { transferAttempts, transferLines, transfers, type AttemptRow, type TransferRow } from "@/drizzle/transfers";
import { amongGivenIds, idsOf, inGivenOrder } from "@/server/db/by-ids";
import { statement, type Given } from "@/server/db/statement";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { checkAccount, readCodes } from "@/server/services/bank-files/dialects";
import type { Context } from "@/server/services/context";
import { cutPage, keyset } from "@/server/services/paging";
import { found } from "@/server/services/refused";
import type * as contracts from "@/shared/contracts/bank-files";
import type { Page, PageQuery } from "@/shared/contracts/fields";
import type { Written } from "@/shared/contracts/route";
import { bankTimeZone } from "@/shared/rules/bank-account";
import { siteDate } from "@/shared/rules/schedule";

export type FileDetail = Written<typeof contracts.readBankFile, "output">;
type FileSummary = Omit<FileDetail, "lines" | "downloadable" | "withheld">;
export type SummedFile = BankFileRow & FileSummary;

export interface FiledPayment {
  fileId: string;
  attempt: AttemptRow;
  transfer: TransferRow;
  payoutId: string;
  payoutCount: number;
  /** Null for a deleted account, unless this payment to it is still under way. */
  shownName: string | null;
}

const filedRows = statement((db, given: Given<{ orgId: string; keys: string[] }>, by: "fileId" | "attemptId") => {
  const held = db
    .select({
      payoutId: sql<string>`min(${transferLines.payoutId}::text)`.as("first_payout_id"),
      payoutCount: sql<number>`count(*)::int`.as("payout_count"),
    })
    .from(transferLines)
    .where(eq(transferLines.transferId, transfers.id))
    .as("held");
  return db
    .select({
      ...{ fileId: bankFileLines.fileId, attempt: transferAttempts, transfer: transfers, deletedAt: users.deletedAt },
      ...{ payoutId: held.payoutId, payoutCount: held.payoutCount },
    })
    .from(bankFileLines)
    .innerJoin(transferAttempts, eq(transferAttempts.id, bankFileLines.attemptId))
    .innerJoin(transfers, eq(transfers.id, transferAttempts.transferId))
    .innerJoin(users, eq(users.id, transfers.professionalId))
    .crossJoinLateral(held)
    .where(and(eq(transfers.orgId, given("orgId")), sql`${bankFileLines[by]} = any(${given("keys")})`))
    .orderBy(bankFileLines.position);
});

/** The organisation's payments in these files, or with these attempts, in their files' order. */
export async function selectFiled(
  ctx: Context,
  orgId: string,
  by: "fileId" | "attemptId",
  keys: string[],
): Promise<FiledPayment[]> {
  const rows = await filedRows(ctx.db, { orgId, keys }, by);
  return rows.map(({ deletedAt, ...row }) => ({
    ...row,
    shownName: deletedAt && row.attempt.status !== "live" ? null : row.transfer.payeeName,
  }));
}

const filesByIds = statement((db, given: Given<{ orgId: string; ids: string[] }>) => {
  const counted = (status: string): SQL<number> =>
    sql`(count(*) filter (where ${transferAttempts.status} = ${status}))::int`;
  const totals = db
    .select({
      count: sql<number>`count(*)::int`.as("line_count"),
      totalCents: sql<number>`sum(${transfers.netCents})::float8`.as("total_cents"),
      paidCount: counted("paid").as("paid_count"),
      waitingCount: counted("live").as("waiting_count"),
    })
    .from(bankFileLines)
    .innerJoin(transferAttempts, eq(transferAttempts.id, bankFileLines.attemptId))
    .innerJoin(transfers, eq(transfers.id, transferAttempts.transferId))
    .where(eq(bankFileLines.fileId, bankFiles.id))
    .as("totals");
  const { count, totalCents, paidCount, waitingCount } = totals;
  const downloader = alias(users, "downloader");
  return db
    .select({
      ...{ file: bankFiles, createdByName: users.name, downloadedByName: downloader.name },
      ...{ count, totalCents, paidCount, waitingCount },
    })
    .from(bankFiles)
    .innerJoin(users, eq(users.id, bankFiles.createdBy))
    .leftJoin(downloader, eq(downloader.id, bankFiles.downloadedBy))
    .crossJoinLateral(totals)
    .where(and(eq(bankFiles.orgId, given("orgId")), amongGivenIds(bankFiles.id, given)))
    .orderBy(inGivenOrder(bankFiles.id, given));
});

export async function selectFiles(ctx: Context, orgId: string, ids: string[]): Promise<SummedFile[]> {
  const rows = await filesByIds(ctx.db, { orgId, ids });
  return rows.map(({ file, createdByName, downloadedByName, ...sums }) => {
    const unvoided = sums.waitingCount > 0 ? "waiting" : "closed";
    const names = { createdByName: createdByName || null, downloadedByName: downloadedByName || null };
    return { ...file, ...sums, ...names, status: file.voidedAt ? "voided" : unvoided };
  });
}

export async function listBankFiles(ctx: Context, actor: Actor, query: PageQuery): Promise<Page<FileSummary>> {
  const orgId = orgIdOf(actor);
  const page = keyset(query, "desc", bankFiles.createdAt, bankFiles.id);
  const picked = await ctx.db
    .select({ id: bankFiles.id })
    .from(bankFiles)
    .where(and(eq(bankFiles.orgId, orgId), page.after))
    .orderBy(...page.order)
    .limit(page.limit);
  return cutPage(await selectFiles(ctx, orgId, idsOf(picked)), query.limit, (file) => file.createdAt);
}

export interface WholeFile {
  file: SummedFile;
  payments: FiledPayment[];
}

export async function fileWithPayments(ctx: Context, actor: Actor, fileId: string): Promise<WholeFile> {
  const file = found((await selectFiles(ctx, orgIdOf(actor), [fileId]))[0]);
  return { file, payments: await selectFiled(ctx, file.orgId, "fileId", [fileId]) };
}

/** A file is withheld once sending it could pay twice or pay an old key, or once it would show a deleted person. */
export function withholdReason({ file, payments }: WholeFile, now: Date): contracts.WithholdReason | null {
  if (file.voidedAt) return "voided";
  if (payments.some(({ shownName }) => shownName === null)) return "names_deleted";
  if (file.answeredAt) return "answered";
  if (file.waitingCount < file.count) return "outdated";
  if (!file.downloadedAt) return payments.some(({ transfer }) => transfer.keyReplacedAt) ? "key_replaced" : null;
  const dateHasPassed = siteDate(file.downloadedAt, bankTimeZone) < siteDate(now, bankTimeZone);
  // An earlier version made files from accounts that no bank's layout takes.
  return dateHasPassed || checkAccount(file.payer).refusals ? "stale" : null;
}

export async function readBankFile(ctx: Context, actor: Actor, fileId: string): Promise<FileDetail> {
  const whole = await fileWithPayments(ctx, actor, fileId);
  const withheld = withholdReason(whole, ctx.clock.now());
  return {
    ...whole.file,
    withheld,
    downloadable: !withheld,
    lines: whole.payments.map(({ attempt, transfer, shownName, ...payouts }) => ({
      ...attempt,
      ...payouts,
      reference: attempt.id,
      payeeName: shownName || null,
      amountCents: transfer.netCents,
      meanings: readCodes(whole.file.payer.bankCode, attempt.bankCode?.match(/\S+/g) ?? []),
    })),
  };
}
