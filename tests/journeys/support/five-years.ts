// A stand-in that already holds one nurse's five years. They are written to its tables, since 1,500 shifts through the
// routes would take many minutes.
import { randomUUID } from "node:crypto";
import { allocations } from "@/drizzle/allocations";
import { applications } from "@/drizzle/applications";
import { awardLines } from "@/drizzle/awards";
import { payouts } from "@/drizzle/payouts";
import { shifts } from "@/drizzle/shifts";
import { transferAttempts, transferLines, transfers } from "@/drizzle/transfers";
import { readSettings } from "@/server/settings";
import { startStandIn } from "@/server/stand-in/start-stand-in";
import { scheduleAt } from "@/shared/rules/schedule";
import { Cast, dayBefore, hospitalPoint, usualShift } from "@/tests/support/cast";

/** The first 25 nights of each month, January 2022 to December 2026, each paid two days after it ends. */
function night(professional, { site, organisation }, month, day) {
  const siteDate = new Date(Date.UTC(2022, month, day)).toISOString().slice(0, 10);
  const { startsAt, endsAt } = scheduleAt(siteDate, "19:00", "07:00", site.timeZone);
  const [shiftId, applicationId, allocationId] = [randomUUID(), randomUUID(), randomUUID()];
  const cents = 24_000 + 1000 * (month % 12);
  const paidAt = new Date(endsAt.getTime() + 2 * 86_400_000);
  const common = {
    orgId: organisation.id,
    professionalId: professional.id,
    shiftId,
    siteId: site.id,
    specialty: usualShift.specialty,
    payCents: cents,
    startsAt,
    endsAt,
    siteDate,
    createdAt: startsAt,
    amountCents: cents,
  };
  const worked = {
    checkInAt: startsAt,
    checkOutAt: endsAt,
    minutesWorked: 720,
    awardedMinutes: 720,
    awardedCents: cents,
  };
  const { cpf: payeeCpf, pixKeyType, pixKey } = professional.profile;
  const payee = { payeeName: professional.name, payeeCpf, pixKeyType, pixKey };
  const payment = {
    ...common,
    ...payee,
    ...{ id: allocationId, allocationId, transferId: allocationId, payoutId: allocationId },
    status: "paid",
    rail: "automatic",
    providerRef: `E${allocationId.replaceAll("-", "").slice(1)}`,
    paidAt,
    paidOn: paidAt.toISOString().slice(0, 10),
  };
  return {
    shift: {
      ...usualShift,
      ...common,
      ...hospitalPoint,
      id: shiftId,
      status: "completed",
    },
    application: { ...common, id: applicationId, status: "confirmed" },
    allocation: {
      ...common,
      ...worked,
      id: allocationId,
      applicationId,
      status: "paid",
      confirmedAt: startsAt,
      approvedAt: paidAt,
    },
    awardLine: { ...common, allocationId, kind: "hours", minutes: 720, awardedAt: startsAt },
    transfer: {
      ...payment,
      state: "paid",
      payeeDocument: payeeCpf,
      grossCents: cents,
      netCents: cents,
      withholdings: [],
    },
    payout: payment,
    transferLine: payment,
    attempt: { ...payment, id: payment.providerRef.slice(-20).toUpperCase(), number: 1, startedAt: paidAt },
  };
}

async function start() {
  const { ctx, url } = await startStandIn(readSettings("stand-in", process.env));
  const cast = new Cast(url);
  await cast.setClock(dayBefore);
  const professional = await cast.professional();
  const hospital = await cast.manager();
  const clinic = await cast.manager({ legalName: "Clínica São José S.A.", site: { name: "Clínica São José" } });
  for (let month = 0; month < 60; month++) {
    const nights = Array.from({ length: 25 }, (_, day) =>
      night(professional, day < 20 ? hospital : clinic, month, day + 1),
    );
    for (const [name, table] of Object.entries({
      shift: shifts,
      application: applications,
      allocation: allocations,
      awardLine: awardLines,
      transfer: transfers,
      payout: payouts,
      transferLine: transferLines,
      attempt: transferAttempts,
    })) {
      await ctx.db.insert(table).values(nights.map((one) => one[name]));
    }
  }
  process.stdout.write(
    `${JSON.stringify({ professional: professional.account, manager: hospital.account })}\nready at ${url}\n`,
  );
}

void start();
