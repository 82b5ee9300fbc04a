import type { TFunction } from "i18next";
import { stageOf } from "@/lib/allocation-times";
import type { Reminder } from "@/lib/device/notifier-types";
import type { Allocation } from "@/shared/contracts/allocations";
import { checkInOpensAt } from "@/shared/rules/check-in";

/** iOS keeps 64 scheduled notifications, and Android 50. The later ones are scheduled at a later opening. */
const scheduledAtMost = 40;
/** Enough for the device to be told before the time has passed, which it would refuse. */
const soonestMs = 5000;

/** A reminder when check-in opens and one at the end, for each step that is still to be taken. */
export function remindersFor(allocations: readonly Allocation[], now: Date, t: TFunction): Reminder[] {
  return allocations
    .flatMap((allocation) => {
      const { id, status, shift } = allocation;
      const schedule = { startsAt: new Date(shift.startsAt), endsAt: new Date(shift.endsAt) };
      const values = { site: shift.site.name, startsAt: shift.startsAt, timeZone: shift.site.timeZone };
      const remind = (step: "checkIn" | "checkOut", at: Date): Reminder => ({
        id: `${step}:${id}`,
        title: t(`notifications.reminders.${step}Title`),
        body: t(`notifications.reminders.${step}Body`, values),
        opens: { kind: "check_reminder", recordType: "allocation", recordId: id },
        inMs: at.getTime() - now.getTime(),
      });
      const leaving = remind("checkOut", schedule.endsAt);
      const stage = stageOf(allocation, now);
      if (stage === "expected" && status === "confirmed") return [remind("checkIn", checkInOpensAt(schedule)), leaving];
      return stage === "working" ? [leaving] : [];
    })
    .filter(({ inMs }) => inMs >= soonestMs)
    .sort((a, b) => a.inMs - b.inMs)
    .slice(0, scheduledAtMost);
}
