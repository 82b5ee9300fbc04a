import { eq, sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { expect, test } from "vitest";
import { applications } from "@/drizzle/applications";
import { shifts } from "@/drizzle/shifts";
import { withCompiledRows } from "@/server/db/row-mapper";

const rows = [
  ["a", "2027-02-10 22:00:00+00", "7", "b", "applied", "b", 3],
  ["c", "2027-02-11 22:00:00+00", null, null, null, null, 1],
];
const db = drizzle({ client: { query: async () => ({ rows }) } as never });

const prepare = () =>
  db
    .select({
      id: shifts.id,
      shift: { startsAt: shifts.startsAt, 'odd "name"': sql`count(*)`.mapWith(Number).as("counted") },
      application: { id: applications.id, status: applications.status },
      mixed: { applicationId: applications.id, slots: shifts.slots },
    })
    .from(shifts)
    .leftJoin(applications, eq(applications.shiftId, shifts.id))
    .prepare("rows");

test("compiled rows are Drizzle's own: nested, decoded, and null for a join that found nothing", async () => {
  const compiled = withCompiledRows(prepare());
  expect(compiled).toHaveProperty("customResultMapper", expect.any(Function));
  const answer = await compiled.execute();
  expect(answer).toEqual(await prepare().execute());
  expect(answer).toMatchObject([
    { shift: { startsAt: new Date("2027-02-10T22:00:00Z"), 'odd "name"': 7 }, application: { id: "b" } },
    { application: null, mixed: { applicationId: null, slots: 1 } },
  ]);
});
