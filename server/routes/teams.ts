import { serve } from "@/server/http/serve";
import { leaveTeam, listMyTeams, setTeamStanding } from "@/server/services/cover/membership";
import { addBusyHours, listBusyHours, removeBusyHours } from "@/server/services/teams/busy-hours";
import { createTeamLink, joinTeam, previewTeamLink, readTeamLink, revokeTeamLink } from "@/server/services/teams/links";
import { listTeam, readTeamPerson } from "@/server/services/teams/people";
import * as busy from "@/shared/contracts/busy-hours";
import * as teams from "@/shared/contracts/teams";

export const teamRoutes = [
  serve(teams.listTeam, ({ ctx, actor, query }) => listTeam(ctx, actor, query)),
  serve(teams.readTeamPerson, ({ ctx, actor, params }) => readTeamPerson(ctx, actor, params.id)),
  serve(teams.setTeamStanding, ({ ctx, actor, params, body }) => setTeamStanding(ctx, actor, params.id, body.standing)),
  serve(teams.readTeamLink, ({ ctx, actor }) => readTeamLink(ctx, actor)),
  serve(teams.createTeamLink, ({ ctx, actor, body }) => createTeamLink(ctx, actor, body.uses)),
  serve(teams.revokeTeamLink, ({ ctx, actor }) => revokeTeamLink(ctx, actor)),
  serve(teams.previewTeamLink, ({ ctx, actor, params }) => previewTeamLink(ctx, actor, params.id)),
  serve(teams.joinTeam, ({ ctx, actor, params }) => joinTeam(ctx, actor, params.id)),
  serve(teams.listMyTeams, ({ ctx, actor }) => listMyTeams(ctx, actor)),
  serve(teams.leaveTeam, ({ ctx, actor, params }) => leaveTeam(ctx, actor, params.id)),
  serve(busy.listBusyHours, ({ ctx, actor }) => listBusyHours(ctx, actor)),
  serve(busy.addBusyHours, ({ ctx, actor, body }) => addBusyHours(ctx, actor, body)),
  serve(busy.removeBusyHours, ({ ctx, actor, params }) => removeBusyHours(ctx, actor, params.id)),
];
