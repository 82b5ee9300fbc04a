import { expect, test } from "vitest";
import { formWith } from "../support/cast";
import { endToEndId } from "../support/payouts";
import { upgradedRelease } from "../support/released";

test("payments that the first release left in flight can be finished", { timeout: 180_000 }, async () => {
  const { cast, ctx, people, ids, now, bankReturn } = await upgradedRelease();
  const { manager, professional, reviewer } = people;
  const payout = (id) => manager.get(`/payouts/${id}`);

  const shown = await payout(ids.shownPayout);
  expect(shown.pixCode.attemptId).toBe(ids.shownAttempt);
  expect(Date.parse(shown.next.at) - Date.parse(shown.createdAt)).toBe(14 * 86_400_000);
  const receipt = { attemptId: ids.shownAttempt, endToEndId: endToEndId() };
  expect((await manager.post(`/payouts/${shown.id}/pix-code/payment`, receipt)).status).toBe("paid");

  const { lines } = await manager.post("/bank-returns", formWith({}, "file", bankReturn));
  expect(lines).toMatchObject([{ result: "settles" }]);

  const { transferId, amountCents, providerRef, paidOn } = await payout(ids.paidPayout);
  expect(await professional.get(`/transfers/${transferId}`)).toMatchObject({
    status: "paid",
    grossCents: amountCents,
    netCents: amountCents,
    providerRef,
    paidOn,
    actions: ["report_not_received"],
  });

  const missing = (await reviewer.get("/review/cases")).items.find(({ kind }) => kind === "payout_not_received");
  await reviewer.post(`/review/cases/${missing.id}/payout-decision`, { decision: "void", reason: "It never left." });
  const again = await manager.post("/transfers", { payoutIds: [ids.missingPayout, ids.pendingPayout] });
  expect(again.payouts).toHaveLength(2);

  const [atBank] = (await people.processing.get("/payouts")).items;
  await cast.setClock(Date.parse(now) + 3_600_000);
  const { status, attempts } = await people.processing.get(`/payouts/${atBank.id}`);
  expect([status, attempts.length]).toEqual(["paid", 1]);
  expect(ctx.gateways.pixRail.moved.map(({ id }) => id)).toContain(attempts[0].id);
});
