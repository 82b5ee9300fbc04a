import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { users } from "@/drizzle/accounts";
import { csvRows, pdfText } from "../support/exports";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const on = (day) => ({ startsAt: `${day}T07:00:00-03:00`, endsAt: `${day}T19:00:00-03:00` });

async function approve({ manager, allocation }) {
  await manager.post(`/allocations/${allocation.id}/approve`);
  await world.cast.setClock(world.ctx.clock.now());
}

test("a new account has nothing, and its documents still open", async () => {
  const professional = await world.cast.professional();
  expect(await professional.get("/earnings")).toMatchObject({ months: [], expected: { cents: 0, shifts: 0 } });
  expect(csvRows(await professional.get("/earnings/export?year=2027"))).toEqual([]);
  expect(await pdfText(await professional.get("/earnings/summary?year=2027"))).toContain("R$ 0,00");
});

test("two shifts of 618 in 720 minutes of R$ 375 are R$ 321,88 each and R$ 643,76 everywhere", async () => {
  const first = await world.cast.worked({ payCents: 37_500, minutes: 618, ...on("2027-02-10") });
  const { professional, manager } = first;
  const second = await world.cast.worked({
    professional,
    manager,
    payCents: 37_500,
    minutes: 618,
    ...on("2027-02-11"),
  });
  await approve(first);
  await approve(second);

  const earnings = await professional.get("/earnings");
  const sums = { totalCents: 64_376, paidCents: 64_376 };
  expect(earnings).toMatchObject({ months: [{ month: "2027-02", minutes: 1236, shifts: 2, ...sums }], years: [sums] });
  expect(earnings.byPayment.months).toMatchObject([sums]);
  expect((await manager.get("/statements?year=2027")).months).toMatchObject([{ ...sums, sites: [sums] }]);
  for (const csv of [
    await professional.get("/earnings/export?year=2027"),
    await manager.get("/statements/export?month=2027-02"),
  ]) {
    expect(csvRows(csv).map((row) => row["Gross amount"])).toEqual(["321,88", "321,88"]);
  }
  for (const pdf of [
    await professional.get("/earnings/statement?month=2027-02"),
    await professional.get("/earnings/summary?year=2027"),
    await manager.get("/statements/export?month=2027-02&format=pdf"),
  ]) {
    expect(await pdfText(pdf)).toMatch(/Total .*R\$ 643,76.*not a tax document/);
  }
  expect(await pdfText(await professional.get(`/allocations/${first.allocation.id}/receipt`))).toContain(
    "12 h pay R$ 375,00, so 10 h 18 min pay R$ 321,88",
  );
});

test("a shift is expected, then awaits approval with its date, then is split by a dispute", async () => {
  const { professional, manager, allocation } = await world.cast.worked();
  await world.cast.confirmed({ professional, manager, payCents: 50_000, ...on("2027-03-01") });
  expect(await professional.get("/earnings")).toMatchObject({
    months: [{ month: "2027-02", totalCents: 24_000, awaitingCents: 24_000, paidCents: 0 }],
    approvals: [{ month: "2027-02", at: allocation.autoApproveAt }],
    expected: { cents: 50_000, shifts: 1 },
  });
  const receipt = `/allocations/${allocation.id}/receipt`;
  expect(await professional.refusal("get", receipt)).toMatchObject({ status: 409, code: "nothing_paid_yet" });

  await manager.post(`/allocations/${allocation.id}/dispute`, { reason: "Left early", agreedMinutes: 540 });
  await world.cast.setClock(allocation.checkOutAt);
  expect(await professional.get("/earnings")).toMatchObject({
    months: [{ totalCents: 24_000, paidCents: 18_000, disputedCents: 6000, awaitingCents: 0 }],
    approvals: [],
  });
  expect(await pdfText(await professional.get(receipt))).toMatch(/part payment.*R\$ 180,00.*In dispute R\$ 60,00/);
  const reviewer = await world.cast.reviewer();
  expect((await reviewer.get(`/allocations/${allocation.id}/payouts`)).items).toMatchObject([{ amountCents: 18_000 }]);
});

test("names keep their letters, and stay text in a spreadsheet", async () => {
  const manager = await world.cast.manager({ legalName: '=1+1; "São João" & Łódź', site: { name: "@Ala Pediátrica" } });
  const professional = await world.cast.professional({ name: "Nguyễn Şahin D’Ávila" });
  const job = await world.cast.worked({ manager, professional });
  await approve(job);

  const { body, headers } = await professional.send("get", "/earnings/export?year=2027", undefined, {
    "accept-language": "pt-BR",
  });
  expect([...body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(headers.get("content-disposition")).toContain("plantonista-plantoes-2027.csv");
  expect(csvRows(body)).toMatchObject([
    {
      Instituição: `'=1+1; "São João" & Łódź`,
      Unidade: "'@Ala Pediátrica",
      "Data do plantão": "10/02/2027",
      Pago: "240,00",
    },
  ]);
  const receipt = await pdfText(await professional.get(`/allocations/${job.allocation.id}/receipt`));
  expect(receipt).toContain("Nguyễn Şahin D’Ávila");
  expect(receipt).toContain('=1+1; "São João" & Łódź');
});

test("a receipt masks the CPF for the organisation, whose documents keep a deleted person's amounts without the name", async () => {
  const job = await world.cast.worked();
  const { manager, professional, allocation } = job;
  await approve(job);
  const receipt = `/allocations/${allocation.id}/receipt`;
  expect(await pdfText(await manager.get(receipt))).toMatch(/Ana Souza · CPF \D{3}\.\d{3}\.\d{3}-\D\D/);

  await world.ctx.db.update(users).set({ name: "" }).where(eq(users.id, professional.id));
  for (const text of [
    String(await manager.get("/statements/export?month=2027-02")),
    await pdfText(await manager.get("/statements/export?month=2027-02&format=pdf")),
    await pdfText(await manager.get(receipt)),
  ]) {
    expect(text).toMatch(/Deleted account.*240,00/);
    expect(text).not.toMatch(/Souza|\.\d{3}\.\d{3}-/);
  }
});

test("the calendar counts worked, missed and confirmed days under the list's filters", async () => {
  const { professional, manager } = await world.cast.worked();
  const other = await world.cast.confirmed({ professional, ...on("2027-02-12") });
  await world.cast.confirmed({ professional, manager, ...on("2027-02-28") });
  await world.cast.setClock("2027-02-13T12:00:00Z");

  const missed = { date: "2027-02-12", worked: 0, ahead: 0, missed: 1 };
  expect((await professional.get("/history/calendar?month=2027-02")).days).toEqual([
    { date: "2027-02-10", worked: 1, ahead: 0, missed: 0 },
    missed,
    { date: "2027-02-28", worked: 0, ahead: 1, missed: 0 },
  ]);
  const orgId = other.manager.organisation.id;
  expect((await professional.get(`/history/calendar?month=2027-02&orgId=${orgId}`)).days).toEqual([missed]);
  expect((await other.manager.get("/history/calendar?month=2027-02")).days).toEqual([missed]);
  expect((await professional.get("/history/places")).places).toHaveLength(2);
  expect((await manager.get("/history/places")).places).toEqual([{ id: manager.site.id, name: "Hospital Aurora" }]);
});

test("a record's receipt, payouts and ratings are for its two sides alone", async () => {
  const job = await world.cast.worked();
  const path = `/allocations/${job.allocation.id}`;
  await approve(job);
  await job.manager.post(`${path}/ratings`, { stars: 4, comment: "Pontual" });
  expect(await job.professional.get(`${path}/ratings`)).toEqual({
    ratings: [{ targetType: "professional", stars: 4, comment: "Pontual" }],
  });
  for (const stranger of [await world.cast.professional(), await world.cast.manager(), await world.cast.reviewer()]) {
    for (const part of ["receipt", "payouts", "ratings"])
      expect((await stranger.send("get", `${path}/${part}`)).status).toBe(404);
  }
});
