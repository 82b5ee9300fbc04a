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
};
