import { fixAt } from "../cast";
import {
  anyManager,
  bothSides,
  eitherRole,
  manager,
  on,
  professional,
  reason,
  reviewer,
  type RouteTable,
} from "../route-samples";
import { sceneTime } from "../scene";

// prettier-ignore
export const table: RouteTable = {
  "get /allocations": [eitherRole],
  "get /allocations/:id": [[...bothSides, ...reviewer], (s) => on(s.disputed)],
  "get /allocations/:id/timeline": [[...bothSides, ...reviewer], (s) => on(s.disputed)],
  "get /allocations/:id/cases": [[...bothSides, ...reviewer], (s) => on(s.disputed)],
  "post /allocations/:id/release": [manager, (s) => on(s.arriving, { reason })],
  "post /allocations/:id/check-in": [professional, (s) => on(s.arriving, fixAt())],
  "post /allocations/:id/check-out": [professional, (s) => on(s.checkedIn, fixAt())],
  "post /allocations/:id/time-requests": [professional, (s) => on(s.checkedIn, { kind: "check_out", at: sceneTime, reason })],
  "get /time-requests": [eitherRole],
  "post /time-requests/:id/confirm": [manager, (s) => on(s.timeRequest)],
  "post /time-requests/:id/decline": [manager, (s) => on(s.timeRequest, { reason })],
  "get /approvals/summary": [anyManager],
  "post /approvals": [anyManager, (s) => ({ body: s.hoursBatch })],
  "post /allocations/:id/approve": [manager, (s) => on(s.checkedOut)],
  "post /allocations/:id/dispute": [manager, (s) => on(s.checkedOut, { reason, agreedMinutes: 30 })],
  "post /allocations/:id/dispute/accept": [professional, (s) => on(s.disputed)],
  "post /allocations/:id/answers": [bothSides, (s) => on(s.disputed, { answer: reason })],
  "post /allocations/:id/contest": [professional, (s) => on(s.checkedOut, { reason })],
  "get /review/cases": [reviewer],
  "get /review/cases/:id": [reviewer, (s) => on(s.payoutCase)],
  "post /review/disputes/:allocationId/resolve": [reviewer, (s) => on(s.disputed, { minutes: 30, reason })],
  "post /time-requests/:id/withdraw": [professional, (s) => on(s.timeRequest)],
  "post /allocations/:id/extras": [bothSides.toReversed(), (s) => on(s.checkedOut, { kind: "bonus", amountCents: 5000, reason })],
  "get /extras": [eitherRole],
  "post /extras/:id/accept": [[...manager, ...reviewer], (s) => on(s.overtime, { amountCents: 5000, reason })],
  "post /extras/:id/decline": [[...manager, ...reviewer], (s) => on(s.overtime, { reason })],
  "post /allocations/:id/overpayment": [manager, (s) => on(s.overpaid, { outcome: "returned", reason })],
};

/** Overtime that is asked for on disputed hours, and a payment that left before a late check-out halved its hours. */
export async function arrange({ manager, professional, people }, { cast }) {
  const at = (time) => `2027-02-10T${time}:00-03:00`;
  const between = async (start, end) => {
    await cast.setClock(at("00:00"));
    return { manager, professional, startsAt: at(start), endsAt: at(end) };
  };
  const { allocation: long } = await cast.worked({ ...(await between("03:00", "04:00")), minutes: 90 });
  const overtime = await professional.post(`/allocations/${long.id}/extras`, {
    kind: "overtime",
    amountCents: 12_000,
    reason,
  });
  await manager.post(`/allocations/${long.id}/dispute`, { reason });

  const { allocation: overpaid } = await cast.confirmed(await between("05:00", "06:00"));
  const path = `/allocations/${overpaid.id}`;
  await cast.setClock(at("05:00"));
  await professional.post(`${path}/check-in`, fixAt());
  await cast.setClock(sceneTime);
  await manager.post(`/payouts/${(await manager.post(`${path}/approve`)).payoutToPayId}/pix-code`);
  await professional.post(`${path}/check-out`, fixAt(undefined, { capturedAt: at("05:30"), sentAt: sceneTime }));
  await people.reviewer.post(`/review/disputes/${overpaid.id}/resolve`, { minutes: 30, reason });
  return { overtime, overpaid };
}
