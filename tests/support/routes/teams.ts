import { anyManager, anyProfessional, manager, on, professional, reason, type RouteTable } from "../route-samples";

const otherJob = { repeat: "weekly", date: "2027-06-01", startTime: "07:00", endTime: "19:00", weekdays: [2, 4] };

export async function arrange({ manager, professional }, { cast }) {
  await manager.put(`/team/${professional.id}`, { standing: "member" });
  const hours = { startsAt: "2027-02-26T07:00:00-03:00", endsAt: "2027-02-26T19:00:00-03:00" };
  const offeredShift = await cast.publishedShift(manager, hours);
  await manager.post(`/shifts/${offeredShift.id}/team-offer`);
  return {
    offeredShift,
    teamLink: await manager.post("/team-link"),
    busyEntry: (await professional.post("/me/busy-hours", otherJob)).items[0],
  };
}

const offered = (s) => ({ body: { shiftIds: [s.offeredShift.id] } });

// prettier-ignore
export const table: RouteTable = {
  "get /team": [anyManager, () => ({ query: { standing: "member", search: "a" } })],
  "get /team/:id": [manager, (s) => on(s.professional)],
  "put /team/:id": [manager, (s) => on(s.professional, { standing: "blocked" })],
  "get /team-link": [anyManager],
  "post /team-link": [anyManager, () => ({ body: { uses: 5 } })],
  "delete /team-link": [anyManager],
  "get /team-links/:id": [anyProfessional, (s) => on(s.teamLink)],
  "post /team-links/:id/join": [anyProfessional, (s) => on(s.teamLink)],
  "get /me/teams": [anyProfessional],
  "delete /me/teams/:id": [professional, (s) => on(s.manager.organisation)],
  "get /me/busy-hours": [anyProfessional],
  "post /me/busy-hours": [anyProfessional, () => ({ body: { ...otherJob, weekdays: [6] } })],
  "delete /me/busy-hours/:id": [professional, (s) => on(s.busyEntry)],
  "post /allocations/:id/absence": [professional, (s) => on(s.arriving, { reason })],
  "delete /allocations/:id/absence": [professional, (s) => on(s.arriving)],
  "get /absences": [anyManager],
  "post /allocations/:id/release": [manager, (s) => on(s.arriving, { reason, offerToTeam: true, cancellationCents: 5000 })],
  "post /shifts/:id/team-offer": [manager, (s) => on(s.openShift)],
  "post /shifts/:id/invitations/withdraw": [manager, (s) => on(s.offeredShift, { professionalId: s.professional.id })],
  "get /shifts/:id/reach": [manager, (s) => on(s.offeredShift)],
  "get /offers": [anyProfessional],
  "post /offers/take": [anyProfessional, (s) => ({ body: { shifts: [{ id: s.offeredShift.id, version: 1 }] } })],
  "post /offers/decline": [anyProfessional, offered],
  "post /offers/opened": [anyProfessional, offered],
};
