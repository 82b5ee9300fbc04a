import { eq } from "drizzle-orm";
import { afterEach, expect, test, vi } from "vitest";
import { users } from "@/drizzle/accounts";
import { transferAttempts } from "@/drizzle/transfers";
import { transact } from "@/server/services/context";
import { applyOutcome } from "@/server/services/payouts/outcomes";
import { lockAttempt } from "@/server/services/payouts/lock";
import { password } from "../support/cast";
import { approved, endToEndId, transfers, voidedFile } from "../support/payouts";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
afterEach(() => {
  for (const call of ["ask", "send"]) world.ctx.gateways.pixRail[call].mockRestore?.();
});

const newKey = { pixKeyType: "email", pixKey: " Nova@Example.com ", password };
const report = (attemptId, outcome) =>
  transact(world.ctx, async (tx) => applyOutcome(tx, await lockAttempt(tx, attemptId), outcome, null));

async function openCases() {
  const reviewer = await world.cast.reviewer();
  const { items } = await reviewer.get("/review/cases");
  const decide = (body) =>
    reviewer.refusal("post", `/review/cases/${items[0].id}/payout-decision`, {
      reason: "Checked with the bank.",
      ...body,
    });
  return { kinds: items.map(({ kind }) => kind), decide };
}

/** A payout whose bank-file attempt was called off. */
async function withVoidedFile() {
  const job = await approved(world.cast, { rail: "bank_file" });
  return { ...job, filed: await voidedFile(job.manager, [job.payout.id]) };
}

test("an approved amount is paid once, and each side sees its own view", async () => {
  const { professional, manager, allocation, payout, path } = await approved(world.cast);
  const { pixKey } = professional.profile;
  expect(payout).toMatchObject({ status: "paid", amountCents: 24_000, pixKey: "p***@example.com", next: null });
  expect((await professional.get("/payouts")).items).toMatchObject([
    { status: "paid", pixKey, providerRef: expect.any(String) },
  ]);
  expect(await transfers(world.cast)).toMatchObject([
    { pixKey, amountCents: 24_000, id: expect.stringMatching(/^[A-Z\d]{20}$/) },
  ]);
  expect((await manager.get(`/allocations/${allocation.id}`)).status).toBe("paid");
  for (const stranger of [await world.cast.manager(), await world.cast.professional(), await world.cast.reviewer()]) {
    expect((await stranger.send("get", path)).status).toBe(404);
  }
  const count = async (query) => (await professional.get(`/payouts?${query}`)).items.length;
  expect(await count(`status=paid,failed&from=2027-02-10&to=2027-02-10&orgId=${manager.organisation.id}`)).toBe(1);
  for (const query of ["status=pending", "from=2027-02-11", "to=2027-02-09", `orgId=${professional.id}`])
    expect(await count(query)).toBe(0);
});

test("while processing, a retry and a new key leave the same id, the same key and one transfer", async () => {
  const { professional, manager, path, wait, payout } = await approved(world.cast, { outcomes: ["lost_request"] });
  expect(payout.status).toBe("processing");
  await manager.post(`${path}/retry`);
  await professional.put("/me/pix-key", newKey);
  expect(await manager.refusal("post", `${path}/pix-code`)).toMatchObject({
    status: 409,
    code: "payout_is_processing",
  });
  expect(await wait(1)).toMatchObject({ status: "paid", attempts: [{ id: payout.attempts[0].id }] });
  expect(await transfers(world.cast)).toMatchObject([
    { id: payout.attempts[0].id, pixKey: professional.profile.pixKey },
  ]);
});

test("a lost reply whose repeat is answered 'already exists' is looked up and paid once", async () => {
  const { wait, payout } = await approved(world.cast, { outcomes: ["lost_reply"] });
  expect(payout).toMatchObject({ status: "processing", failureReason: null });
  vi.spyOn(world.ctx.gateways.pixRail, "ask").mockResolvedValueOnce({ status: "not_found" });
  const send = vi.spyOn(world.ctx.gateways.pixRail, "send");
  expect(await wait(1)).toMatchObject({ status: "paid", attempts: [{ status: "paid" }] });
  expect(await send.mock.results[0].value).toEqual({ status: "already_exists" });
  expect(await transfers(world.cast)).toHaveLength(1);
});

test("silence is never failure, and the database refuses a second live attempt", async () => {
  const { wait } = await approved(world.cast, { outcomes: ["processing"] });
  await wait(60);
  expect(await wait(30 * 1440)).toMatchObject({ status: "processing", overdue: false, attempts: [{ status: "live" }] });
  const [live] = await world.ctx.db.select().from(transferAttempts);
  await expect(
    world.ctx.db.insert(transferAttempts).values({ ...live, id: "SECOND", number: 2 }),
  ).rejects.toMatchObject({
    cause: { constraint: "transfer_attempts_one_live" },
  });
});

test("a passing fault is retried after 1, 10 and 60 minutes, then opens one case that a reviewer can retry", async () => {
  const { wait } = await approved(world.cast, { outcomes: Array(4).fill("transient") });
  const tries = [];
  for (const minutes of [0.5, 0.5, 9, 1, 59, 1]) tries.push((await wait(minutes)).attempts.length);
  expect(tries).toEqual([1, 2, 2, 3, 3, 4]);
  expect(await wait(1440)).toMatchObject({
    status: "failed",
    failureReason: "passing_fault",
    next: { actor: "reviewer" },
  });
  const { kinds, decide } = await openCases();
  expect(kinds).toEqual(["payout_failed"]);
  expect((await decide({ decision: "dismiss" })).code).toBe("decision_does_not_fit");
  await decide({ decision: "retry" });
  expect((await decide({ decision: "retry" })).code).toBe("payout_case_closed");
  expect((await wait(0)).status).toBe("paid");
  expect(await transfers(world.cast)).toHaveLength(1);
});

test("a refused key is not retried, and its correction pays", async () => {
  const { professional, wait } = await approved(world.cast, { outcomes: ["refused_key"] });
  expect(await wait(120)).toMatchObject({
    status: "failed",
    failureReason: "refused_key",
    attempts: [{ bankCode: "AC03" }],
  });
  expect(await professional.refusal("put", "/me/pix-key", { ...newKey, password: "wrong" })).toMatchObject({
    status: 403,
  });
  expect((await professional.refusal("put", "/me/pix-key", { ...newKey, pixKeyType: "cpf" })).fields).toHaveProperty(
    "pixKey",
  );
  expect((await professional.put("/me/pix-key", newKey)).pixKey).toBe("nova@example.com");
  expect((await wait(0)).status).toBe("paid");
  expect(await transfers(world.cast)).toMatchObject([{ pixKey: "nova@example.com" }]);
  const notices = (await professional.get("/notifications")).items.map(({ notice }) => notice);
  expect(notices).toEqual(expect.arrayContaining(["payout_key_refused", "pix_key_changed", "payout_paid"]));
});

test("a key refused after it was already replaced goes straight to the new one", async () => {
  const { professional, wait } = await approved(world.cast, { outcomes: ["lost_request", "refused_key"] });
  await professional.put("/me/pix-key", newKey);
  expect((await wait(1)).status).toBe("paid");
  expect(await transfers(world.cast)).toMatchObject([{ pixKey: "nova@example.com" }]);
});

test("a lack of funds is the organisation's to fix", async () => {
  const { manager, path, payout, wait } = await approved(world.cast, { outcomes: ["no_funds"] });
  expect(payout).toMatchObject({ status: "pending", failureReason: "no_funds", next: { actor: "organisation" } });
  expect((await manager.get("/notifications")).items[0].notice).toBe("payout_no_funds");
  await manager.post(`${path}/retry`);
  expect((await wait(0)).status).toBe("paid");
});

test("a deleted payee's refused key opens a case, and the payee is hidden once paid", async () => {
  const { professional, wait } = await approved(world.cast, { outcomes: ["lost_request", "refused_key"] });
  await world.ctx.db
    .update(users)
    .set({ deletedAt: world.ctx.clock.now(), name: "" })
    .where(eq(users.id, professional.id));
  expect(await wait(1)).toMatchObject({ status: "failed", payee: { name: "Ana Souza" }, openCases: ["payout_failed"] });
  const { decide } = await openCases();
  expect((await decide({ decision: "set_key" })).fields).toHaveProperty("key");
  await decide({ decision: "set_key", key: { pixKeyType: "phone", pixKey: "(11) 98765-4321" } });
  expect(await wait(0)).toMatchObject({
    status: "paid",
    payee: { name: null },
    pixKey: null,
    attempts: [{ pixKey: null }, { pixKey: null }],
  });
  expect(await transfers(world.cast)).toMatchObject([{ pixKey: "+5511987654321" }]);
});

test("a voided file that comes back paid settles, calls off the open code, and no later message undoes it", async () => {
  const { manager, path, filed } = await withVoidedFile();
  await manager.post(`${path}/pix-code`);
  expect(await report(filed.id, { type: "paid" })).toBe("settles");
  expect(await report(filed.id, { type: "paid" })).toBe("none");
  expect(await report(filed.id, { type: "rejected", reason: "refused_key" })).toBe("contradicts");
  expect(await manager.get(path)).toMatchObject({
    status: "paid",
    pixCode: null,
    attempts: [{ status: "paid" }, { status: "voided" }],
  });
});

test("a voided file that comes back paid after another payment opens a case", async () => {
  const { manager, path, filed } = await withVoidedFile();
  const { attemptId } = (await manager.post(`${path}/pix-code`)).pixCode;
  await manager.post(`${path}/pix-code/payment`, { attemptId, endToEndId: endToEndId() });
  expect(await report(filed.id, { type: "paid" })).toBe("paid_twice");
  const { kinds, decide } = await openCases();
  expect(kinds).toEqual(["payout_mismatch"]);
  await decide({ decision: "dismiss" });
  expect(await report(filed.id, { type: "paid" })).toBe("none");
  expect(await manager.get(path)).toMatchObject({ status: "paid", openCases: [] });
});

test("an amount that differs holds the payout until a reviewer confirms it", async () => {
  const { manager, path, filed } = await withVoidedFile();
  expect(await report(filed.id, { type: "paid", amountCents: 23_900 })).toBe("amount_differs");
  expect((await manager.refusal("post", `${path}/pix-code`)).code).toBe("payout_is_failed");
  await (await openCases()).decide({ decision: "confirm" });
  expect(await manager.get(path)).toMatchObject({ status: "paid", openCases: [], attempts: [{ paidCents: 23_900 }] });
});
