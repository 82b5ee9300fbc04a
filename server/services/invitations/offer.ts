import { eq, sql } from "drizzle-orm";
import { shiftInvitations } from "@/drizzle/notifications";
import { organisations } from "@/drizzle/organisations";
import type { ShiftRow } from "@/drizzle/shifts";
import { idsOf } from "@/server/db/by-ids";
import { onlyRow } from "@/server/db/database";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { sendNoticeInRound } from "@/server/services/alerts/rounds";
import type { Context, Transaction } from "@/server/services/context";
import { credentialsOf, type HeldCredential } from "@/server/services/credentials/held";
import { readProspects, type Pair, type Prospect } from "@/server/services/invitations/prospects";
import type { Message } from "@/server/services/notifications/send-notice";
import { aboutShift } from "@/server/services/shifts/changes";
import { refreshScreens } from "@/server/services/signals";
import { memberIds } from "@/server/services/teams/standing";
import { coverageRefusal } from "@/shared/rules/coverage";
import { groupedBy } from "@/shared/rules/grouped";
import type { Refusal } from "@/shared/rules/refusal";
import { isUrgent } from "@/shared/rules/schedule";
import { closedRefusal, fullRefusal } from "@/shared/rules/vacancy";

export interface Offer {
  shift: ShiftRow;
  /** Professionals' ids, or the whole team. */
  to: string[] | "team";
}

interface OfferTerms {
  preConfirmed: boolean;
  /** Tell those who already hold the invitation again, as when the slot has reopened. */
  renew?: boolean;
}

export interface Invited extends Pair {
  /** Why this person was not invited to this shift. Absent when they were. */
  refusal?: Refusal;
}

/** Why nobody at all can be invited to the shift. */
export function shiftRefusal(shift: ShiftRow, now: Date): Refusal | undefined {
  if (shift.status === "draft") return { code: "invitation_needs_publishing" };
  return closedRefusal(shift, now) ?? fullRefusal(shift);
}

function personRefusal(
  shift: ShiftRow,
  prospect: Prospect | undefined,
  held: HeldCredential[],
  { preConfirmed, renew }: OfferTerms,
): Refusal | undefined {
  if (prospect?.team === "blocked") return { code: "invitee_blocked" };
  // A stranger whom a search would not show is answered as absent.
  if (!prospect || !(prospect.listed || prospect.team === "member")) return { code: "not_found" };
  if (prospect.application === "confirmed") return { code: "invitee_confirmed" };
  if (prospect.application === "declined") return { code: "invitee_turned_down" };
  // A pre-confirmed invitation is still news to an applicant: it lets her take the slot herself.
  if (prospect.application === "applied" && !preConfirmed) return { code: "invitee_applied" };
  if (prospect.declinedAt) return { code: "invitee_declined" };
  const unfit = coverageRefusal(held, shift.specialty, shift.siteDate);
  if (unfit) return unfit;
  if (!prospect.free) return { code: "not_free" };
  const holdsAsMuch = prospect.invitedAt && (prospect.preConfirmedBy || !preConfirmed);
  return holdsAsMuch && !renew ? { code: "invitee_invited" } : undefined;
}

const keyOf = ({ shiftId, professionalId }: Pair): string => `${shiftId} ${professionalId}`;

/** Who of those named could be invited, were there a free slot. It changes nothing. */
export async function weighOffers(
  ctx: Context,
  orgId: string,
  offers: Offer[],
  terms: OfferTerms,
): Promise<(Invited & { shift: ShiftRow })[]> {
  const team = offers.some(({ to }) => to === "team") ? await memberIds(ctx, orgId) : [];
  const named = offers.flatMap(({ shift, to }) =>
    (to === "team" ? team : to).map((professionalId) => ({ shift, shiftId: shift.id, professionalId })),
  );
  const pairs = [...new Map(named.map((pair) => [keyOf(pair), pair])).values()];
  if (pairs.length === 0) return [];
  const prospects = new Map((await readProspects(ctx, pairs)).map((prospect) => [keyOf(prospect), prospect]));
  const held = await credentialsOf(ctx, [...new Set(pairs.map((pair) => pair.professionalId))]);
  return pairs.map((pair) => ({
    ...pair,
    refusal: personRefusal(pair.shift, prospects.get(keyOf(pair)), held.get(pair.professionalId) ?? [], terms),
  }));
}

async function storeInvitations(tx: Transaction, pairs: Pair[], preConfirmedBy: string | null): Promise<void> {
  const professionalIds = sql.param(pairs.map((pair) => pair.professionalId));
  const shiftIds = sql.param(pairs.map((pair) => pair.shiftId));
  await tx.db
    .insert(shiftInvitations)
    .select(
      sql`select pair.*, ${tx.now.toISOString()}::timestamptz, ${preConfirmedBy}::uuid, null, null
        from unnest(${professionalIds}::uuid[], ${shiftIds}::uuid[]) as pair`,
    )
    .onConflictDoUpdate({
      target: [shiftInvitations.professionalId, shiftInvitations.shiftId],
      set: { sentAt: tx.now, preConfirmedBy, openedAt: null },
    });
}

async function messageFor(tx: Transaction, offered: ShiftRow[], preConfirmed: boolean): Promise<Message> {
  const first = offered.reduce((a, b) => (a.startsAt <= b.startsAt ? a : b));
  const about = { kind: "application_update", ...(await aboutShift(tx, first)) } as const;
  if (offered.length === 1) return { ...about, notice: preConfirmed ? "shift_offered" : "invited_to_apply" };
  const { organisation } = onlyRow(
    await tx.db
      .select({ organisation: organisations.legalName })
      .from(organisations)
      .where(eq(organisations.id, first.orgId)),
  );
  return {
    kind: about.kind,
    notice: "shifts_offered",
    recordType: "organisation",
    recordId: first.orgId,
    payload: { organisation, shifts: offered.length, startsAt: first.startsAt, timeZone: about.payload?.timeZone },
  };
}

/**
 * Invites people to the organisation's own shifts, which the caller has locked. Each person gets one notice, however
 * many shifts they are offered. It answers for every shift and person, and throws for none.
 */
export async function inviteToShifts(
  tx: Transaction,
  actor: Actor,
  offers: Offer[],
  terms: OfferTerms,
): Promise<Invited[]> {
  const orgId = orgIdOf(actor);
  const weighed = (await weighOffers(tx, orgId, offers, terms)).map((one) => ({
    ...one,
    refusal: shiftRefusal(one.shift, tx.now) ?? one.refusal,
  }));
  const sent = weighed.filter(({ refusal }) => !refusal);
  if (sent.length > 0) {
    await storeInvitations(tx, sent, terms.preConfirmed ? actor.userId : null);
    const people = groupedBy(sent, (one) => one.professionalId).map((theirs) => ({
      id: theirs[0].professionalId,
      offered: theirs.map((one) => one.shift),
    }));
    for (const alike of groupedBy(people, ({ offered }) => idsOf(offered).join())) {
      const [{ offered }] = alike;
      // An invitation sent weeks ahead must not spare anyone the alert, should the shift become urgent.
      const inRound = offered.filter((shift) => terms.renew || isUrgent(shift, tx.now));
      await sendNoticeInRound(tx, idsOf(inRound), idsOf(alike), await messageFor(tx, offered, terms.preConfirmed));
    }
    refreshScreens(tx, { orgId }, ["applications", "shifts"]);
  }
  return weighed.map(({ shift, ...invited }) => invited);
}
