import { and, count, eq, isNull } from "drizzle-orm";
import { users } from "@/drizzle/accounts";
import { notifications, shiftInvitations } from "@/drizzle/notifications";
import { sites } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { inRoundOf } from "@/server/services/alerts/rounds";
import type { Context } from "@/server/services/context";
import { weighOffers } from "@/server/services/invitations/offer";
import { standingsWith } from "@/server/services/invitations/prospects";
import { found } from "@/server/services/refused";
import { nameSeenBy, phoneSeenBy } from "@/server/services/visibility/person";
import { siteLabel, siteLabelColumns } from "@/server/services/visibility/site";
import type { readShiftReach as reachContract } from "@/shared/contracts/offers";
import type { Written } from "@/shared/contracts/route";

type Reach = Written<typeof reachContract, "output">;

async function listInvitees(ctx: Context, actor: Actor, shiftId: string): Promise<Reach["invitees"]> {
  const invited = await ctx.db
    .select({
      id: users.id,
      name: nameSeenBy(actor),
      phone: phoneSeenBy(actor, ctx.clock.now()),
      preConfirmedBy: shiftInvitations.preConfirmedBy,
      sentAt: shiftInvitations.sentAt,
      openedAt: shiftInvitations.openedAt,
    })
    .from(shiftInvitations)
    .innerJoin(users, eq(users.id, shiftInvitations.professionalId))
    .where(and(eq(shiftInvitations.shiftId, shiftId), isNull(users.deletedAt)));
  const standings = await standingsWith(ctx, shiftId, invited);
  return invited
    .map((one) => ({ ...one, preConfirmed: one.preConfirmedBy !== null, standing: standings.get(one.id) ?? "invited" }))
    .sort((a, b) => (a.name ?? "").localeCompare(b.name ?? "", "pt-BR"));
}

export async function readShiftReach(ctx: Context, actor: Actor, shiftId: string): Promise<Reach> {
  const own = and(eq(shifts.id, shiftId), eq(shifts.orgId, orgIdOf(actor)));
  const atSite = ctx.db
    .select({ shift: shifts, site: siteLabelColumns })
    .from(shifts)
    .innerJoin(sites, eq(sites.id, shifts.siteId));
  const { shift, site } = found((await atSite.where(own))[0]);
  const alerts = await ctx.db
    .select({ told: count(), opened: count(notifications.openedAt) })
    .from(notifications)
    .where(and(inRoundOf(shift.id), eq(notifications.kind, "urgent_shift")));
  const members = await weighOffers(ctx, shift.orgId, [{ shift, to: "team" }], { preConfirmed: true });
  const uninvited = members.filter(({ refusal }) => !refusal).length;
  const invited = members.filter(({ refusal }) => refusal?.code === "invitee_invited").length;
  return {
    publicSite: siteLabel(site),
    invitees: await listInvitees(ctx, actor, shift.id),
    alerts: onlyRow(alerts),
    team: { members: members.length, free: invited + uninvited, uninvited },
  };
}
