import { generateCnpj } from "@brazilian-utils/brazilian-utils/generate-cnpj";
import { generateCpf } from "@brazilian-utils/brazilian-utils/generate-cpf";
import { hospitalPoint } from "../cast";
import {
  anyManager,
  anyProfessional,
  manager,
  on,
  professional,
  reason,
  reviewer,
  signedIn,
  type RouteTable,
} from "../route-samples";

const site = { name: "Unidade Sul", address: "Rua Augusta, 500, São Paulo, SP", point: hospitalPoint, geofenceM: 300 };
const profile = { specialties: ["nursing"], radiusKm: 30, homePoint: hospitalPoint };
const pixKey = { pixKeyType: "email", pixKey: "new-key@example.com" };

// prettier-ignore
export const table: RouteTable = {
  "post /me/professional": [anyProfessional.toReversed(), () => ({ body: { ...profile, ...pixKey, cpf: generateCpf() } })],
  "patch /me/professional": [anyProfessional, () => ({ body: profile })],
  "post /credentials": [anyProfessional, (s) => ({ body: { councilType: "CRM", councilNumber: "54321", councilUf: "MG" }, file: s.photo })],
  "delete /credentials/:id": [professional, (s) => on(s.pendingCredential)],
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
  "post /organisations/:id/appeal": [manager, (s) => on(s.manager.organisation, { reason })],
  "post /sites": [anyManager, () => ({ body: site })],
  "get /sites": [anyManager],
  "get /sites/:id": [manager, (s) => on(s.manager.site)],
  "patch /sites/:id": [manager, (s) => on(s.manager.site, { name: "Aurora Centro", point: hospitalPoint })],
  "get /managers": [anyManager],
  "delete /managers/:id": [manager, (s) => on(s.colleague)],
  "post /invites": [anyManager],
  "post /invites/accept": [anyManager.toReversed(), (s) => ({ body: { code: s.invite.code } })],
  "get /places/towns": [signedIn, () => ({ query: { name: "Campinas" } })],
  "get /places/at": [signedIn, () => ({ query: hospitalPoint })],
  "get /places/proposal": [anyManager, () => ({ query: { address: site.address } })],
};
