import { and, eq, sql, type SQL } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { organisations, sites } from "@/drizzle/organisations";
import { payouts } from "@/drizzle/payouts";
import type { Actor } from "@/server/services/actor";
import { allocationsVisibleTo } from "@/server/services/allocations/queries";
import type { Context } from "@/server/services/context";
import { allocationFigures, hasAmount } from "@/server/services/earnings/figures";
import type { Figures } from "@/shared/rules/earnings";
import type { AllocationStatus, Specialty } from "@/shared/rules/vocabulary";

interface Payment {
  date: string;
  amountCents: number;
  reference: string | null;
}

/** A worked allocation, as documents list it. */
export interface Entry extends Figures {
  id: string;
  status: AllocationStatus;
  siteDate: string;
  startsAt: Date;
  endsAt: Date;
  checkInAt: Date | null;
  checkOutAt: Date | null;
  specialty: Specialty;
  payCents: number;
  site: { id: string; name: string; address: string; timeZone: string };
  organisation: { legalName: string; cnpj: string };
  /** The name is empty once the account is deleted. */
  professional: { id: string; name: string };
  payments: Payment[];
}

export type Received = Payment & { entry: Entry };

const isPaid = and(eq(payouts.allocationId, allocations.id), eq(payouts.status, "paid"));

/** Oldest first. One query, so that a payment made meanwhile cannot leave a document at odds with itself. */
export function selectEntries(ctx: Context, actor: Actor, where: SQL | undefined): Promise<Entry[]> {
  const { id, status, specialty, siteDate, startsAt, endsAt, payCents, checkInAt, checkOutAt } = allocations;
  return ctx.db
    .select({
      ...{ id, status, specialty, siteDate, startsAt, endsAt, payCents, checkInAt, checkOutAt },
      ...allocationFigures,
      site: { id: sites.id, name: sites.name, address: sites.address, timeZone: sites.timeZone },
      organisation: { legalName: organisations.legalName, cnpj: organisations.cnpj },
      professional: { id: users.id, name: users.name },
      payments: sql<Payment[]>`(select coalesce(json_agg(json_build_object('date', ${payouts.paidOn},
        'amountCents', ${payouts.amountCents}, 'reference', ${payouts.providerRef})
        order by ${payouts.paidAt}, ${payouts.createdAt}), '[]') from ${payouts} where ${isPaid})`,
    })
    .from(allocations)
    .innerJoin(sites, eq(sites.id, allocations.siteId))
    .innerJoin(organisations, eq(organisations.id, allocations.orgId))
    .innerJoin(users, eq(users.id, allocations.professionalId))
    .where(and(allocationsVisibleTo(actor), hasAmount, where))
    .orderBy(allocations.startsAt, allocations.id);
}

/** The payments made in a year, or ever, oldest first, whenever the work was done. */
export async function selectReceived(ctx: Context, actor: Actor, year?: number): Promise<Received[]> {
  const prefix = String(year ?? "");
  const paidThen = sql`exists (select from ${payouts} where ${isPaid} and starts_with(${payouts.paidOn}::text, ${prefix}))`;
  return (await selectEntries(ctx, actor, paidThen))
    .flatMap((entry) => entry.payments.map((payment) => ({ ...payment, entry })))
    .filter(({ date }) => date.startsWith(prefix))
    .sort((a, b) => a.date.localeCompare(b.date));
}
