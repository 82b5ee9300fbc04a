import type { Actor } from "@/server/services/actor";
import { candidacyRefusal, readCandidacy } from "@/server/services/applications/candidacy";
import type { Context } from "@/server/services/context";
import { fitOf } from "@/server/services/matching/own-hours";
import { credentialsHeldBy, workedUnder } from "@/server/services/matching/standing";
import { notFound } from "@/server/services/refused";
import { readShift } from "@/server/services/shifts/queries";
import type { ShiftView } from "@/shared/contracts/shifts";
import { distanceM } from "@/shared/rules/distance";
import type { Refusal } from "@/shared/rules/refusal";
import type { Point } from "@/shared/rules/vocabulary";

function wholePoint({ lat, lng }: { lat?: number | null; lng?: number | null }): Point | undefined {
  return lat == null || lng == null ? undefined : { lat, lng };
}

/** A shift, and for a professional where they stand with it. */
export async function readShiftDetail(
  ctx: Context,
  actor: Actor,
  shiftId: string,
  position: Partial<Point>,
): Promise<ShiftView> {
  const shift = await readShift(ctx, actor, shiftId);
  if (actor.role !== "professional") return shift;

  const candidacy = await readCandidacy(ctx, shiftId, actor.userId);
  const { application, allocation, invitation } = candidacy;
  const own = application?.status === "confirmed" ? allocation : null;
  if (candidacy.team === "blocked" && !own) throw notFound();
  const held = await credentialsHeldBy(ctx, actor.userId);
  const origin = wholePoint(position) ?? wholePoint({ lat: candidacy.homeLat, lng: candidacy.homeLng });
  const refusal: Refusal | undefined =
    application?.status === "declined"
      ? { code: "application_declined" }
      : candidacyRefusal(candidacy, held, actor.role, ctx.clock.now());
  return {
    ...shift,
    distanceM: origin ? Math.round(distanceM(origin, shift.site.point)) : null,
    application,
    allocationId: own?.id ?? null,
    payDate: (own ?? shift).payDate,
    invitation,
    refusal: own ? null : (refusal ?? null),
    ...fitOf(shift, candidacy.hours),
    ...workedUnder(shift, held),
  };
}
