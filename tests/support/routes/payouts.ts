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
const withholdings = [{ kind: "inss", amountCents: 2640 }];
const onTransfer = ({ transferId }, body?) => on({ id: transferId }, body);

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
  "get /me/payee": [anyProfessional],
  "put /me/payee": [anyProfessional, () => ({ body: { company: { legalName: "Souza Saúde Ltda", cnpj: "12.ABC.345/01DE-35" }, ...pixKey, password } })],
  "get /transfers": [eitherRole],
  "post /transfers": [manager, (s) => ({ body: { payoutIds: [s.pendingPayout.id], withholdings } })],
  "get /transfers/:id": [[...bothSides, ...reviewer], (s) => onTransfer(s.missingPayout)],
  "post /transfers/:id/payment": [manager, (s) => onTransfer(s.shownPayout, { endToEndId: endToEndId(4), paidOn: "2027-02-10" })],
  "put /transfers/:id/payment": [manager, (s) => onTransfer(s.missingPayout, { endToEndId: endToEndId(5) })],
  "post /transfers/:id/refusal": [manager, (s) => onTransfer(s.shownPayout, { reason: "no_funds" })],
  "post /transfers/:id/not-received": [professional, (s) => onTransfer(s.paidPayout, { reason })],
  "post /transfers/:id/received": [professional, (s) => onTransfer(s.missingPayout)],
  "post /transfers/:id/withholding-challenge": [professional, (s) => onTransfer(s.paidPayout, { reason })],
  "post /transfers/:id/replies": [manager, (s) => onTransfer(s.missingPayout, { reason })],
  "post /transfers/:id/referral": [bothSides, (s) => onTransfer(s.silentPayout, { reason })],
  "get /review/cases/:id/transfer": [reviewer, (s) => on(s.payoutCase)],
  "put /payments/withholdings": [manager, (s) => ({ body: { payoutIds: [s.pendingPayout.id], withholdings } })],
  "get /payments/payees": [anyManager],
  "get /payments/payees/:id": [manager, (s) => on(s.professional)],
  "get /payments/next": [anyProfessional],
  "get /payments/terms": [anyManager],
  "put /payments/terms": [anyManager, () => ({ body: { every: "month", day: 5 } })],
  "get /payments/rail": [anyManager],
  "put /payments/rail": [anyManager, () => ({ body: { rail: "bank_file" } })],
  "get /payments/totals": [anyManager],
  "get /payments/payers": [anyProfessional],
  "get /organisations/:id/payment-record": [signedIn, (s) => on(s.manager.organisation)],
};
