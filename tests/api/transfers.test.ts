import { eq } from "drizzle-orm";
import { describe, expect, onTestFinished, test } from "vitest";
import { transferLines } from "@/drizzle/transfers";
import { lockAllocation } from "@/server/services/allocations/changes";
import { awardHours } from "@/server/services/awards/award";
import { transact } from "@/server/services/context";
import { lockAttempt } from "@/server/services/payouts/lock";
import { applyOutcome } from "@/server/services/payouts/outcomes";
import { password } from "../support/cast";
import { approvedDays, brCodeFields, endToEndId, filed, transfers, voidedFile } from "../support/payouts";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const inss = { kind: "inss", amountCents: 5280 };
const company = { legalName: "Souza Saúde Ltda", cnpj: "12.abc.345/01de-35" };
const asCompany = { company, pixKeyType: "cnpj", pixKey: company.cnpj, password };

const report = (attemptId, outcome) =>
  transact(world.ctx, async (tx) => applyOutcome(tx, await lockAttempt(tx, attemptId), outcome, null));
const noticesOf = async (person) => (await person.get("/notifications?limit=100")).items;

/** A nurse who is owed R$ 240,00 for each of some days. */
async function owed({ days = 2, rail = "pix_code", terms = undefined } = {}) {
  const { cast } = world;
  const [manager, nurse] = [await cast.manager(), await cast.professional()];
  await manager.put("/payments/rail", { rail });
  if (terms) await manager.put("/payments/terms", terms);
  const payouts = await approvedDays(cast, manager, Array(days).fill([nurse]));
  const payoutIds = payouts.map(({ id }) => id);
  const start = (body = {}) => manager.post("/transfers", { payoutIds, ...body });
  const pay = async (body = {}) =>
    manager.post(`/transfers/${(await start(body)).id}/payment`, { endToEndId: endToEndId() });
  const standing = async () => (await nurse.get("/payouts?order=asc")).items;
  return { manager, nurse, payouts, payoutIds, start, pay, standing };
}

async function decide(decision, body = {}) {
  const reviewer = await world.cast.reviewer();
  const { items } = await reviewer.get("/review/cases");
  expect(items).toHaveLength(1);
  return reviewer.post(`/review/cases/${items[0].id}/payout-decision`, { decision, reason: "Checked.", ...body });
}

describe("one Pix a person", () => {
  test("pays several shifts less withholdings, and each payout counts as paid in full", async () => {
    const { manager, nurse, payouts, start, standing } = await owed();
    expect((await manager.get("/payments/payees?due=true")).items).toMatchObject([
      { name: "Ana Souza", dueCents: 48_000 },
    ]);
    const halves = [2640, 2640].map((amountCents) => ({ kind: "inss", amountCents }));
    const transfer = await start({ withholdings: halves });
    expect(transfer).toMatchObject({ grossCents: 48_000, netCents: 42_720, withholdings: [inss], shiftCount: 2 });
    expect(brCodeFields(transfer.pixCode.payload)["54"]).toBe("427.20");
    expect((await nurse.get(`/transfers/${transfer.id}`)).pixCode).toBeNull();
    expect((await manager.refusal("post", `/payouts/${payouts[0].id}/pix-code`)).code).toBe("payout_is_processing");

    await manager.post(`/transfers/${transfer.id}/payment`, { endToEndId: endToEndId() });
    expect(await standing()).toMatchObject(
      Array(2).fill({ status: "paid", amountCents: 24_000, transferCents: 42_720 }),
    );
    for (const { allocationId } of payouts)
      expect((await nurse.get(`/allocations/${allocationId}`)).status).toBe("paid");
    const told = (await noticesOf(nurse)).filter(({ notice }) => notice === "payout_paid");
    expect(told).toMatchObject([{ recordType: "transfer", body: expect.stringMatching(/427,20.* 2 /) }]);
  });

  test("bad orders are refused with their cause and change nothing, and two at once make one transfer", async () => {
    const { cast } = world;
    const [manager, stranger] = [await cast.manager(), await cast.manager()];
    await manager.put("/payments/rail", { rail: "pix_code" });
    const [hers, his] = await approvedDays(cast, manager, [[await cast.professional(), await cast.professional()]]);
    const order = (body, by = manager) => by.refusal("post", "/transfers", { payoutIds: [hers.id], ...body });
    expect(await order({ payoutIds: [hers.id, his.id] })).toMatchObject({ status: 422, code: "transfer_two_payees" });
    expect((await order({}, stranger)).status).toBe(404);
    expect(await order({ withholdings: [{ kind: "irrf", amountCents: 24_000 }] })).toMatchObject({
      status: 422,
      code: "withholdings_leave_nothing",
    });
    expect((await manager.get("/transfers")).items).toEqual([]);

    const answers = await Promise.all([1, 2].map(() => manager.send("post", "/transfers", { payoutIds: [hers.id] })));
    expect(answers.filter(({ status }) => status === 409)).toHaveLength(1);
    expect((await manager.get("/transfers")).items).toHaveLength(1);

    const other = await manager.post("/transfers", { payoutIds: [his.id] });
    const second = world.ctx.db
      .update(transferLines)
      .set({ payoutId: hers.id })
      .where(eq(transferLines.transferId, other.id));
    await expect(second).rejects.toMatchObject({ cause: { constraint: "transfer_lines_one_live" } });
  });

  test("people are listed by name across pages, also after the last one seen was paid", async () => {
    const { cast } = world;
    const manager = await cast.manager();
    await manager.put("/payments/rail", { rail: "pix_code" });
    const crew = await Promise.all(
      ["Zélia Reis", "Ângela Dias", "bruno Lima"].map((name) => cast.professional({ name })),
    );
    await approvedDays(cast, manager, [crew]);
    const first = await manager.get("/payments/payees?due=true&limit=1");
    expect(first).toMatchObject({ remaining: 3, items: [{ name: "Ângela Dias" }] });
    await manager.post("/transfers", { payoutIds: first.items[0].duePayoutIds });
    const rest = await manager.get(`/payments/payees?due=true&cursor=${first.nextCursor}`);
    expect(rest.items.map(({ name }) => name)).toEqual(["bruno Lima", "Zélia Reis"]);
    expect((await manager.get("/payments/payees?due=true&openCode=true")).items[0].hasOpenCode).toBe(true);
  });

  test("the date of payment is the bank's, from the id or as given, and never impossible", async () => {
    const { manager, start, standing } = await owed({ days: 1 });
    await world.cast.setClock("2027-12-29T10:00:00-03:00");
    const path = `/transfers/${(await start()).id}/payment`;
    await world.cast.setClock("2028-02-04T10:00:00-03:00");
    const body = { endToEndId: endToEndId("2027-12-30T23:30:00-03:00") };
    for (const [paidOn, code] of [
      ["2028-02-05", "paid_in_future"],
      ["2027-12-28", "paid_before_code"],
    ]) {
      expect(await manager.refusal("post", path, { ...body, paidOn })).toMatchObject({
        code,
        fields: { paidOn: expect.any(String) },
      });
    }
    expect((await manager.post(path, body)).paidOn).toBe("2027-12-30");
    expect((await manager.get("/payments/totals")).paid.cents).toBe(0);
    expect((await manager.get("/transfers?lately=true")).items).toEqual([]);

    await manager.put(path, { ...body, paidOn: "2028-01-20" });
    expect(await standing()).toMatchObject([{ paidOn: "2028-01-20" }]);
    expect((await manager.get("/payments/totals")).paid.cents).toBe(24_000);
    expect((await manager.get("/transfers?lately=true&month=2027-02")).items).toHaveLength(1);
  });
});

describe("pay days", () => {
  test("the automatic rail sends one transfer on the promised day, with the withholdings entered for it", async () => {
    const { manager, nurse, payoutIds } = await owed({ days: 3, rail: "automatic", terms: { every: "month", day: 5 } });
    await manager.put("/payments/terms", { every: "month", day: 20 });
    await manager.put("/payments/withholdings", { payoutIds, withholdings: [inss] });
    await world.cast.setClock("2027-03-04T23:59:00-03:00");
    expect((await nurse.get("/payments/next")).items).toMatchObject([
      { payDate: "2027-03-05", owedCents: 72_000, onTheWayCents: 0 },
    ]);
    expect((await manager.get("/payments/payees")).items).toMatchObject([
      { dueCents: 0, laterCents: 72_000, nextPayDate: "2027-03-05", withheldCents: 5280 },
    ]);

    await world.cast.controls.post("/pix", { pixKey: nurse.profile.pixKey, outcomes: ["transient", "refused_key"] });
    for (const time of ["00:00", "00:01"]) await world.cast.setClock(`2027-03-05T${time}:00-03:00`);
    const [refused] = (await manager.get("/transfers")).items;
    expect((await manager.get(`/transfers/${refused.id}`)).attempts).toHaveLength(2);
    await nurse.put("/me/pix-key", { pixKeyType: "email", pixKey: "nova@example.com", password });
    await world.cast.setClock("2027-03-05T00:02:00-03:00");
    expect(await transfers(world.cast)).toMatchObject([{ pixKey: "nova@example.com", amountCents: 66_720 }]);
  });

  test("a manual payer is told once on the day, is overdue 5 days later, and its record counts from that day", async () => {
    const { manager, nurse, pay, standing } = await owed({ days: 3, terms: { every: "month", day: 5 } });
    await world.cast.setClock("2027-03-10T23:00:00-03:00");
    expect((await standing())[0].overdue).toBe(false);
    await world.cast.setClock("2027-03-11T01:00:00-03:00");
    expect((await standing())[0].overdue).toBe(true);
    const told = (await noticesOf(manager)).filter(({ kind }) => kind === "payout");
    expect(told.map(({ notice }) => notice)).toEqual(["payout_overdue", "pay_day"]);
    await pay();
    expect(await nurse.get(`/organisations/${manager.organisation.id}/payment-record`)).toMatchObject({
      typicalMinutes: null,
      payDays: { count: 3, lateCount: 3, typicalDaysLate: 6 },
      overdueCount: 0,
    });
  });
});

describe("the payee", () => {
  test("a company is paid to its CNPJ key from the next transfer on, and an open code is withdrawn", async () => {
    const { manager, nurse, start } = await owed();
    const path = `/transfers/${(await start()).id}`;
    const wrong = await nurse.refusal("put", "/me/payee", {
      ...asCompany,
      company: { ...company, cnpj: "12ABC34501DE36" },
    });
    expect(wrong).toMatchObject({ status: 422, fields: { company: expect.stringContaining("CNPJ") } });
    expect((await nurse.refusal("put", "/me/payee", { ...asCompany, password: "wrong" })).status).toBe(403);
    await nurse.put("/me/payee", asCompany);
    expect(await manager.get(path)).toMatchObject({
      pixCode: null,
      keyReplaced: true,
      company: null,
      actions: ["record_outcome"],
    });
    expect((await noticesOf(manager))[0].notice).toBe("pix_code_withdrawn");

    await manager.post(`${path}/refusal`, { reason: "not_tried" });
    const fresh = await start();
    expect(fresh.company).toEqual({ ...company, cnpj: "12ABC34501DE35" });
    expect(brCodeFields(brCodeFields(fresh.pixCode.payload)["26"])["01"]).toBe("12ABC34501DE35");
  });

  test("an adapter is handed a CNPJ only if it asks for companies, and never as a CPF", async () => {
    const bank = world.ctx.gateways.pixRail;
    const { manager, nurse, payoutIds, standing } = await owed({
      rail: "automatic",
      terms: { every: "week", weekday: 1 },
    });
    await nurse.put("/me/payee", asCompany);
    bank.paysCompanies = false;
    onTestFinished(() => void (bank.paysCompanies = true));
    await world.cast.setClock("2027-02-15T08:00:00-03:00");
    expect(await standing()).toMatchObject(Array(2).fill({ automatic: false, next: { step: "pay" } }));
    expect((await manager.refusal("post", "/transfers", { payoutIds, rail: "automatic" })).code).toBe("rail_is_manual");

    bank.paysCompanies = true;
    await manager.post("/transfers", { payoutIds, rail: "automatic" });
    await world.cast.setClock("2027-02-15T08:00:00-03:00");
    expect(bank.moved).toMatchObject([{ payeeCnpj: "12ABC34501DE35", amountCents: 48_000 }]);
    expect(bank.moved[0]).not.toHaveProperty("payeeCpf");
  });
});

describe("challenges", () => {
  test("the manager replies and corrects a mistyped id, and she closes the case when she finds the money", async () => {
    const { manager, nurse, pay, standing } = await owed();
    const path = `/transfers/${(await pay()).id}`;
    await nurse.post(`${path}/not-received`, { reason: "No such id." });
    await manager.post(`${path}/replies`, { reason: "I mistyped it." });
    const providerRef = endToEndId();
    await manager.put(`${path}/payment`, { endToEndId: providerRef });
    expect(await nurse.get(path)).toMatchObject({
      providerRef,
      cases: [{ reason: "No such id." }],
      replies: [{ text: "I mistyped it." }],
    });
    expect(await standing()).toMatchObject(Array(2).fill({ providerRef, openCases: ["payout_not_received"] }));
    expect((await nurse.post(`${path}/received`)).openCases).toEqual([]);
  });

  test("a payment settled by file can be reported, and voiding it reopens every shift", async () => {
    const { manager, nurse, payouts, payoutIds, standing } = await owed({ rail: "bank_file" });
    const paid = { type: "paid", bankReference: "77" };
    const { id } = await filed(manager, payoutIds);
    await report(id, paid);
    await nurse.post(`/payouts/${payoutIds[1]}/not-received`, {});
    await decide("void");
    expect(await report(id, paid)).toBe("none");
    expect(await standing()).toMatchObject(Array(2).fill({ status: "pending", failureReason: "not_received" }));
    for (const { allocationId } of payouts)
      expect((await nurse.get(`/allocations/${allocationId}`)).status).toBe("approved");
  });

  test("what was wrongly withheld is owed again, even if it is more than one shift", async () => {
    const { manager, nurse, pay, standing } = await owed();
    const { id } = await pay({ withholdings: [inss, { kind: "other", amountCents: 30_000 }] });
    await nurse.post(`/transfers/${id}/withholding-challenge`, { reason: "I owe the clinic nothing." });
    await decide("lower_withholdings", { withholdings: [inss] });
    expect(await nurse.get(`/transfers/${id}`)).toMatchObject({ grossCents: 18_000, netCents: 12_720, shiftCount: 1 });
    expect((await standing()).map(({ status, amountCents }) => `${status} ${amountCents}`)).toEqual([
      "paid 18000",
      "pending 24000",
      "pending 6000",
    ]);
    expect((await manager.get("/payments/totals")).due.cents).toBe(30_000);
  });
});

test("a correction made while a code is open comes off the debt once the code is refused", async () => {
  const { manager, payouts, start, standing } = await owed();
  const { id } = await start();
  for (const [index, minutes] of [0, 360].entries()) {
    await transact(world.ctx, async (tx) => {
      const locked = await lockAllocation(tx, payouts[index].allocationId);
      await awardHours(tx, locked, { minutes, final: true }, { actorId: null, action: "hours_decided" });
    });
  }
  const overpaid = async () => (await manager.get("/allocations?overpaid=true")).items;
  expect(await overpaid()).toHaveLength(2);
  await manager.post(`/transfers/${id}/refusal`, { reason: "no_funds" });
  expect(await overpaid()).toEqual([]);
  expect(await standing()).toMatchObject([{ status: "pending", amountCents: 12_000 }]);
});

describe("what the bank says", () => {
  test("an unknown code about a voided file stops its shifts from being paid until a reviewer has looked", async () => {
    const { manager, payoutIds, standing } = await owed({ rail: "bank_file" });
    const { id } = await voidedFile(manager, payoutIds);
    await report(id, { type: "unclear", bankCode: "Q9" });
    expect((await manager.refusal("post", "/transfers", { payoutIds })).code).toBe("payout_is_failed");
    await decide("retry");
    expect(await standing()).toMatchObject(Array(2).fill({ next: { step: "pay" } }));
    // The money may have been given back, so a late "paid" goes to the reviewers and settles nothing.
    await report(id, { type: "paid" });
    expect(await standing()).toMatchObject(Array(2).fill({ status: "failed", openCases: ["payout_mismatch"] }));
  });

  test.each([
    { type: "paid", bankReference: "78" },
    { type: "rejected", reason: "refused_key", bankCode: "PJ" },
  ])("after a payment, %j opens one case and undoes nothing", async (evidence) => {
    const { manager, payoutIds, standing } = await owed({ rail: "bank_file" });
    const { id } = await filed(manager, payoutIds);
    await report(id, { type: "paid", bankReference: "77" });
    expect(await report(id, evidence)).toBe("contradicts");
    await decide("dismiss");
    expect(await report(id, evidence)).toBe("none");
    expect(await standing()).toMatchObject(Array(2).fill({ status: "paid", providerRef: "77", openCases: [] }));
  });

  test("an unknown code leaves the transfer on the way, and its case ends with the next clear answer", async () => {
    const { manager, payoutIds, standing } = await owed({ rail: "bank_file" });
    const { id } = await filed(manager, payoutIds);
    await report(id, { type: "unclear", bankCode: "Q9" });
    expect(await manager.get(`/payouts/${payoutIds[1]}`)).toMatchObject({
      status: "processing",
      openCases: ["payout_unconfirmed"],
      attempts: [{ status: "live", bankCode: "Q9" }],
    });
    await report(id, { type: "rejected", reason: "payer_fault", bankCode: "AP" });
    expect(await standing()).toMatchObject(
      Array(2).fill({ next: { step: "pay" }, failureReason: "payer_fault", openCases: [] }),
    );
  });

  test("a voided file that pays a shift already paid by code stops its other shift from being paid again", async () => {
    const { manager, payoutIds, pay, standing } = await owed({ rail: "bank_file" });
    const { id } = await voidedFile(manager, payoutIds);
    await pay({ payoutIds: [payoutIds[0]] });
    expect(await report(id, { type: "paid" })).toBe("paid_twice");
    expect(await standing()).toMatchObject([{ status: "paid" }, { next: { step: "review" } }]);
    await decide("confirm");
    expect((await manager.get("/transfers?status=paid")).items).toMatchObject(Array(2).fill({ grossCents: 24_000 }));
  });
});
