// One month with every kind of award line, as each screen's figures and each document show it.
import { expect, test } from "vitest";
import { shareOf } from "@/server/services/earnings/payments";
import { formatCpf } from "@/shared/rules/cpf";
import { day, dayShift } from "../support/attendance";
import { csvRows, csvSum, pdfText } from "../support/exports";
import { queued } from "../support/night";
import { approved, endToEndId } from "../support/payouts";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const at = (...when: Parameters<typeof day>) => world.cast.setClock(day(...when));
const february = "month=2027-02";

async function startTransfer(manager, professional, withholdings = []) {
  const owed = (await manager.get("/payouts?status=pending")).items.filter(({ payee }) => payee.id === professional.id);
  return manager.post("/transfers", { payoutIds: owed.map(({ id }) => id), withholdings });
}

const record = (manager, { id }, fields = {}) =>
  manager.post(`/transfers/${id}/payment`, { endToEndId: endToEndId(), ...fields });

/** The month's figures, which the professional's and both of the organisation's screens must share. */
async function expectFigures({ manager, professional }, figures) {
  expect((await professional.get("/earnings")).months).toMatchObject([figures]);
  expect((await manager.get("/statements?year=2027")).months).toMatchObject([figures]);
  expect(await manager.get(`/statements/closing?${february}`)).toMatchObject(figures);
}

test("money is owed, then on the way, then overdue, then paid, and only then is the month closed", async () => {
  const job = await world.cast.worked();
  const { manager, professional, allocation } = job;
  const closing = () => manager.get(`/statements/closing?${february}`);
  const word = async () => csvRows(await professional.get("/earnings/export?year=2027"))[0].Status;
  await manager.put("/payments/rail", { rail: "pix_code" });
  expect(await closing()).toMatchObject({ status: "open", unanswered: 1, awaitingCents: 24_000 });

  await manager.post(`/allocations/${allocation.id}/approve`);
  await expectFigures(job, { owedCents: 24_000, onTheWayCents: 0, overdueCents: 0 });
  expect(await word()).toBe("Owed");

  const transfer = await startTransfer(manager, professional);
  await expectFigures(job, { owedCents: 0, onTheWayCents: 24_000 });
  expect(await word()).toBe("On the way");
  expect(await professional.refusal("get", `/transfers/${transfer.id}/receipt`)).toMatchObject({ status: 409 });

  await world.cast.setClock("2027-02-26T12:00:00Z");
  await expectFigures(job, { overdueCents: 24_000 });
  expect(await word()).toBe("Overdue");
  expect(await pdfText(await professional.get(`/earnings/statement?${february}`))).toContain(
    "Of which overdue R$ 240,00",
  );

  await record(manager, transfer);
  expect(await closing()).toMatchObject({ status: "running", paidCents: 24_000, overdueCents: 0 });
  await world.cast.setClock("2027-03-01T03:00:00Z");
  expect((await closing()).status).toBe("closed");

  const receipts = async () =>
    Promise.all(
      [`/transfers/${transfer.id}`, `/allocations/${allocation.id}`].map(async (path) =>
        pdfText(await manager.get(`${path}/receipt`)),
      ),
    );
  for (const text of await receipts()) expect(text).not.toContain("Challenged");
  await professional.post(`/transfers/${transfer.id}/not-received`);
  for (const text of await receipts()) expect(text).toContain("Challenged");
  expect(await closing()).toMatchObject({ status: "open", openCases: 1 });
});

test("hours, a bonus and a cancellation fee go in one Pix, which every document shows with its withholdings", async () => {
  const job = await approved(world.cast, { rail: "pix_code" });
  const { manager, professional } = job;
  await manager.post(`/allocations/${job.allocation.id}/extras`, {
    kind: "bonus",
    amountCents: 5001,
    reason: "Carnival",
  });
  const { allocation: released } = await world.cast.confirmed({
    manager,
    professional,
    startsAt: day("12:00", 1),
    endsAt: day("18:00", 1),
  });
  await manager.post(`/allocations/${released.id}/release`, { reason: "Ward closed" });
  await manager.post(`/allocations/${released.id}/extras`, {
    kind: "cancellation",
    amountCents: 10_000,
    reason: "Late notice",
  });
  await expectFigures(job, { totalCents: 39_001, extraCents: 15_001, owedCents: 39_001, shifts: 1 });

  const withholdings = [
    { kind: "inss", amountCents: 4290 },
    { kind: "iss", amountCents: 781 },
  ];
  const { id, providerRef } = await record(manager, await startTransfer(manager, professional, withholdings));
  await expectFigures(job, { totalCents: 39_001, paidCents: 39_001, owedCents: 0 });
  expect((await professional.get("/earnings")).byPayment.years).toMatchObject([
    { totalCents: 39_001, withheldCents: 5071 },
  ]);

  expect(await pdfText(await professional.get(`/transfers/${id}/receipt`))).toMatch(
    /on 11\/02\/2027 R\$ 339,30.*Hours, 12 h R\$ 240,00 Bonus R\$ 50,01.*Cancellation fee R\$ 100,00 Gross amount R\$ 390,01.*INSS -R\$ 42,90.*ISS -R\$ 7,81 Net paid R\$ 339,30/,
  );
  const cpf = formatCpf(professional.profile.cpf);
  for (const by of ["work", "payment"]) {
    const accountants = csvRows(await manager.get(`/statements/export?${february}&by=${by}`));
    for (const rows of [accountants, csvRows(await professional.get(`/earnings/export?year=2027&by=${by}`))]) {
      expect(rows).toHaveLength(by === "work" ? 2 : 1);
      expect(["Gross amount", "INSS", "ISS", "Net paid"].map((heading) => csvSum(rows, heading))).toEqual([
        39_001, 4290, 781, 33_930,
      ]);
      expect(rows[0]).toMatchObject({
        "CPF or CNPJ": cpf,
        "Date of payment": "11/02/2027",
        "Pix reference": providerRef,
      });
    }
    expect(accountants.map((row) => row["Person's total net paid"]).join("")).toBe("339,30");
    const paper = await pdfText(await manager.get(`/statements/export?${february}&by=${by}&format=pdf`));
    expect(paper).toContain(`Ana Souza · CPF ${cpf} R$ 390,01 R$ 50,71 R$ 339,30`);
    expect(paper).toContain(`11/02/2027 ${providerRef} R$ 390,01 R$ 50,71 R$ 339,30 INSS R$ 42,90`);
  }
  expect(await pdfText(await professional.get("/earnings/summary?year=2027"))).toMatch(
    /CNPJ \S+ R\$ 390,01 R\$ 50,71 R\$ 339,30/,
  );
  const { exports } = await manager.get(`/statements/closing?${february}`);
  expect(exports[0]).toMatchObject({ name: "Marcos Lima", format: "pdf", by: "payment" });
});

test("a company is listed by its CNPJ, in the month of the bank's date", async () => {
  const { manager, professional } = await approved(world.cast, { rail: "pix_code" });
  const company = { legalName: "Souza Saúde Ltda", cnpj: "12.ABC.345/01DE-35" };
  await professional.put("/me/payee", {
    company,
    pixKeyType: "cnpj",
    pixKey: company.cnpj,
    password: professional.password,
  });
  const transfer = await startTransfer(manager, professional);
  const rows = async (query) => csvRows(await manager.get(`/statements/export?${query}`));
  expect(await rows(february)).toMatchObject([{ Professional: "Ana Souza", "CPF or CNPJ": "" }]);

  await world.cast.setClock("2027-04-02T12:00:00Z");
  await record(manager, transfer, { paidOn: "2027-03-30" });
  expect(await rows(`${february}&by=payment`)).toEqual([]);
  expect(await rows("month=2027-03&by=payment")).toMatchObject([
    { Payee: company.legalName, "CPF or CNPJ": company.cnpj },
  ]);
  expect(await pdfText(await professional.get("/earnings/summary?year=2027"))).toContain(
    `Paid to Souza Saúde Ltda · CNPJ ${company.cnpj}`,
  );
});

test.each([
  ["returned", { totalCents: 20_000, returnedCents: 20_000 }],
  ["forgiven", { totalCents: 40_000, extraCents: 20_000 }],
])("a correction after payment shows as overpaid, and keeps the month open until it is %s", async (outcome, after) => {
  const job = await dayShift(world);
  const { manager, professional } = job;
  await at("08:00");
  await job.checkIn();
  await at("19:00");
  await job.approve();
  await at("20:00");
  await job.checkOut(queued(day("12:00"), day("20:00")));
  await at("21:00");
  await job.decide(240);

  await expectFigures(job, { totalCents: 20_000, paidCents: 40_000, overpaidCents: 20_000 });
  expect((await manager.get(`/statements/closing?${february}`)).status).toBe("open");
  expect(csvRows(await professional.get("/earnings/export?year=2027"))).toMatchObject([
    {
      "Pay for the hours": "400,00",
      Correction: "-200,00",
      "Gross amount": "200,00",
      Paid: "400,00",
      Overpaid: "200,00",
    },
  ]);
  expect(await pdfText(await professional.get(`/earnings/statement?${february}`))).toContain(
    "Hours, 8 h: R$ 400,00 Correction, -4 h: -R$ 200,00 Overpaid: R$ 200,00",
  );
  const [{ id }] = (await professional.get("/transfers")).items;
  expect(await pdfText(await professional.get(`/transfers/${id}/receipt`))).toContain(
    "Hours, 8 h R$ 400,00 Overpaid: R$ 200,00 Net paid R$ 400,00",
  );

  await manager.post(`${job.path}/overpayment`, { outcome });
  await expectFigures(job, { ...after, paidCents: 40_000, overpaidCents: 0 });
  expect((await manager.get(`/statements/closing?${february}`)).status).toBe("running");
});

test("a withholding shared among shifts loses no cent", () => {
  const whole = { grossCents: 300, withholdings: [{ kind: "iss", amountCents: 100 }] } as Parameters<typeof shareOf>[0];
  expect([0, 100, 200].map((before) => shareOf(whole, before, 100).withholdings[0].amountCents)).toEqual([33, 33, 34]);
});
