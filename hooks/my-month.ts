import { addDays } from "date-fns/addDays";
import { useAllocations } from "@/hooks/allocations";
import { useOpenApplications } from "@/hooks/applications";
import { useCurrentAllocations } from "@/hooks/attendance";
import { useBusyHours } from "@/hooks/busy-hours";
import type { Allocation } from "@/shared/contracts/allocations";
import type { Application } from "@/shared/contracts/applications";
import { busyWithin } from "@/shared/rules/busy-hours";
import { monthRange } from "@/shared/rules/months";
import { scheduleOf, siteDate, type Schedule } from "@/shared/rules/schedule";

export interface BusySpell extends Schedule {
  date: string;
  timeZone: string;
}

interface MyMonth {
  query: ReturnType<typeof useAllocations>;
  allocations: Allocation[];
  applications: Application[];
  busy: BusySpell[];
}

/** A professional's shifts, waiting applications and busy hours in a month. Shifts still to come show with no signal. */
export function useMyMonth(month: string): MyMonth {
  const { from, to } = monthRange(month);
  const query = useAllocations({ from, to, order: "asc", limit: 100 }, { offline: true });
  const current = useCurrentAllocations().items;
  const currentIds = new Set(current.map(({ id }) => id));
  // The current list is always kept fresh, so a saved month is not believed about what is still confirmed.
  const closed = query.items.filter(({ id, status }) => !currentIds.has(id) && status !== "confirmed");
  // A day wider than the month, whichever zone its dates are in.
  const span = { startsAt: new Date(from), endsAt: addDays(new Date(to), 2) };
  return {
    query,
    allocations: [...closed, ...current].filter(
      ({ shift, status }) => shift.siteDate.startsWith(month) && status !== "cancelled" && status !== "no_show",
    ),
    applications: useOpenApplications().items.filter(({ available }) => available),
    busy: useBusyHours().items.flatMap(({ timeZone, ...hours }) =>
      busyWithin({ ...hours, ...scheduleOf(hours) }, span).map((spell) => ({
        ...spell,
        timeZone,
        date: siteDate(spell.startsAt, timeZone),
      })),
    ),
  };
}
