import { z } from "zod";
import { id, instant, pageOf } from "@/shared/contracts/fields";
import { route } from "@/shared/contracts/route";
import { allocationFlags, roles } from "@/shared/rules/vocabulary";

export const timelineLine = z.object({
  id,
  action: z.string(),
  /** Worded by Accept-Language. */
  text: z.string(),
  /** Null for what the server did by itself. */
  actorRole: z.enum(roles).nullable(),
  happenedAt: instant,
  /** Later than `happenedAt` for an event that waited on a phone. */
  arrivedAt: instant,
  distanceM: z.number().nullable(),
  accuracyM: z.number().nullable(),
  flags: z.array(z.enum(allocationFlags)),
  refusal: z.string().nullable(),
  note: z.string().nullable(),
});
export type TimelineLine = z.output<typeof timelineLine>;

export const readTimeline = route({
  method: "get",
  path: "/allocations/:id/timeline",
  summary: "All that happened to an allocation, the same for both sides and the reviewer, in order of arrival",
  role: "signed_in",
  output: pageOf(timelineLine),
});
