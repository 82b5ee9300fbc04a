import assert from "node:assert/strict";
import type { Transfer } from "@/server/gateways/pix/automatic-rail";
import type { Ledger } from "./load";

const byId = (a, b) => a.id.localeCompare(b.id);
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

/** The database must hold exactly what was acknowledged, no less and no more, and the bank must have paid exactly that. */
export async function audit(rows, ledger: Ledger, transfers: Transfer[]) {
  const expectIds = async (query, ids) =>
    assert.deepEqual((await rows(query)).map(({ id }) => id).sort(), ids.toSorted(), query);
  await expectIds("select id from users where role <> 'reviewer'", ledger.userIds);
  await expectIds("select id from credentials where status = 'approved'", ledger.credentialIds);
  await expectIds("select id from credentials", ledger.credentialIds);
  await expectIds(
    "select id from shifts",
    ledger.jobs.map(({ shiftId }) => shiftId),
  );
  await expectIds("select id from applications", ledger.applicationIds);
  await expectIds("select id from ratings", ledger.ratingIds);
  await expectIds(
    "select id from shifts s where taken > slots or taken <> (select count(*) from allocations where shift_id = s.id)",
    [],
  );
  await expectIds(
    "select id from transfer_attempts where status = 'paid'",
    transfers.map(({ id }) => id),
  );

  const stored = await rows(`select a.id, a.status, check_in_at, check_out_at, count(p.id)::int as payouts,
    sum(p.amount_cents)::int as owed from allocations a left join payouts p on p.allocation_id = a.id group by a.id`);
  const acknowledged = ledger.jobs.map(({ id, checkInAt, checkOutAt, amountCents, payouts }) => ({
    id,
    status: "paid",
    check_in_at: new Date(checkInAt),
    check_out_at: new Date(checkOutAt),
    payouts,
    owed: amountCents,
  }));
  assert.deepEqual(stored.sort(byId), acknowledged.sort(byId));

  for (const { id, amountCents, professional } of ledger.jobs) {
    const received = transfers.filter(({ pixKey }) => pixKey === professional.profile.pixKey);
    assert.equal(
      sum(received.map((transfer) => transfer.amountCents)),
      amountCents,
      `money moved for allocation ${id}`,
    );
  }
  const [{ count }] = await rows("select count(*)::int from transfer_lines where live");
  assert.equal(count, sum(ledger.jobs.map(({ payouts }) => payouts)));
}
