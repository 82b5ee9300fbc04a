import type { UseQueryResult } from "@tanstack/react-query";
import { usePages, useRead, useWrite, type Pages, type Write } from "@/hooks/requests";
import type { Answer } from "@/lib/api/call";
import * as contracts from "@/shared/contracts/teams";
import type { TeamStanding } from "@/shared/rules/team";

const refreshes = ["teams", "applications", "shifts"] as const;

export function useTeam(standing: TeamStanding = "member", search = ""): Pages<typeof contracts.listTeam> {
  const query = { standing, search: search || undefined, limit: 100 };
  // The team's phones are what a manager needs most when the connection is down.
  return usePages(contracts.listTeam, "teams", { query }, { offline: standing === "member" && !search });
}

export function useTeamPerson(id: string): UseQueryResult<contracts.TeamPerson> {
  return useRead(contracts.readTeamPerson, "teams", { params: { id } });
}

export function useSetTeamStanding(): Write<typeof contracts.setTeamStanding> {
  return useWrite(contracts.setTeamStanding, { refreshes });
}

export function useTeamLink(): UseQueryResult<Answer<typeof contracts.readTeamLink>> {
  return useRead(contracts.readTeamLink, "teams", {});
}

export function useCreateTeamLink(): Write<typeof contracts.createTeamLink> {
  return useWrite(contracts.createTeamLink, { refreshes: ["teams"] });
}

export function useRevokeTeamLink(): Write<typeof contracts.revokeTeamLink> {
  return useWrite(contracts.revokeTeamLink, { refreshes: ["teams"] });
}

export function useLinkedTeam(id: string): UseQueryResult<Answer<typeof contracts.previewTeamLink>> {
  return useRead(contracts.previewTeamLink, "teams", { params: { id } });
}

export function useJoinTeam(): Write<typeof contracts.joinTeam> {
  return useWrite(contracts.joinTeam, { refreshes: ["teams"] });
}

export function useMyTeams(): Pages<typeof contracts.listMyTeams> {
  return usePages(contracts.listMyTeams, "teams", {}, { offline: true });
}

export function useLeaveTeam(): Write<typeof contracts.leaveTeam> {
  return useWrite(contracts.leaveTeam, { refreshes });
}
