import type { Refusal } from "@/shared/rules/refusal";

export const teamStandings = ["member", "blocked", "none"] as const;
export type TeamStanding = (typeof teamStandings)[number];

/** Applying with a `pre_confirmed` invitation confirms at once. With a `plain` one, a manager still decides. */
export const invitationKinds = ["plain", "pre_confirmed"] as const;
export type InvitationKind = (typeof invitationKinds)[number];

/** Where a professional stands with a shift. `declined` is their own no, and `turned_down` a manager's. */
export const shiftStandings = ["invited", "applied", "confirmed", "declined", "turned_down", "not_free"] as const;
export type ShiftStanding = (typeof shiftStandings)[number];

/** Why a team link that was not revoked admits nobody more. */
export function spentLinkRefusal(link: { usesLeft: number; expiresAt: Date }, now: Date): Refusal | undefined {
  if (link.usesLeft === 0) return { code: "team_link_used_up" };
  return now >= link.expiresAt ? { code: "team_link_expired" } : undefined;
}
