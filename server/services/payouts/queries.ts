import { and, eq, gt, gte, inArray, lte, sql, type SQL } from "drizzle-orm";
import type { z } from "zod";
import { users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { organisations, sites } from "@/drizzle/organisations";
import { payeeCompanies, payouts, railChoices } from "@/drizzle/payouts";
import { shifts } from "@/drizzle/shifts";
import { transferAttempts, transferLines, transfers, type AttemptRow, type TransferRow } from "@/drizzle/transfers";
import { amongGivenIds, idsOf, inGivenOrder } from "@/server/db/by-ids";
import { statement, type Given } from "@/server/db/statement";
import { givenViewer, type Actor, type Viewer } from "@/server/services/actor";
import { allocationsVisibleTo } from "@/server/services/allocations/queries";
import type { Context } from "@/server/services/context";
import { cutPage, keyset } from "@/server/services/paging";
import { codeShownTo } from "@/server/services/payouts/br-code";
import { paysAutomatically } from "@/server/services/payouts/payee";
import { found } from "@/server/services/refused";
import { agreedShiftColumns, toShiftSummary } from "@/server/services/shifts/summary";
import type { Page } from "@/shared/contracts/fields";
import type * as contracts from "@/shared/contracts/payouts";
import type { Read, Written } from "@/shared/contracts/route";
import { payoutSteps } from "@/shared/rules/payouts";
import { maskPixKey } from "@/shared/rules/pix-key";
import type { CaseKind, Role } from "@/shared/rules/vocabulary";

export type PayoutView = z.input<typeof contracts.payout>;
export type PayoutDetail = Written<typeof contracts.readPayout, "output">;

const casesOfItsTransfers = sql`transfer_lines join cases on cases.transfer_id = transfer_lines.transfer_id
  and transfer_lines.payout_id = ${payouts.id}`;

function payoutsVisibleTo(viewer: Viewer): SQL {
  if (viewer.role === "professional") return eq(payouts.professionalId, viewer.userId);
  if (viewer.role === "org_manager") return eq(payouts.orgId, viewer.orgId ?? sql`null`);
  return sql`(${allocationsVisibleTo(viewer)} or exists (select from ${casesOfItsTransfers}))`;
}

const payoutsByIds = statement((db, given: Given<Actor & { ids: string[] }>, role: Role) =>
  db
    .select({
      ...agreedShiftColumns,
      record: payouts,
      currentName: users.name,
      deletedAt: users.deletedAt,
      cnpj: organisations.cnpj,
      chosen: railChoices.rail,
      companyCnpj: payeeCompanies.cnpj,
      transferCents: transfers.netCents,
      bankDueAt: transfers.dueAt,
      openCases: sql<CaseKind[]>`array(select distinct cases.kind from ${casesOfItsTransfers}
        where cases.closed_at is null)`,
      wasReported: sql<boolean>`exists (select from cases where cases.transfer_id = ${payouts.transferId}
        and cases.kind = 'payout_not_received' and (cases.closed_at is null or cases.closed_by is not null))`,
    })
    .from(payouts)
    .innerJoin(allocations, eq(allocations.id, payouts.allocationId))
    .innerJoin(shifts, eq(shifts.id, allocations.shiftId))
    .innerJoin(sites, eq(sites.id, allocations.siteId))
    .innerJoin(organisations, eq(organisations.id, payouts.orgId))
    .innerJoin(users, eq(users.id, payouts.professionalId))
    .leftJoin(railChoices, eq(railChoices.orgId, payouts.orgId))
    .leftJoin(payeeCompanies, eq(payeeCompanies.professionalId, payouts.professionalId))
    .leftJoin(transfers, eq(transfers.id, payouts.transferId))
    .where(and(payoutsVisibleTo(givenViewer(role, given)), amongGivenIds(payouts.id, given)))
    .orderBy(inGivenOrder(payouts.id, given)),
);

/** In the order given, without those that the actor may not see. */
export async function readPayouts(ctx: Context, actor: Actor, ids: string[]): Promise<PayoutView[]> {
  const now = ctx.clock.now();
  return (await payoutsByIds(ctx.db, { ...actor, ids }, actor.role)).map((row) => {
    const { record, deletedAt } = row;
    const { step, overdueAt } = record;
    const hidden = deletedAt !== null && record.status === "paid" && actor.role !== "reviewer";
    const shownKey = actor.role === "professional" ? record.pixKey : maskPixKey(record.pixKeyType, record.pixKey);
    return {
      ...record,
      pixKey: hidden ? null : shownKey,
      payee: {
        id: record.professionalId,
        name: (!hidden && (row.currentName || record.payeeName)) || null,
        cpf: actor.role === "reviewer" ? record.payeeCpf : undefined,
        deleted: deletedAt !== null,
      },
      transferCents: row.transferCents,
      withholdings: record.withholdings ?? [],
      automatic: paysAutomatically(ctx, row, row.companyCnpj !== null),
      next: step && { step, actor: payoutSteps[step].actor, at: overdueAt ?? record.dueAt ?? row.bankDueAt },
      due: step !== null && (record.payDayAt ?? now) <= now,
      overdue: overdueAt !== null && overdueAt < now,
      reportable: record.paidOn !== null && record.rail !== "automatic" && !row.wasReported,
      openCases: row.openCases,
      shift: toShiftSummary(row, actor),
    };
  });
}

export async function listPayouts(
  ctx: Context,
  actor: Actor,
  query: Read<typeof contracts.listPayouts, "query">,
): Promise<Page<PayoutView>> {
  const page = keyset(query, query.order, payouts.createdAt, payouts.id);
  const filters = [
    query.status && inArray(payouts.status, query.status),
    // Written out, as the index of unpaid ones needs it.
    query.status?.includes("paid") === false && sql`${payouts.status} <> 'paid'`,
    query.orgId && eq(payouts.orgId, query.orgId),
    query.allocationId && eq(payouts.allocationId, query.allocationId),
    query.from && gte(payouts.siteDate, query.from),
    query.to && lte(payouts.siteDate, query.to),
  ].map((filter) => filter || undefined);
  const picked = await ctx.db
    .select({ id: payouts.id })
    .from(payouts)
    // Only a reviewer's view reads it. For anyone else PostgreSQL drops the join.
    .leftJoin(allocations, eq(allocations.id, payouts.allocationId))
    .where(and(payoutsVisibleTo(actor), gt(payouts.amountCents, 0), page.after, ...filters))
    .orderBy(...page.order)
    .limit(page.limit);
  return cutPage(await readPayouts(ctx, actor, idsOf(picked)), query.limit, (view) => view.createdAt);
}

/** The attempts of one transfer, or of every transfer that one payout was in, oldest first. */
export const attemptsOf = statement((db, given: Given<{ id: string }>, of: "transfer" | "payout") => {
  const ofPayout = db
    .select({ id: transferLines.transferId })
    .from(transferLines)
    .where(eq(transferLines.payoutId, given("id")));
  return db
    .select({ attempt: transferAttempts, transfer: transfers, starter: users.name })
    .from(transferAttempts)
    .innerJoin(transfers, eq(transfers.id, transferAttempts.transferId))
    .leftJoin(users, eq(users.id, transferAttempts.startedBy))
    .where(of === "payout" ? inArray(transfers.id, ofPayout) : eq(transfers.id, given("id")))
    .orderBy(transfers.createdAt, transfers.id, transferAttempts.number);
});

export function toAttemptView(
  { attempt, transfer, starter }: { attempt: AttemptRow; transfer: TransferRow; starter: string | null },
  showsKey: boolean,
): PayoutDetail["attempts"][number] {
  return {
    ...attempt,
    providerRef: attempt.providerRef ?? attempt.bankReference,
    pixKey: showsKey ? maskPixKey(transfer.pixKeyType, transfer.pixKey) : null,
    startedByName: starter || null,
  };
}

export async function readPayout(ctx: Context, actor: Actor, id: string): Promise<PayoutDetail> {
  const payout = found((await readPayouts(ctx, actor, [id]))[0]);
  const attempts = await attemptsOf(ctx.db, { id }, "payout");
  // A code that pays other payouts too belongs on its transfer, where its amount is explained.
  const own = attempts.find(
    ({ transfer }) => transfer.id === payout.transferId && transfer.grossCents === payout.amountCents,
  );
  return {
    ...payout,
    pixCode: own ? await codeShownTo(ctx, actor, own.transfer, own.attempt.id) : null,
    attempts: attempts.map((row) => toAttemptView(row, payout.pixKey !== null)),
  };
}
