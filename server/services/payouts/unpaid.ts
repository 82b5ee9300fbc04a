// What is unpaid, grouped for each side: by person for the organisation, and by organisation and day for her.
import { and, eq, inArray, or, sql, type SQL } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { organisations } from "@/drizzle/organisations";
import { payeeCompanies, payouts } from "@/drizzle/payouts";
import { idsOf } from "@/server/db/by-ids";
import { orgIdOf, type Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { isOverdue } from "@/server/services/payouts/overdue";
import { readPayouts } from "@/server/services/payouts/queries";
import { centsOf, isUnpaid, payableAt, workedIn } from "@/server/services/payouts/totals";
import { badValue, found } from "@/server/services/refused";
import { id } from "@/shared/contracts/fields";
import type * as contracts from "@/shared/contracts/payments";
import type { PaidAs } from "@/shared/contracts/payouts";
import type { Read, Written } from "@/shared/contracts/route";
import type { FailureReason } from "@/shared/rules/outcomes";
import { sumCents, type Withholding } from "@/shared/rules/withholdings";

interface Person {
  id: string;
  name: string;
}

const idsWhere = (which: SQL | undefined): SQL<string[]> =>
  sql`coalesce(json_agg(${payouts.id}) filter (where ${which}), '[]')`;

const { compare } = new Intl.Collator("pt-BR");

export async function listPayees(
  ctx: Context,
  actor: Actor,
  query: Read<typeof contracts.listPayees, "query">,
): Promise<Written<typeof contracts.listPayees, "output">> {
  const now = ctx.clock.now();
  const { isDue, isLater } = payableAt(now);
  const unpaid = and(eq(payouts.orgId, orgIdOf(actor)), isUnpaid, query.month ? workedIn(query.month) : undefined);
  const wanted = [
    query.due && isDue,
    query.overdue && isOverdue(now),
    query.status && eq(payouts.status, query.status),
  ];
  const isWanted = and(...wanted.map((filter) => filter || undefined));
  const hasOpenCode = eq(payouts.step, "record_payment");
  if (query.cursor && !id.safeParse(query.cursor).success) throw badValue({ code: "bad_cursor" }, "cursor");

  // Sorted here, since the database's collation may put Ângela after Zélia.
  const owedTo = ctx.db
    .select({
      id: payouts.professionalId,
      payeeName: sql<string>`max(${payouts.payeeName} collate "C")`.as("payee_name"),
    })
    .from(payouts)
    .where(and(unpaid, isWanted && query.openCode ? or(isWanted, hasOpenCode) : isWanted))
    .groupBy(payouts.professionalId)
    .as("owed_to");
  const people = await ctx.db
    .select({ id: users.id, name: sql<string>`coalesce(nullif(${users.name}, ''), ${owedTo.payeeName})` })
    .from(owedTo)
    .innerJoin(users, eq(users.id, owedTo.id));
  const inOrder = (a: Person, b: Person): number => compare(a.name, b.name) || compare(a.id, b.id);
  const last =
    query.cursor && (people.find((one) => one.id === query.cursor) ?? (await payeeById(ctx, actor, query.cursor)));
  const rest = people.filter((one) => !last || inOrder(one, last) > 0).sort(inOrder);
  const page = rest.slice(0, query.limit);

  const sums = await ctx.db
    .select({
      id: payouts.professionalId,
      dueCents: centsOf(isDue),
      duePayoutIds: idsWhere(isDue),
      laterCents: centsOf(isLater),
      laterPayoutIds: idsWhere(isLater),
      nextPayDate: sql<string | null>`(min(${payouts.payDate}) filter (where ${isLater}))::text`,
      overdueCents: centsOf(isOverdue(now)),
      onTheWayCents: centsOf(eq(payouts.status, "processing")),
      hasOpenCode: sql<boolean>`bool_or(${hasOpenCode})`,
      heldCents: centsOf(eq(payouts.step, "held")),
      failedCents: centsOf(eq(payouts.status, "failed")),
      entered: sql<
        Withholding[][] | null
      >`json_agg(${payouts.withholdings}) filter (where ${payouts.withholdings} is not null)`,
      failureReason: sql<FailureReason | null>`max(${payouts.failureReason})`,
    })
    .from(payouts)
    .where(and(unpaid, inArray(payouts.professionalId, idsOf(page))))
    .groupBy(payouts.professionalId);
  const items = page.flatMap((person) => {
    const row = sums.find((one) => one.id === person.id);
    return row ? { ...row, ...person, withheldCents: sumCents(row.entered?.flat() ?? []) } : [];
  });
  return { items, remaining: rest.length, nextCursor: rest.length > page.length ? found(page.at(-1)).id : null };
}

/** Someone whom the organisation has ever owed. A deleted account's name is empty. */
async function payeeById(ctx: Context, actor: Actor, payeeId: string): Promise<Person & Pick<PaidAs, "company">> {
  const owed = and(eq(payouts.professionalId, payeeId), eq(payouts.orgId, orgIdOf(actor)));
  const [payee] = await ctx.db
    .select({ id: users.id, name: users.name, company: payeeCompanies })
    .from(users)
    .leftJoin(payeeCompanies, eq(payeeCompanies.professionalId, users.id))
    .where(and(eq(users.id, payeeId), sql`exists (select from ${payouts} where ${owed})`));
  return found(payee);
}

export async function readPayee(
  ctx: Context,
  actor: Actor,
  payeeId: string,
): Promise<Written<typeof contracts.readPayee, "output">> {
  const payee = await payeeById(ctx, actor, payeeId);
  const unpaid = await ctx.db
    .select({ id: payouts.id })
    .from(payouts)
    .where(and(eq(payouts.professionalId, payeeId), eq(payouts.orgId, orgIdOf(actor)), isUnpaid))
    .orderBy(payouts.siteDate, payouts.id);
  const views = await readPayouts(ctx, actor, idsOf(unpaid));
  const name = payee.name || (views[0]?.payee.name ?? null);
  return { id: payee.id, name, company: name ? payee.company : null, payouts: views };
}

export async function listNextPayments(
  ctx: Context,
  { userId }: Actor,
): Promise<Written<typeof contracts.listNextPayments, "output">> {
  const organisation = { id: organisations.id, legalName: organisations.legalName };
  const approved = await ctx.db
    .select({
      organisation,
      payDate: payouts.payDate,
      owedCents: centsOf(inArray(payouts.status, ["pending", "failed"])),
      onTheWayCents: centsOf(eq(payouts.status, "processing")),
      overdueCents: centsOf(isOverdue(ctx.clock.now())),
    })
    .from(payouts)
    .innerJoin(organisations, eq(organisations.id, payouts.orgId))
    .where(and(eq(payouts.professionalId, userId), isUnpaid))
    .groupBy(organisations.id, payouts.payDate);
  const { amountCents, awardedCents, extraCents } = allocations;
  const unapproved = await ctx.db
    .select({
      organisation,
      payDate: allocations.payDate,
      unapprovedCents: sql<number>`sum(greatest(0, ${amountCents} - (${awardedCents} - ${extraCents})))::float8`,
    })
    .from(allocations)
    .innerJoin(organisations, eq(organisations.id, allocations.orgId))
    .where(and(eq(allocations.professionalId, userId), inArray(allocations.status, ["checked_out", "disputed"])))
    .groupBy(organisations.id, allocations.payDate);

  const nothing = { owedCents: 0, onTheWayCents: 0, overdueCents: 0, unapprovedCents: 0 };
  const byDay = new Map<string, Written<typeof contracts.listNextPayments, "output">["items"][number]>();
  for (const row of [...approved, ...unapproved.filter(({ unapprovedCents }) => unapprovedCents > 0)]) {
    const day = `${row.payDate ?? "0"} ${row.organisation.legalName} ${row.organisation.id}`;
    byDay.set(day, { ...nothing, ...byDay.get(day), ...row });
  }
  return { items: [...byDay].sort(([a], [b]) => compare(a, b)).map(([, item]) => item), nextCursor: null };
}
