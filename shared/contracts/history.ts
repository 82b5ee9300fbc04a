import { z } from "zod";
import { listAllocations } from "@/shared/contracts/allocations";
import { calendarMonth, id, pageOf } from "@/shared/contracts/fields";
import { payout } from "@/shared/contracts/payouts";
import { route } from "@/shared/contracts/route";
import { ratingTargets } from "@/shared/rules/rating";

/** `missed` is no-shows and cancellations; `ahead` is confirmed or running. */
const calendarDay = z.object({ date: z.string(), worked: z.int(), ahead: z.int(), missed: z.int() });
export type CalendarDay = z.output<typeof calendarDay>;

export const readCalendar = route({
  method: "get",
  path: "/history/calendar",
  summary: "The caller's allocations, or their organisation's, counted for each day of a month",
  role: ["professional", "org_manager"],
  query: listAllocations.query
    .pick({ status: true, orgId: true, siteId: true, specialty: true })
    .extend({ month: calendarMonth }),
  output: z.object({ days: z.array(calendarDay) }),
});

export const readHistoryPlaces = route({
  method: "get",
  path: "/history/places",
  summary: "What history can be filtered by: a professional's organisations, or an organisation's sites",
  role: ["professional", "org_manager"],
  output: z.object({ places: z.array(z.object({ id, name: z.string() })) }),
});

export const readAllocationPayouts = route({
  method: "get",
  path: "/allocations/:id/payouts",
  summary: "An allocation's payouts, oldest first",
  role: "signed_in",
  output: pageOf(payout),
});

export const readAllocationRatings = route({
  method: "get",
  path: "/allocations/:id/ratings",
  summary: "The ratings that an allocation's two sides gave",
  role: "signed_in",
  output: z.object({
    ratings: z.array(z.object({ targetType: z.enum(ratingTargets), stars: z.int(), comment: z.string().nullable() })),
  }),
});
