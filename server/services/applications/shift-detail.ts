import { and, eq, isNull } from "drizzle-orm";
import { professionals } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { applications } from "@/drizzle/applications";
import { shifts } from "@/drizzle/shifts";
import { given, prepared } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import { credentialsHeldBy, isBusy, slotRefusal, workedUnder } from "@/server/services/matching/standing";
import type { Context } from "@/server/services/context";
import { found } from "@/server/services/refused";
import { readShift } from "@/server/services/shifts/queries";
import type { ShiftView } from "@/shared/contracts/shifts";
import { distanceM } from "@/shared/rules/distance";
import type { Refusal } from "@/shared/rules/refusal";
import type { Point } from "@/shared/rules/vocabulary";

function wholePoint({ lat, lng }: { lat?: number | null; lng?: number | null }): Point | undefined {
  return lat == null || lng == null ? undefined : { lat, lng };
}

const standingWithShift = prepared((db) =>
  db
    .select({
      lat: professionals.homeLat,
      lng: professionals.homeLng,
      application: { id: applications.id, status: applications.status },
      allocationId: allocations.id,
      busy: isBusy(given("userId")),
    })
    .from(shifts)
    .leftJoin(professionals, eq(professionals.userId, given("userId")))
    .leftJoin(
      applications,
      and(eq(applications.shiftId, given("shiftId")), eq(applications.professionalId, given("userId"))),
    )
    .leftJoin(
      allocations,
      and(
        eq(allocations.shiftId, given("shiftId")),
        eq(allocations.professionalId, given("userId")),
        isNull(allocations.cancelledAt),
      ),
    )
    .where(eq(shifts.id, given("shiftId"))),
);

/** A shift, and for a professional where they stand with it. */
export async function readShiftDetail(
  ctx: Context,
  actor: Actor,
  shiftId: string,
  position: Partial<Point>,
): Promise<ShiftView> {
  const shift = await readShift(ctx, actor, shiftId);
  if (actor.role !== "professional") return shift;

  const [row] = await standingWithShift(ctx.db).execute({ shiftId, userId: actor.userId });
  const { application, allocationId, busy, ...home } = found(row);
  const held = await credentialsHeldBy(ctx, actor.userId);
  const origin = wholePoint(position) ?? wholePoint(home);
  const refusal: Refusal | undefined =
    application?.status === "declined"
      ? { code: "application_declined" }
      : slotRefusal(shift, held, ctx.clock.now(), busy);
  return {
    ...shift,
    distanceM: origin ? Math.round(distanceM(origin, shift.site.point)) : null,
    application,
    allocationId,
    refusal: allocationId ? null : (refusal ?? null),
    ...workedUnder(shift, held),
  };
}
