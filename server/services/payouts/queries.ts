import { and, eq, gte, inArray, isNull, lte, sql, type SQL } from "drizzle-orm";
import type { z } from "zod";
import { users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { cases } from "@/drizzle/cases";
import { organisations, sites } from "@/drizzle/organisations";
import { payoutAttempts, payouts, type PayoutRow } from "@/drizzle/payouts";
import { shifts } from "@/drizzle/shifts";
import { amongGivenIds, idsOf, inGivenOrder } from "@/server/db/by-ids";
import { given, prepared } from "@/server/db/database";
import { givenViewer, type Actor, type Viewer } from "@/server/services/actor";
import { allocationsVisibleTo } from "@/server/services/allocations/queries";
import type { Context } from "@/server/services/context";
import { cutPage, keyset } from "@/server/services/paging";
import { brCode } from "@/server/services/payouts/br-code";
import { payBy } from "@/server/services/payouts/overdue";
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

function payoutsVisibleTo(actor: Viewer): SQL {
  if (actor.role === "professional") return eq(payouts.professionalId, actor.userId);
  if (actor.role === "org_manager") return eq(payouts.orgId, actor.orgId ?? sql`null`);
  return allocationsVisibleTo(actor);
}

/** Each voided payment used up one report, so a further report concerns the payment that stands. */
const reportable = sql<boolean>`${payouts.status} = 'paid' and ${payouts.rail} = 'pix_code'
  and (select count(*) from ${cases} where ${cases.allocationId} = ${payouts.allocationId}
    and ${cases.payoutId} = ${payouts.id} and ${cases.kind} = 'payout_not_received')
  <= (select count(*) from ${payoutAttempts}
    where ${payoutAttempts.payoutId} = ${payouts.id} and ${payoutAttempts.status} = 'reversed')`;

function nextOf({ step, dueAt, waitingSince }: PayoutRow): PayoutView["next"] {
  return step && { step, actor: payoutSteps[step].actor, at: waitingSince ? payBy(waitingSince) : dueAt };
}

const payoutsByIds = prepared((db, role: Role) => {
  const open = and(
    eq(cases.allocationId, payouts.allocationId),
    eq(cases.payoutId, payouts.id),
    isNull(cases.closedAt),
  );
  return db
    .select({
      ...agreedShiftColumns,
      record: payouts,
      reportable,
      currentName: users.name,
      deletedAt: users.deletedAt,
      openCases: sql<CaseKind[]>`array(select ${cases.kind} from ${cases} where ${open})`,
    })
    .from(payouts)
    .innerJoin(allocations, eq(allocations.id, payouts.allocationId))
    .innerJoin(shifts, eq(shifts.id, allocations.shiftId))
    .innerJoin(sites, eq(sites.id, allocations.siteId))
    .innerJoin(organisations, eq(organisations.id, payouts.orgId))
    .innerJoin(users, eq(users.id, payouts.professionalId))
    .where(and(payoutsVisibleTo(givenViewer(role)), amongGivenIds(payouts.id)))
    .orderBy(inGivenOrder(payouts.id));
});

type Row = Awaited<ReturnType<ReturnType<typeof payoutsByIds>["execute"]>>[number];

function toView(row: Row, actor: Actor, now: Date): PayoutView {
  const { record, deletedAt } = row;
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
    next: nextOf(record),
    overdue: record.waitingSince !== null && payBy(record.waitingSince) < now,
    reportable: row.reportable,
    openCases: row.openCases,
    shift: toShiftSummary(row),
  };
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
    .where(and(payoutsVisibleTo(actor), page.after, ...filters))
    .orderBy(...page.order)
    .limit(page.limit);
  const rows = await payoutsByIds(ctx.db, actor.role).execute({ ...actor, ids: idsOf(picked) });
  const views = rows.map((row) => toView(row, actor, ctx.clock.now()));
  return cutPage(views, query.limit, (view) => view.createdAt);
}

const attemptsOf = prepared((db) =>
  db
    .select({ attempt: payoutAttempts, starter: users.name })
    .from(payoutAttempts)
    .leftJoin(users, eq(users.id, payoutAttempts.startedBy))
    .where(eq(payoutAttempts.payoutId, given("payoutId")))
    .orderBy(payoutAttempts.number),
);

export async function readPayout(ctx: Context, actor: Actor, payoutId: string): Promise<PayoutDetail> {
  const [row] = await payoutsByIds(ctx.db, actor.role).execute({ ...actor, ids: [payoutId] });
  const payout = toView(found(row), actor, ctx.clock.now());
  const attempts = await attemptsOf(ctx.db).execute({ payoutId });
  const open = attempts.find(({ attempt }) => attempt.status === "live" && attempt.rail === "pix_code")?.attempt;
  return {
    ...payout,
    pixCode: open && actor.role === "org_manager" ? brCode(open, payout.amountCents, payout.payee.name) : null,
    attempts: attempts.map(({ attempt, starter }) => ({
      ...attempt,
      pixKey: payout.pixKey && maskPixKey(attempt.pixKeyType, attempt.pixKey),
      startedByName: starter || null,
    })),
  };
}
