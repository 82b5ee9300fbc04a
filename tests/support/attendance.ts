import { asc, eq } from "drizzle-orm";
import { history } from "@/drizzle/history";
import { notifications } from "@/drizzle/notifications";
import { fixAt } from "./cast";

/** A confirmed allocation on the usual shift, with short ways to act on it and to see what was recorded. */
export async function attending({ cast, ctx }, fields = {}) {
  const job = await cast.confirmed(fields);
  const { professional, allocation } = job;
  const path = `/allocations/${allocation.id}`;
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
