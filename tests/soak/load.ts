import assert from "node:assert/strict";
import type { PixSimulator } from "@/server/gateways/pix/simulator";
import type { LiveCast } from "../support/live-cast";

const rivalsForASlot = 3;
const bankMishaps = { 3: ["lost_reply"], 7: ["lost_request"] };

/** Everything that a server has acknowledged, to be looked for afterwards. */
export const newLedger = () => ({ userIds: [], credentialIds: [], applicationIds: [], ratingIds: [], jobs: [] });
export type Ledger = ReturnType<typeof newLedger>;

/** One shift from posting to rating. Every applicant is confirmed at once for its single slot. */
async function runJob(cast: LiveCast, { manager, reviewer, rivals, disputed }, ledger: Ledger) {
  const shift = await cast.shiftUnderWay(manager);
  await rivals[0].get("/shifts");
  const applications = await Promise.all(rivals.map((rival) => rival.post(`/shifts/${shift.id}/applications`)));
  ledger.applicationIds.push(...applications.map(({ id }) => id));

  const answers = await Promise.all(applications.map(({ id }) => manager.send("post", `/applications/${id}/confirm`)));
  assert.deepEqual(answers.map(({ body }) => body.code ?? "confirmed").sort(), [
    "confirmed",
    ...rivals.slice(1).map(() => "shift_full"),
  ]);
  const winner = answers.findIndex(({ status }) => status === 200);
  const [professional] = rivals.splice(winner, 1);

  const worked = await cast.workHalfAnHour(professional, answers[winner].body);
  const path = `/allocations/${worked.id}`;
  if (disputed) await manager.post(`${path}/dispute`, { reason: "Arrived later", agreedMinutes: 10 });
  const { amountCents } = await (disputed
    ? reviewer.post(`/review/disputes/${worked.id}/resolve`, { minutes: 20, reason: "The gate's log" })
    : manager.post(`${path}/approve`));
  const ratings = await Promise.all([manager, professional].map((side) => side.post(`${path}/ratings`, { stars: 5 })));

  ledger.ratingIds.push(...ratings.map(({ id }) => id));
  const { id, checkInAt, checkOutAt } = worked;
  ledger.jobs.push({
    id,
    shiftId: shift.id,
    checkInAt,
    checkOutAt,
    amountCents,
    payouts: disputed ? 2 : 1,
    professional,
  });
}

/** One organisation that fills shift after shift, each with a newly verified professional, until told to stop. */
export async function runOrganisation(
  cast: LiveCast,
  cnpj,
  reviewer,
  bank: PixSimulator,
  ledger: Ledger,
  stop: AbortSignal,
) {
  const manager = await cast.manager({ cnpj });
  ledger.userIds.push(manager.id);
  const rivals = [];
  for (let round = 0; !stop.aborted; round++) {
    while (rivals.length < rivalsForASlot) {
      const professional = await cast.professional();
      ledger.userIds.push(professional.id);
      const mishaps = bankMishaps[ledger.credentialIds.push(professional.credential.id) % 10];
      if (mishaps) bank.script(professional.profile.pixKey, mishaps);
      rivals.push(professional);
    }
    await runJob(cast, { manager, reviewer, rivals, disputed: round % 4 === 1 }, ledger);
  }
}
