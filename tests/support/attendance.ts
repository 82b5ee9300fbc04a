import { asc, eq } from "drizzle-orm";
import { history } from "@/drizzle/history";
import { notifications } from "@/drizzle/notifications";
import { fixAt } from "./cast";

/** A confirmed allocation on the usual shift, with short ways to act on it and to see what was recorded. */
export async function attending({ cast, ctx }, fields = {}) {
  const job = await cast.confirmed(fields);
  const { professional, allocation } = job;
  const path = `/allocations/${allocation.id}` as const;
  return {
    ...job,
    path,
    checkIn: (body = fixAt()) => professional.post(`${path}/check-in`, body),
    checkOut: (body = fixAt()) => professional.post(`${path}/check-out`, body),
    refused: (route, body) => professional.refusal("post", `${path}/${route}`, body),
    ask: (kind, at) => professional.post(`${path}/time-requests`, { kind, at, reason: "No GPS in the basement" }),
    read: () => job.manager.get(path),
    async lines() {
      const own = eq(history.recordId, allocation.id);
      const lines = await ctx.db.select().from(history).where(own).orderBy(asc(history.id));
      return lines.slice(1).map(({ action }) => action);
    },
    async noticesOf(person) {
      const theirs = eq(notifications.userId, person.id);
      const all = await ctx.db.select().from(notifications).where(theirs).orderBy(asc(notifications.id));
      return all.filter(({ kind }) => kind === "attendance").map(({ notice }) => notice);
    },
  };
}

export const day = (time, daysLater = 0) => new Date(`2027-02-${10 + daysLater}T${time}-03:00`).toISOString();

/** The same for a shift of 08:00 to 16:00 that pays R$ 400, with the manager's and the reviewer's answers. */
export async function dayShift(world, fields = {}) {
  const job = await attending(world, { startsAt: day("08:00"), endsAt: day("16:00"), payCents: 40_000, ...fields });
  const { manager, allocation, path } = job;
  return {
    ...job,
    answer: ({ id }, verb) => manager.post(`/time-requests/${id}/${verb}`, { reason: "Not seen" }),
    approve: () => manager.post(`${path}/approve`),
    decide: async (minutes) =>
      (await world.cast.reviewer()).post(`/review/disputes/${allocation.id}/resolve`, {
        minutes,
        reason: "The ward's book",
      }),
    async payouts() {
      const { items } = await manager.get(`/payouts?allocationId=${allocation.id}`);
      return items.map(({ amountCents }) => amountCents).sort((a, b) => a - b);
    },
  };
}
