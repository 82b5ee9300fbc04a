import { generateCnpj } from "@brazilian-utils/brazilian-utils/generate-cnpj";
import { generateCpf } from "@brazilian-utils/brazilian-utils/generate-cpf";
import { fixAt, hospitalPoint, password, usualShift } from "./cast";
import { bankAccount, endToEndId, sceneTime, type Scene } from "./scene";

type Person = keyof Scene["people"];

/** A request that succeeds for the first person admitted. `ids` fill the path's parameters in order. */
export interface Sample {
  ids?: string[];
  query?: object;
  body?: object;
  file?: Buffer | string;
}

// Who is admitted is written here and not read from the contracts, so that a contract widened by mistake fails.
const professional: Person[] = ["professional"];
const manager: Person[] = ["manager"];
const reviewer: Person[] = ["reviewer"];
const bothSides = [...professional, ...manager];
const anyProfessional: Person[] = ["professional", "otherProfessional", "newProfessional"];
const anyManager: Person[] = ["manager", "otherManager", "newManager"];
const eitherRole = [...anyProfessional, ...anyManager];
const signedIn = [...eitherRole, ...reviewer];
const anyone: Person[] = ["nobody", "deleted", ...signedIn];

const reason = "Checked with the ward";
const terms = (s: Scene) => ({ ...usualShift, siteId: s.manager.site.id });
const site = { name: "Unidade Sul", address: "Rua Augusta, 500, São Paulo, SP", point: hospitalPoint, geofenceM: 300 };
const profile = { specialties: ["nursing"], radiusKm: 30, homePoint: hospitalPoint };
const pixKey = { pixKeyType: "email", pixKey: "new-key@example.com" };
const on = ({ id }, body?): Sample => ({ ids: [id], body });

/** Every route, who may use it on the scene's records, and a request that works. A new route needs one line. */
// prettier-ignore
export const routeTable: Record<string, [admitted: Person[], sample?: (s: Scene) => Sample]> = {
  "get /health": [anyone],
  "get /health/ready": [anyone],
  "get /openapi.json": [anyone],

  "post /auth/sign-up": [anyone, () => ({ body: { email: "new@example.com", password, role: "professional", name: "Eva Melo", phone: "11987654321" } })],
  "post /auth/sign-in": [anyone, (s) => ({ body: s.professional.account })],
  "post /auth/refresh": [anyone, (s) => ({ body: { refreshToken: s.professional.refreshToken } })],
  "post /auth/sign-out": [anyone, (s) => ({ body: { refreshToken: s.professional.refreshToken } })],
  "post /auth/forgot-password": [anyone, (s) => ({ body: { email: s.professional.email } })],
  "post /auth/reset-password": [anyone, (s) => ({ body: { email: s.professional.email, code: s.resetCode, password } })],
  "get /me": [signedIn],
  "put /me/password": [signedIn, () => ({ body: { password, newPassword: "outra-senha-2" } })],
  "get /me/data": [signedIn],
  "get /me/deletion": [signedIn],
  "delete /me": [["otherProfessional", ...signedIn], () => ({ body: { password } })],
  "patch /me": [signedIn, () => ({ body: { name: "Ana Souza", phone: "11912345678" } })],
  "post /me/professional": [anyProfessional.toReversed(), () => ({ body: { ...profile, ...pixKey, cpf: generateCpf() } })],
  "patch /me/professional": [anyProfessional, () => ({ body: profile })],
  "put /me/pix-key": [anyProfessional, () => ({ body: { ...pixKey, password } })],

  "post /credentials": [anyProfessional, (s) => ({ body: { councilType: "CRM", councilNumber: "54321", councilUf: "MG" }, file: s.photo })],
  "get /credentials": [anyProfessional],
  "get /credentials/:id/document": [[...professional, ...reviewer], (s) => on(s.pendingCredential)],
  "get /credentials/:id/documents/:documentId/page": [[...professional, ...reviewer], (s) => ({ ids: [s.pendingCredential.id, s.document.id] })],
  "get /review/credentials": [reviewer],
  "get /review/credential-counts": [reviewer],
  "get /review/credentials/:id": [reviewer, (s) => on(s.pendingCredential)],
  "post /review/credentials/:id/approve": [reviewer, (s) => on(s.pendingCredential, { check: { nameMatches: true, standing: "regular" }, specialties: ["nursing"] })],
  "post /review/credentials/:id/reject": [reviewer, (s) => on(s.pendingCredential, { reason })],
  "get /review/professionals": [reviewer],
  "get /review/professionals/:id": [reviewer, (s) => on(s.professional)],
  "post /review/professionals/:id/suspend": [reviewer, (s) => on(s.professional, { reason })],
  "post /review/professionals/:id/reinstate": [reviewer, (s) => on(s.suspended.professional, { reason })],
  "post /review/professionals/:id/recheck": [reviewer, (s) => on(s.professional, { reason })],
  "get /review/organisations": [reviewer],
  "post /review/organisations/:id/suspend": [reviewer, (s) => on(s.manager.organisation, { reason })],
  "post /review/organisations/:id/reinstate": [reviewer, (s) => on(s.suspended.manager.organisation, { reason })],

  "post /organisations": [anyManager.toReversed(), () => ({ body: { legalName: "Casa Serena Ltda", cnpj: generateCnpj() } })],
  "patch /organisations/:id": [manager, (s) => on(s.manager.organisation, { legalName: "Hospital Aurora SA" })],
  "post /sites": [anyManager, () => ({ body: site })],
  "get /sites": [anyManager],
  "get /sites/:id": [manager, (s) => on(s.manager.site)],
  "patch /sites/:id": [manager, (s) => on(s.manager.site, { name: "Aurora Centro", point: hospitalPoint })],
  "get /sites/:id/professionals": [manager, (s) => on(s.manager.site)],
  "get /managers": [anyManager],
  "delete /managers/:id": [manager, (s) => on(s.colleague)],
  "post /invites": [anyManager],
  "post /invites/accept": [anyManager.toReversed(), (s) => ({ body: { code: s.invite.code } })],
  "get /places/towns": [signedIn, () => ({ query: { name: "Campinas" } })],
  "get /places/at": [signedIn, () => ({ query: hospitalPoint })],
  "get /places/proposal": [anyManager, () => ({ query: { address: site.address } })],

  "post /shifts": [manager, (s) => ({ body: terms(s) })],
  "post /shift-series": [manager, (s) => ({ body: { ...terms(s), alsoOn: ["2027-02-20"], publish: true } })],
  "get /shifts": [anyProfessional],
  "get /shifts/:id": [[...anyProfessional, ...manager], (s) => on(s.openShift)],
  "put /shifts/:id": [manager, (s) => on(s.draft, { ...terms(s), version: s.draft.version })],
  "delete /shifts/:id": [manager, (s) => on(s.draft)],
  "post /shifts/:id/publish": [manager, (s) => on(s.draft)],
  "post /shifts/:id/cancel": [manager, (s) => on(s.appliedShift)],
  "post /shifts/:id/invitations": [manager, (s) => on(s.openShift, { professionalId: s.professional.id })],
  "get /organisation/shifts": [anyManager],
  "get /organisation/dashboard": [anyManager],

  "post /shifts/:id/applications": [anyProfessional, (s) => on(s.openShift)],
  "get /shifts/:id/applications": [manager, (s) => on(s.appliedShift)],
  "get /applications": [anyProfessional],
  "post /applications/:id/confirm": [manager, (s) => on(s.application)],
  "post /applications/:id/decline": [manager, (s) => on(s.application)],
  "post /applications/:id/withdraw": [professional, (s) => on(s.application)],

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

  "get /allocations/:id/ratings": [[...bothSides, ...reviewer], (s) => on(s.disputed)],
  "post /allocations/:id/ratings": [bothSides, (s) => on(s.checkedOut, { stars: 5, comment: reason })],
  "get /organisations/:id/ratings": [signedIn, (s) => on(s.manager.organisation)],
  "get /professionals/:id/ratings": [signedIn, (s) => on(s.professional)],

  "get /notifications": [signedIn],
  "get /notifications/unread": [signedIn],
  "post /notifications/read": [signedIn],
  "get /me/notification-choices": [signedIn],
  "put /me/notification-choices": [signedIn, () => ({ body: { mutedKinds: ["case"] } })],
  "put /me/push-token": [signedIn, () => ({ body: { pushToken: "device-1" } })],
};
