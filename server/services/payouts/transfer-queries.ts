import { and, eq, gte, inArray, sql, type SQL } from "drizzle-orm";
import type { z } from "zod";
import { professionals, users } from "@/drizzle/accounts";
import { bankFileLines } from "@/drizzle/bank-files";
import { cases } from "@/drizzle/cases";
import { history } from "@/drizzle/history";
import { organisations } from "@/drizzle/organisations";
import { payouts } from "@/drizzle/payouts";
import { transferLines, transfers } from "@/drizzle/transfers";
import { amongGivenIds, idsOf, inGivenOrder } from "@/server/db/by-ids";
import { onlyRow } from "@/server/db/database";
import { statement, type Given } from "@/server/db/statement";
import { givenViewer, type Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { cutPage, keyset } from "@/server/services/paging";
import { codeShownTo } from "@/server/services/payouts/br-code";
import { transfersVisibleTo } from "@/server/services/payouts/lock";
import { attemptsOf, readPayouts, toAttemptView } from "@/server/services/payouts/queries";
import { paidLatelyFrom, workedIn } from "@/server/services/payouts/totals";
import { found } from "@/server/services/refused";
import type { Page } from "@/shared/contracts/fields";
import type { Read } from "@/shared/contracts/route";
import type * as contracts from "@/shared/contracts/transfers";
import { isCnpj, maskPixKey } from "@/shared/rules/pix-key";
import { actionsOn, transferStates, transferStatuses } from "@/shared/rules/transfers";
import type { CaseKind, Role } from "@/shared/rules/vocabulary";

type Summary = z.input<typeof contracts.transferSummary>;
type Detail = z.input<typeof contracts.transfer>;

const kindsOfCases = (which: SQL): SQL<CaseKind[]> =>
  sql`array(select cases.kind from cases where cases.transfer_id = transfers.id and ${which})`;

const caseKinds = {
  openCases: kindsOfCases(sql`cases.closed_at is null`),
  decidedCases: kindsOfCases(sql`cases.closed_by is not null`),
};

const readCaseKinds = statement((db, given: Given<{ id: string }>) =>
  db
    .select(caseKinds)
    .from(transfers)
    .where(eq(transfers.id, given("id"))),
);

export async function caseKindsOf(ctx: Context, id: string): Promise<Record<keyof typeof caseKinds, CaseKind[]>> {
  return onlyRow(await readCaseKinds(ctx.db, { id }));
}

const transfersByIds = statement((db, given: Given<Actor & { ids: string[] }>, role: Role) =>
  db
    .select({
      record: transfers,
      ...caseKinds,
      // A deleted account keeps a payee's name for as long as anything can be owed to it.
      name: sql<
        string | null
      >`case when ${users.deletedAt} is null then ${users.name} else ${professionals.payeeName} end`,
      deletedAt: users.deletedAt,
      legalName: organisations.legalName,
      shiftCount: sql<number>`(select count(distinct payouts.allocation_id)::int from transfer_lines
        join payouts on payouts.id = transfer_lines.payout_id where transfer_lines.transfer_id = transfers.id)`,
    })
    .from(transfers)
    .innerJoin(users, eq(users.id, transfers.professionalId))
    .innerJoin(professionals, eq(professionals.userId, transfers.professionalId))
    .innerJoin(organisations, eq(organisations.id, transfers.orgId))
    .where(and(transfersVisibleTo(givenViewer(role, given)), amongGivenIds(transfers.id, given)))
    .orderBy(inGivenOrder(transfers.id, given)),
);

async function readSummaries(ctx: Context, actor: Actor, ids: string[]): Promise<Summary[]> {
  return (await transfersByIds(ctx.db, { ...actor, ids }, actor.role)).map(({ record, deletedAt, ...row }) => {
    const { state, payeeName, payeeDocument, pixKeyType, pixKey } = record;
    const hidden = deletedAt !== null && actor.role !== "reviewer" && (state === "paid" || row.name === null);
    const shownKey = actor.role === "professional" ? pixKey : maskPixKey(pixKeyType, pixKey);
    return {
      ...record,
      status: transferStatuses[state],
      payee: { id: record.professionalId, name: hidden ? null : (row.name ?? payeeName), deleted: deletedAt !== null },
      company: isCnpj(payeeDocument) && !hidden ? { legalName: payeeName, cnpj: payeeDocument } : null,
      organisation: { id: record.orgId, legalName: row.legalName },
      pixKey: hidden ? null : shownKey,
      keyReplaced: record.keyReplacedAt !== null,
      shiftCount: row.shiftCount,
      openCases: row.openCases,
      actions: actionsOn({ ...record, ...row }, actor.role, ctx.clock.now()),
    };
  });
}

export async function listTransfers(
  ctx: Context,
  actor: Actor,
  query: Read<typeof contracts.listTransfers, "query">,
): Promise<Page<Summary>> {
  const { status, month, lately } = query;
  const page = keyset(query, "desc", transfers.createdAt, transfers.id);
  const states = transferStates.filter((state) => transferStatuses[state] === status);
  const filters = [
    status && inArray(transfers.state, states),
    // Written out, as the partial indexes need them.
    status === "processing" && sql`${transfers.state} not in ('paid', 'not_paid')`,
    lately && and(sql`${transfers.state} = 'paid'`, gte(transfers.paidOn, paidLatelyFrom(ctx))),
    month &&
      sql`exists (select from ${transferLines} join ${payouts} on ${payouts.id} = ${transferLines.payoutId}
        where ${transferLines.transferId} = ${transfers.id} and ${workedIn(month)})`,
  ].map((filter) => filter || undefined);
  const picked = await ctx.db
    .select({ id: transfers.id })
    .from(transfers)
    .where(and(transfersVisibleTo(actor), page.after, ...filters))
    .orderBy(...page.order)
    .limit(page.limit);
  return cutPage(await readSummaries(ctx, actor, idsOf(picked)), query.limit, (view) => view.createdAt);
}

const linesOf = statement((db, given: Given<{ id: string }>) =>
  db
    .select({ id: transferLines.payoutId, amountCents: transferLines.amountCents })
    .from(transferLines)
    .innerJoin(payouts, eq(payouts.id, transferLines.payoutId))
    .where(eq(transferLines.transferId, given("id")))
    .orderBy(payouts.siteDate, payouts.id),
);

const casesOf = statement((db, given: Given<{ id: string }>) =>
  db
    .select()
    .from(cases)
    .where(eq(cases.transferId, given("id")))
    .orderBy(cases.openedAt, cases.id),
);

/** The replies are lines on the timelines of the allocations that the cases are filed under. */
function repliesTo(ctx: Context, transferId: string, allocationIds: string[]): Promise<Detail["replies"]> {
  const answers = and(
    eq(history.action, "payout_challenge_answered"),
    sql`${history.facts}->>'transferId' = ${transferId}`,
  );
  return ctx.db
    .select({ id: history.id, at: history.at, text: history.note })
    .from(history)
    .where(and(inArray(history.recordId, allocationIds), answers))
    .orderBy(history.at, history.id);
}

async function fileOf(ctx: Context, attemptId: string): Promise<string | null> {
  const [line] = await ctx.db.select().from(bankFileLines).where(eq(bankFileLines.attemptId, attemptId));
  return line?.fileId ?? null;
}

export async function readTransfer(ctx: Context, actor: Actor, id: string): Promise<Detail> {
  const summary = found((await readSummaries(ctx, actor, [id]))[0]);
  const lines = await linesOf(ctx.db, { id });
  const views = await readPayouts(ctx, actor, idsOf(lines));
  const attempts = await attemptsOf(ctx.db, { id }, "transfer");
  const { transfer, attempt } = found(attempts.at(-1));
  const matters = await casesOf(ctx.db, { id });
  const filedUnder = matters.map(({ allocationId }) => allocationId);
  return {
    ...summary,
    payoutIds: idsOf(lines),
    payouts: views.map((view, index) => ({ ...view, ...lines[index] })),
    attempts: attempts.map((row) => toAttemptView(row, summary.pixKey !== null)),
    pixCode: await codeShownTo(ctx, actor, transfer, attempt.id),
    bankFileId: transfer.rail === "bank_file" && actor.role === "org_manager" ? await fileOf(ctx, attempt.id) : null,
    cases: matters,
    replies: matters.length > 0 ? await repliesTo(ctx, summary.id, filedUnder) : [],
  };
}
