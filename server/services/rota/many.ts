// Acting on many shifts or applicants. Each is judged by the rule for one, and a refusal stops only itself.
import { and, eq, inArray } from "drizzle-orm";
import { shifts, type ShiftRow } from "@/drizzle/shifts";
import { idsOf } from "@/server/db/by-ids";
import { orgIdOf, type Actor } from "@/server/services/actor";
import { confirmApplication } from "@/server/services/applications/commands";
import { transact, type Context, type Transaction } from "@/server/services/context";
import { inviteToShifts, shiftRefusal, type Invited } from "@/server/services/invitations/offer";
import { callOffShift } from "@/server/services/posting/cancel";
import { openDrafts, publishRefusal } from "@/server/services/posting/publish";
import { holdSitesOf } from "@/server/services/posting/site";
import { found, Refused } from "@/server/services/refused";
import { namesOf } from "@/server/services/rota/read-rota";
import { holdActiveOrganisation } from "@/server/services/shifts/changes";
import { refreshScreens } from "@/server/services/signals";
import { textsIn } from "@/server/translator";
import type { Outcome } from "@/shared/contracts/rota";
import type { Cancellation } from "@/shared/contracts/shifts";
import type { Language } from "@/shared/locales/translator";
import { groupedBy } from "@/shared/rules/grouped";
import type { Refusal } from "@/shared/rules/refusal";
import { isUnderWay } from "@/shared/rules/schedule";
import { closedRefusal } from "@/shared/rules/vacancy";

interface Verdict {
  id: string;
  refusal?: Refusal;
  name?: string | null;
}

/** An id with no verdict is absent, or someone else's. */
function outcomeOf(ids: string[], verdicts: Verdict[], language: Language, invited: Invited[] = []): Outcome {
  const t = textsIn(language);
  // Without the context, a refusal about a credential would speak to the manager as if it were hers.
  const word = ({ code, details }: Refusal): string =>
    t(`refusals.${code}`, { replace: details, context: "applicant", defaultValue: code });
  const judged = new Set(idsOf(verdicts));
  const absent = ids.filter((id) => !judged.has(id)).map((id): Verdict => ({ id, refusal: { code: "not_found" } }));
  return {
    done: idsOf(verdicts.filter(({ refusal }) => !refusal)),
    invitations: invited.filter(({ refusal }) => !refusal).length,
    refused: [...verdicts, ...absent].flatMap(({ id, name = null, refusal }) =>
      refusal ? [{ id, name, code: refusal.code, message: word(refusal) }] : [],
    ),
  };
}

/** In the order of their ids, so that two managers with overlapping selections cannot deadlock. */
function lockOwnShifts(tx: Transaction, actor: Actor, shiftIds: string[]): Promise<ShiftRow[]> {
  const own = and(eq(shifts.orgId, orgIdOf(actor)), inArray(shifts.id, shiftIds));
  return tx.db.select().from(shifts).where(own).orderBy(shifts.id).for("no key update");
}

export function publishMany(
  ctx: Context,
  actor: Actor,
  { shiftIds, includeStarted }: { shiftIds: string[]; includeStarted: boolean },
  language: Language,
): Promise<Outcome> {
  return transact(ctx, async (tx) => {
    await holdActiveOrganisation(tx, actor);
    const sites = await holdSitesOf(tx, actor);
    const verdicts = (await lockOwnShifts(tx, actor, shiftIds)).map((shift) => {
      const started = !includeStarted && isUnderWay(shift, tx.now) ? ({ code: "shift_under_way" } as const) : undefined;
      const refusal =
        shift.status === "draft"
          ? (publishRefusal(found(sites.get(shift.siteId)), shift, tx.now)?.refusal ?? started)
          : closedRefusal(shift, tx.now);
      return { id: shift.id, shift, refusal };
    });
    const drafts = verdicts.filter(({ shift, refusal }) => shift.status === "draft" && !refusal);
    const invited = await openDrafts(
      tx,
      actor,
      drafts.map(({ shift }) => shift),
    );
    const missed = invited.filter(({ refusal }) => refusal);
    const names = await namesOf(
      tx,
      actor,
      missed.map(({ professionalId }) => professionalId),
    );
    const people = missed.map(({ shiftId, professionalId, refusal }) => ({
      id: shiftId,
      refusal,
      name: names.get(professionalId),
    }));
    return outcomeOf(shiftIds, [...verdicts, ...people], language, invited);
  });
}

export function cancelMany(
  ctx: Context,
  actor: Actor,
  { shiftIds, ...terms }: Cancellation & { shiftIds: string[] },
  language: Language,
): Promise<Outcome> {
  return transact(ctx, async (tx) => {
    const locked = await lockOwnShifts(tx, actor, shiftIds);
    const drafts = locked.filter(({ status }) => status === "draft");
    await tx.db.delete(shifts).where(inArray(shifts.id, idsOf(drafts)));
    const verdicts: Verdict[] = drafts.map(({ id }) => ({ id }));
    for (const shift of locked.filter(({ status }) => status !== "draft")) {
      verdicts.push({ id: shift.id, refusal: await callOffShift(tx, actor, shift, terms) });
    }
    refreshScreens(tx, { orgId: orgIdOf(actor) }, ["shifts"]);
    return outcomeOf(shiftIds, verdicts, language);
  });
}

/** Why an offer of one shift reached nobody. Of a whole team, it is no news that some are not free. */
function offerRefusal(answers: Invited[], toTeam: boolean): Refusal | undefined {
  if (answers.some(({ refusal }) => !refusal)) return undefined;
  if (!toTeam) return answers[0]?.refusal;
  const isOffered = answers.some(({ refusal }) => refusal?.code === "invitee_invited");
  return { code: isOffered ? "rota_already_offered" : "rota_nobody_free" };
}

export function offerMany(
  ctx: Context,
  actor: Actor,
  { shiftIds, professionalId }: { shiftIds: string[]; professionalId?: string },
  language: Language,
): Promise<Outcome> {
  return transact(ctx, async (tx) => {
    await holdActiveOrganisation(tx, actor);
    const locked = await lockOwnShifts(tx, actor, shiftIds);
    const offers = locked.map((shift) => ({ shift, to: professionalId ? [professionalId] : ("team" as const) }));
    const invited = await inviteToShifts(tx, actor, offers, { preConfirmed: true });
    const byShift = new Map(groupedBy(invited, ({ shiftId }) => shiftId).map((group) => [group[0].shiftId, group]));
    const verdicts = locked.map((shift) => ({
      id: shift.id,
      refusal: shiftRefusal(shift, tx.now) ?? offerRefusal(byShift.get(shift.id) ?? [], !professionalId),
    }));
    return outcomeOf(shiftIds, verdicts, language, invited);
  });
}

export function confirmMany(
  ctx: Context,
  actor: Actor,
  applicationIds: string[],
  language: Language,
): Promise<Outcome> {
  return transact(ctx, async (tx) => {
    await holdActiveOrganisation(tx, actor);
    const verdicts: Verdict[] = [];
    for (const id of new Set(applicationIds)) {
      try {
        // Each has a savepoint of its own, so one that is refused undoes nothing before it.
        await confirmApplication(tx, actor, id);
        verdicts.push({ id });
      } catch (error) {
        if (!(error instanceof Refused)) throw error;
        verdicts.push({ id, refusal: error.refusal });
      }
    }
    return outcomeOf(applicationIds, verdicts, language);
  });
}
