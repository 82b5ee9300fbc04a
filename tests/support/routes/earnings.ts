import {
  anyManager,
  anyProfessional,
  bothSides,
  eitherRole,
  manager,
  on,
  reviewer,
  type RouteTable,
} from "../route-samples";
import { bankAccount } from "../scene";

// prettier-ignore
export const table: RouteTable = {
  "get /bank-details": [anyManager],
  "put /bank-details": [anyManager, () => ({ body: bankAccount })],
  "get /bank-files": [anyManager],
  "post /bank-files": [manager, (s) => ({ body: { payoutIds: [s.pendingPayout.id] } })],
  "get /bank-files/:id": [manager, (s) => on(s.bankFile)],
  "get /bank-files/:id/remittance": [manager, (s) => on(s.bankFile)],
  "post /bank-files/:id/void": [manager, (s) => on(s.bankFile)],
  "post /bank-returns/preview": [anyManager, (s) => ({ file: s.bankReturn })],
  "post /bank-returns": [anyManager, (s) => ({ file: s.bankReturn })],
  "get /earnings": [anyProfessional],
  "get /earnings/export": [anyProfessional, () => ({ query: { year: 2027 } })],
  "get /earnings/statement": [anyProfessional, () => ({ query: { month: "2027-02" } })],
  "get /earnings/summary": [anyProfessional, () => ({ query: { year: 2027 } })],
  "get /statements": [anyManager, () => ({ query: { year: 2027 } })],
  "get /statements/export": [anyManager, () => ({ query: { month: "2027-02", format: "csv" } })],
  "get /history/calendar": [eitherRole, () => ({ query: { month: "2027-02" } })],
  "get /history/places": [eitherRole],
  "get /allocations/:id/receipt": [[...bothSides, ...reviewer], (s) => ({ ids: [s.missingPayout.allocationId] })],
  "get /allocations/:id/payouts": [[...bothSides, ...reviewer], (s) => ({ ids: [s.missingPayout.allocationId] })],
};
