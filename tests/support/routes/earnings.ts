import {
  anyManager,
  anyProfessional,
  bothSides,
  eitherRole,
  manager,
  on,
  reason,
  reviewer,
  type RouteTable,
} from "../route-samples";
import { bankAccount } from "../scene";

/** The scene's file was downloaded on an earlier day, so the one to download is a new one. */
export async function arrange({ manager: payer, paidPayout }) {
  const { allocationId } = paidPayout;
  await payer.post(`/allocations/${allocationId}/extras`, { kind: "bonus", amountCents: 1000, reason });
  const [bonus] = (await payer.get(`/payouts?allocationId=${allocationId}&status=pending`)).items;
  const challenged = (await payer.get("/transfers?status=paid")).items.find(({ openCases }) => openCases.length > 0);
  return { unsentFile: await payer.post("/bank-files", { payoutIds: [bonus.id] }), receiptTransfer: challenged };
}

// prettier-ignore
export const table: RouteTable = {
  "get /bank-details": [anyManager],
  "put /bank-details": [anyManager, () => ({ body: bankAccount })],
  "get /bank-files": [anyManager],
  "post /bank-files": [manager, (s) => ({ body: { payoutIds: [s.pendingPayout.id] } })],
  "get /bank-files/:id": [manager, (s) => on(s.bankFile)],
  "get /bank-files/:id/remittance": [manager, (s) => on(s.unsentFile)],
  "post /bank-files/:id/replace": [manager, (s) => on(s.bankFile)],
  "post /bank-files/:id/void": [manager, (s) => on(s.bankFile)],
  "post /bank-returns/preview": [anyManager, (s) => ({ file: s.bankReturn })],
  "post /bank-returns": [anyManager, (s) => ({ file: s.bankReturn })],
  "get /earnings": [anyProfessional],
  "get /earnings/export": [anyProfessional, () => ({ query: { year: 2027 } })],
  "get /earnings/statement": [anyProfessional, () => ({ query: { month: "2027-02" } })],
  "get /earnings/summary": [anyProfessional, () => ({ query: { year: 2027 } })],
  "get /statements": [anyManager, () => ({ query: { year: 2027 } })],
  "get /statements/closing": [anyManager, () => ({ query: { month: "2027-02" } })],
  "get /statements/export": [anyManager, () => ({ query: { month: "2027-02", format: "csv" } })],
  "get /history/calendar": [eitherRole, () => ({ query: { month: "2027-02" } })],
  "get /history/places": [eitherRole],
  "get /transfers/:id/receipt": [[...bothSides, ...reviewer], (s) => on(s.receiptTransfer)],
  "get /allocations/:id/receipt": [[...bothSides, ...reviewer], (s) => ({ ids: [s.missingPayout.allocationId] })],
  "get /allocations/:id/payouts": [[...bothSides, ...reviewer], (s) => ({ ids: [s.missingPayout.allocationId] })],
};
