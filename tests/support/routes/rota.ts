import { anyManager, type RouteTable } from "../route-samples";

const period = { date: "2027-02-12", span: "week" };
const file = "Data;Horário;Função;Valor\n20/03/2027;07:00-19:00;Enfermeira;450\n";
const answers = { month: "2027-03", payCents: 45_000, legend: '{"D": "07:00-19:00"}' };

// prettier-ignore
export const table: RouteTable = {
  "get /rota": [anyManager, () => ({ query: period })],
  "get /rota/export": [anyManager, () => ({ query: { ...period, format: "xlsx" } })],
  "get /rota/applicants": [anyManager],
  "post /rota/copies": [anyManager, () => ({ body: { ...period, rhythm: "weekdays", withPeople: true } })],
  // Another organisation's ids are refused one by one, as absent, inside an answer of 200.
  "post /rota/publish": [anyManager, (s) => ({ body: { shiftIds: [s.draft.id] } })],
  "post /rota/cancel": [anyManager, (s) => ({ body: { shiftIds: [s.draft.id, s.openShift.id] } })],
  "post /rota/offers": [anyManager, (s) => ({ body: { shiftIds: [s.openShift.id], professionalId: s.professional.id } })],
  "post /rota/confirmations": [anyManager, (s) => ({ body: { applicationIds: [s.application.id] } })],
  "post /rota-imports/preview": [anyManager, () => ({ file, body: answers })],
  "post /rota-imports": [anyManager, () => ({ file, body: answers })],
};
