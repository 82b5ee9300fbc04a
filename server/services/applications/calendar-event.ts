import { ICalCalendar, ICalCalendarMethod, ICalEventStatus } from "ical-generator";
import { eq } from "drizzle-orm";
import { allocations } from "@/drizzle/allocations";
import { sites } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import { onlyRow } from "@/server/db/database";
import type { Actor } from "@/server/services/actor";
import { readAllocation } from "@/server/services/allocations/queries";
import type { Context } from "@/server/services/context";
import { siteLabel } from "@/server/services/visibility/site";
import { textsIn } from "@/server/translator";
import type { Language } from "@/shared/locales/translator";

/** The format allows no control character in a text but the escaped line break. */
const asText = (typed: string): string => typed.replace(/\r\n?/g, "\n").replace(/[^\P{Cc}\n]/gu, " ");

/** An iCalendar file for an allocation. Opening a later one replaces the event, or cancels it after a release. */
export async function calendarEvent(
  ctx: Context,
  actor: Actor,
  id: string,
  language: Language,
): Promise<Record<"content" | "contentType" | "fileName", string>> {
  const { shift, cancelledAt } = await readAllocation(ctx, actor, id);
  const versions = onlyRow(
    await ctx.db
      .select({ shift: shifts.version, site: sites.version })
      .from(allocations)
      .innerJoin(shifts, eq(shifts.id, allocations.shiftId))
      .innerJoin(sites, eq(sites.id, allocations.siteId))
      .where(eq(allocations.id, id)),
  );
  const t = textsIn(language);
  const { site, organisation, specialty, payCents, payDate } = shift;
  const pay = payDate ? t("calendar.event.paidOn", { payCents, payDate }) : t("calendar.event.pay", { payCents });
  const calendar = new ICalCalendar({ prodId: "//Plantonista//Shifts//PT", method: ICalCalendarMethod.PUBLISH });
  calendar.createEvent({
    id: `${id}@plantonista`,
    // Each of the three only ever rises.
    sequence: versions.shift - 1 + (versions.site - 1) + (cancelledAt ? 1 : 0),
    status: cancelledAt ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    stamp: ctx.clock.now(),
    start: shift.startsAt,
    end: shift.endsAt,
    // Calendars are synced and shared, so a patient's name stays out, as it does of notices.
    summary: asText(t("calendar.event.title", { site: siteLabel(site) })),
    location: asText(site.address),
    description: asText([t(`common.specialty.${specialty}`), organisation.legalName, pay].join("\n")),
  });
  const fileName = `plantao-${shift.siteDate}.ics`;
  return { content: `${calendar.toString()}\r\n`, contentType: "text/calendar; charset=utf-8", fileName };
}
