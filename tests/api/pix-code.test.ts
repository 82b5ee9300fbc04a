import { isValidPixPayload } from "@brazilian-utils/brazilian-utils/is-valid-pix-payload";
import { expect, test } from "vitest";
import { password, usualShift } from "../support/cast";
import { approved, brCodeFields, endToEndId, scanQr, transfers } from "../support/payouts";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const day = 1440;

async function owed(fields = {}) {
  const job = await approved(world.cast, { rail: "pix_code", ...fields });
  const open = async () => (await job.manager.post(`${job.path}/pix-code`)).pixCode;
  const pay = async (id = endToEndId()) =>
    job.manager.refusal("post", `${job.path}/pix-code/payment`, {
      attemptId: (await open()).attemptId,
      endToEndId: id,
    });
  const refuse = async (reason) =>
    job.manager.post(`${job.path}/pix-code/refusal`, { attemptId: (await open()).attemptId, reason });
  const record = () => job.professional.get(`/organisations/${job.manager.organisation.id}/payment-record`);
  return { ...job, open, pay, refuse, record };
}

function pictureOf(rows) {
  const modules = rows.flatMap((row, y) =>
    [...row].map((dark, x) => (dark === "1" ? `M${x + 4} ${y + 4}h1v1h-1z` : "")),
  );
  const side = rows.length + 8;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${side * 5}" height="${side * 5}" viewBox="0 0 ${side} ${side}"><rect width="${side}" height="${side}" fill="white"/><path d="${modules.join("")}"/></svg>`,
  );
}

test.each([
  ["cpf", "11987654374"],
  ["phone", "+5511987654374"],
  ["email", `${"a".repeat(64)}@example.com`],
  ["random", "123e4567-e12b-12d1-a456-426655440000"],
])("the QR code for a %s key decodes to that key and the exact amount", async (pixKeyType, pixKey) => {
  const professional = await world.cast.professional({
    name: "Maria da Conceição Araújo Guimarães",
    pixKeyType,
    pixKey,
  });
  const code = await (await owed({ professional, payCents: 37_500, minutes: 618 })).open();
  const scanned = await scanQr(pictureOf(code.qrRows));
  expect(scanned).toBe(code.payload);
  expect(isValidPixPayload(scanned)).toBe(true);
  const fields = brCodeFields(scanned);
  expect([brCodeFields(fields["26"])["01"], fields["54"], brCodeFields(fields["62"])["05"]]).toEqual([
    pixKey,
    "321.88",
    code.attemptId,
  ]);
});

test("a code opens once, says by whom, and is hidden once recorded", async () => {
  const { manager, professional, path, payout, open } = await owed();
  expect(payout).toMatchObject({ status: "pending", pixCode: null, next: { step: "pay" } });
  const [first, second] = await Promise.all([open(), open()]);
  expect(second).toEqual(first);
  expect(await professional.get(path)).toMatchObject({
    status: "processing",
    pixCode: null,
    attempts: [{ startedByName: "Marcos Lima" }],
  });
  const id = endToEndId();
  const body = { attemptId: first.attemptId, endToEndId: `ID da transação: ${id}\n` };
  await manager.post(`${path}/pix-code/payment`, body);
  expect(await manager.post(`${path}/pix-code/payment`, body)).toMatchObject({
    status: "paid",
    providerRef: id,
    pixCode: null,
  });
  expect(await manager.post(`${path}/pix-code/payment`, { ...body, endToEndId: endToEndId() })).toMatchObject({
    providerRef: id,
    openCases: ["payout_mismatch"],
  });
  expect(await transfers(world.cast)).toEqual([]);

  const other = await owed({ startsAt: "2027-02-12T19:00:00-03:00", endsAt: "2027-02-13T07:00:00-03:00" });
  expect(await other.pay(id.toUpperCase())).toMatchObject({ status: 409, code: "end_to_end_used" });
  expect((await other.manager.send("post", `${path}/pix-code`)).status).toBe(404);
});

test("a passing fault returns to the list three times, then goes to a reviewer", async () => {
  const { refuse } = await owed();
  expect((await refuse("not_tried")).status).toBe("pending");
  for (let fault = 0; fault < 3; fault++) expect((await refuse("passing_fault")).next.step).toBe("pay");
  expect(await refuse("passing_fault")).toMatchObject({ status: "failed", openCases: ["payout_failed"] });
});

test("choosing the automatic rail sends what is owed", async () => {
  const { manager, wait } = await owed();
  await manager.put("/payments/rail", { rail: "automatic" });
  expect((await wait(0)).status).toBe("paid");
});

test("a reviewer voids a payment that never arrived, and confirms the next", async () => {
  const { manager, professional, allocation, path, pay, record, wait } = await owed();
  const reviewer = await world.cast.reviewer();
  const dispute = async (decision, reason) => {
    await professional.post(`${path}/not-received`, {});
    expect((await professional.post(`${path}/not-received`, {})).status).toBe("paid");
    const [matter] = (await reviewer.get("/review/cases")).items;
    return reviewer.post(`/review/cases/${matter.id}/payout-decision`, { decision, reason });
  };
  expect((await professional.refusal("post", `${path}/not-received`, {})).code).toBe("not_recorded_by_hand");
  await pay();
  await wait(15 * day);
  expect(await dispute("void", "The receipt is for someone else.")).toMatchObject({
    status: "pending",
    paidAt: null,
    overdue: true,
  });
  expect((await manager.get(`/allocations/${allocation.id}`)).status).toBe("approved");
  expect(await record()).toMatchObject({ voidedCount: 1, overdueCount: 1 });
  for (const side of [manager, professional]) {
    expect(JSON.stringify(await side.get(`/allocations/${allocation.id}/timeline`))).toContain(
      "The receipt is for someone else.",
    );
  }
  await pay();
  expect(await dispute("confirm", "It is on the statement.")).toMatchObject({ status: "paid", reportable: false });
  expect((await professional.refusal("post", `${path}/not-received`, {})).code).toBe("payment_confirmed");
});

test("after 14 days of its own delay an organisation is reminded, and cannot publish until it pays", async () => {
  const { manager, professional, wait, pay, refuse } = await owed();
  await wait(10 * day);
  await refuse("refused_key");
  await wait(20 * day);
  await professional.put("/me/pix-key", { pixKeyType: "email", pixKey: "nova@example.com", password });
  expect((await wait(4 * day)).overdue).toBe(false);
  expect((await wait(1)).overdue).toBe(true);
  await wait(60);
  expect((await manager.get("/notifications")).items.filter(({ notice }) => notice === "payout_overdue")).toHaveLength(
    1,
  );
  expect(await manager.get("/payments/totals")).toMatchObject({
    overdue: { count: 1, cents: 24_000 },
    pending: { cents: 24_000 },
    paid: { cents: 0 },
  });

  const times = { startsAt: "2027-04-10T19:00:00-03:00", endsAt: "2027-04-11T07:00:00-03:00" };
  const draft = await manager.post("/shifts", { ...usualShift, ...times, siteId: manager.site.id });
  expect(await manager.refusal("post", `/shifts/${draft.id}/publish`)).toMatchObject({
    status: 409,
    code: "payouts_overdue",
  });
  await pay();
  expect((await manager.post(`/shifts/${draft.id}/publish`)).status).toBe("open");
});

test("the payment record is new until three payouts, then gives their median", async () => {
  const manager = await world.cast.manager();
  const typical = [];
  for (const [date, minutes] of [
    [10, 60],
    [12, 600],
    [14, 120],
  ]) {
    const job = await owed({
      manager,
      startsAt: `2027-02-${date}T07:00:00-03:00`,
      endsAt: `2027-02-${date}T19:00:00-03:00`,
    });
    await job.wait(minutes);
    await job.pay();
    typical.push((await job.record()).typicalMinutes);
  }
  expect(typical).toEqual([null, null, 120]);
});
