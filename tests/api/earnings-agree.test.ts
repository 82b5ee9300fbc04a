import fc from "fast-check";
import { expect, test } from "vitest";
import { fixAt } from "../support/cast";
import type { Client } from "../support/client";
import { csvRows, csvSum, pdfText, reais } from "../support/exports";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const minute = 60_000;

const zones = [
  { name: "Aurora", point: { lat: -23.5572, lng: -46.6692 }, offsetH: -3 },
  { name: "Rio Negro", point: { lat: -3.119, lng: -60.0217 }, offsetH: -4 },
  { name: "Acre", point: { lat: -9.974, lng: -67.8076 }, offsetH: -5 },
];
/** Two days or more apart, so that no two shifts overlap. Most end a month, and one ends a year. */
const days = ["2027-11-30", "2027-12-02", "2027-12-29", "2027-12-31", "2028-01-31", "2028-02-29", "2028-03-31"];

const job = fc.record({
  zone: fc.constantFrom(...zones),
  time: fc.constantFrom("00:00", "19:00", "21:30", "23:59"),
  scheduled: fc.constantFrom(360, 500, 720),
  payCents: fc.integer({ min: 1000, max: 9_950_000 }),
  workedShare: fc.integer({ min: 30, max: 105 }),
  agreedShare: fc.integer({ min: 0, max: 100 }),
  bonusCents: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 50_000 })),
  ending: fc.constantFrom("approved", "left_alone", "disputed", "accepted", "decided", "no_show"),
  bank: fc.constantFrom("paid", "paid", "paid", "processing", "refused_key"),
});
const history = fc.array(job, { minLength: days.length, maxLength: days.length });

const sum = (rows, name) => rows.reduce((total, row) => total + row[name], 0);
const parts = ["paidCents", "onTheWayCents", "owedCents", "awaitingCents", "disputedCents", "failedCents"];

/** Lives the history through the real routes, and keeps its own account of what each shift is worth. */
async function live(jobs) {
  const { cast } = world;
  await cast.setClock("2027-11-01T12:00:00Z");
  const [professional, reviewer] = [await cast.professional(), await cast.reviewer()];
  const managers = new Map();
  for (const zone of zones) {
    const site = { name: zone.name, point: zone.point };
    managers.set(zone, await cast.manager({ legalName: `${zone.name} Ltda`, site }));
  }
  const worked = [];
  for (const [index, { zone, time, scheduled, payCents, bonusCents, ending, bank, ...shares }] of jobs.entries()) {
    const manager = managers.get(zone);
    const start = Date.parse(`${days[index]}T${time}Z`) - zone.offsetH * 60 * minute;
    const schedule = { startsAt: new Date(start), endsAt: new Date(start + scheduled * minute) };
    await cast.setClock(start);
    const { allocation } = await cast.confirmed({ manager, professional, payCents, ...schedule });
    if (ending === "no_show") continue;

    const path = `/allocations/${allocation.id}`;
    const minutes = Math.floor((scheduled * shares.workedShare) / 100);
    const agreed = Math.floor((minutes * shares.agreedShare) / 100);
    const decided = Math.ceil((agreed + minutes) / 2);
    await professional.post(`${path}/check-in`, fixAt(zone.point));
    await cast.setClock(start + minutes * minute);
    await professional.post(`${path}/check-out`, fixAt(zone.point));
    if (bank !== "paid") await cast.controls.post("/pix", { pixKey: professional.profile.pixKey, outcomes: [bank] });
    if (ending === "approved") await manager.post(`${path}/approve`);
    else if (ending !== "left_alone") await manager.post(`${path}/dispute`, { reason: "Hours", agreedMinutes: agreed });
    await cast.setClock(start + minutes * minute);
    if (ending === "accepted") await professional.post(`${path}/dispute/accept`);
    if (ending === "decided") {
      await reviewer.post(`/review/disputes/${allocation.id}/resolve`, { minutes: decided, reason: "Rota" });
    }
    if (bonusCents) await manager.post(`${path}/extras`, { kind: "bonus", amountCents: bonusCents, reason: "Holiday" });
    const counted = Math.min(scheduled, { accepted: agreed, decided }[ending] ?? minutes);
    const cents = Math.floor((2 * payCents * counted + scheduled) / (2 * scheduled)) + bonusCents;
    worked.push({ id: allocation.id, month: days[index].slice(0, 7), manager, cents });
  }
  await cast.setClock(Math.max(world.ctx.clock.now().getTime(), Date.parse("2028-04-02T00:00:00Z")));
  return { professional, managers, worked };
}

async function checkMonth(figures, { professional, worked }, allocations, payouts) {
  const { month, totalCents, paidCents } = figures;
  const own = worked.filter((one) => one.month === month);
  const inMonth = (rows) => rows.filter(({ shift }) => shift.siteDate.startsWith(month));
  const inPayouts = (...statuses) =>
    sum(
      inMonth(payouts).filter(({ status }) => statuses.includes(status)),
      "amountCents",
    );
  expect(figures).toMatchObject({
    totalCents: sum(own, "cents"),
    shifts: own.length,
    paidCents: inPayouts("paid"),
    owedCents: inPayouts("pending"),
    onTheWayCents: inPayouts("processing"),
    failedCents: inPayouts("failed"),
  });
  expect(parts.reduce((total, part) => total + figures[part], 0)).toBe(totalCents);
  expect(sum(figures.organisations, "totalCents")).toBe(totalCents);
  expect(sum(inMonth(allocations), "amountCents") + sum(inMonth(allocations), "extraCents")).toBe(totalCents);
  const statement = await pdfText(await professional.get(`/earnings/statement?month=${month}`));
  expect(statement).toContain(`in the month ${reais(totalCents)} `);
  expect(statement).toContain(`Paid ${reais(paidCents)} `);

  for (const manager of new Set<Client>(own.map((one) => one.manager))) {
    const cents = sum(
      own.filter((one) => one.manager === manager),
      "cents",
    );
    expect(await manager.get(`/statements?year=${month.slice(0, 4)}`)).toMatchObject({
      months: expect.arrayContaining([expect.objectContaining({ month, totalCents: cents })]),
    });
    expect(csvSum(csvRows(await manager.get(`/statements/export?month=${month}`)), "Gross amount")).toBe(cents);
    expect(await pdfText(await manager.get(`/statements/export?month=${month}&format=pdf`))).toContain(
      `in the month ${reais(cents)} `,
    );
  }
}

function monthPaid({ paidAt, shift }) {
  const { offsetH } = zones.find(({ name }) => name === shift.site.name);
  return new Date(Date.parse(paidAt) + offsetH * 60 * minute).toISOString().slice(0, 7);
}

async function checkYear(year, professional, earnings, paid) {
  const months = earnings.months.filter(({ month }) => month.startsWith(year));
  const rows = csvRows(await professional.get(`/earnings/export?year=${year}`));
  expect(rows).toHaveLength(sum(months, "shifts"));
  expect(csvSum(rows, "Gross amount")).toBe(sum(months, "totalCents"));
  expect(csvSum(rows, "Pay for the hours") + csvSum(rows, "Bonus")).toBe(sum(months, "totalCents"));
  expect(csvSum(rows, "Paid")).toBe(sum(months, "paidCents"));
  expect(
    sum(
      earnings.years.filter((one) => one.year === year),
      "totalCents",
    ),
  ).toBe(sum(months, "totalCents"));

  const received = sum(
    paid.filter((payout) => monthPaid(payout).startsWith(year)),
    "amountCents",
  );
  expect(
    sum(
      earnings.byPayment.years.filter((one) => one.year === year),
      "totalCents",
    ),
  ).toBe(received);
  expect(csvSum(csvRows(await professional.get(`/earnings/export?year=${year}&by=payment`)), "Gross amount")).toBe(
    received,
  );
  expect(await pdfText(await professional.get(`/earnings/summary?year=${year}`))).toContain(
    `was done ${reais(received)} `,
  );
}

test(
  "totals, lists, spreadsheets, PDFs and the organisations' statements agree to the cent",
  { timeout: 600_000 },
  () =>
    fc.assert(
      fc.asyncProperty(history, async (jobs) => {
        const lived = await live(jobs);
        const { professional, worked } = lived;
        const earnings = await professional.get("/earnings");
        const allocations = (await professional.get("/allocations?limit=100")).items;
        const payouts = (await professional.get("/payouts?limit=100")).items;
        const paid = payouts.filter(({ status }) => status === "paid");

        expect(earnings.months.map(({ month }) => month)).toEqual(
          [...new Set(worked.map(({ month }) => month))].reverse(),
        );
        expect(sum(earnings.organisations, "totalCents")).toBe(sum(worked, "cents"));
        for (const figures of earnings.months) await checkMonth(figures, lived, allocations, payouts);
        for (const { month, totalCents } of earnings.byPayment.months) {
          expect(totalCents).toBe(
            sum(
              paid.filter((payout) => monthPaid(payout) === month),
              "amountCents",
            ),
          );
        }
        for (const year of [2027, 2028]) await checkYear(year, professional, earnings, paid);
        for (const { id, paidCents } of allocations.filter((one) => one.paidCents > 0)) {
          expect(await pdfText(await professional.get(`/allocations/${id}/receipt`))).toContain(
            `Total ${reais(paidCents)} `,
          );
        }
        const moved = (await world.cast.controls.get("/pix/transfers")).items.filter(
          ({ pixKey }) => pixKey === professional.profile.pixKey,
        );
        expect(sum(earnings.months, "paidCents")).toBe(sum(moved, "amountCents"));
      }),
      { seed: 2027, numRuns: Number(process.env.HISTORY_RUNS ?? 4), endOnFailure: true },
    ),
);
