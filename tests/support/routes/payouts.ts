import { password } from "../cast";
import {
  anyManager,
  anyProfessional,
  bothSides,
  eitherRole,
  manager,
  on,
  professional,
  reason,
  reviewer,
  signedIn,
  type RouteTable,
} from "../route-samples";
import { endToEndId } from "../scene";

const pixKey = { pixKeyType: "email", pixKey: "new-key@example.com" };

// prettier-ignore
export const table: RouteTable = {
  "put /me/pix-key": [anyProfessional, () => ({ body: { ...pixKey, password } })],
  "post /review/cases/:id/payout-decision": [reviewer, (s) => on(s.payoutCase, { decision: "void", reason })],
  "get /payouts": [eitherRole],
  "get /payouts/:id": [[...bothSides, ...reviewer], (s) => on(s.missingPayout)],
  "post /payouts/:id/retry": [manager, (s) => on(s.shownPayout)],
  "post /payouts/:id/pix-code": [manager, (s) => on(s.pendingPayout)],
  "post /payouts/:id/pix-code/payment": [manager, (s) => on(s.shownPayout, { attemptId: s.shownPayout.attemptId, endToEndId: endToEndId(3) })],
  "post /payouts/:id/pix-code/refusal": [manager, (s) => on(s.shownPayout, { attemptId: s.shownPayout.attemptId, reason: "no_funds" })],
  "post /payouts/:id/not-received": [professional, (s) => on(s.paidPayout, { reason })],
  "get /payments/rail": [anyManager],
  "put /payments/rail": [anyManager, () => ({ body: { rail: "bank_file" } })],
  "get /payments/totals": [anyManager],
  "get /payments/payers": [anyProfessional],
  "get /organisations/:id/payment-record": [signedIn, (s) => on(s.manager.organisation)],
};
