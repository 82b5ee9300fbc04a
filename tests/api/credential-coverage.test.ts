import { expect, test } from "vitest";
import { specialties } from "@/shared/rules/vocabulary";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const anyone = ["elderly_caregiver", "other"];

const table = [
  ["COREN", "ENF", ["nursing", "nursing_technician", ...anyone]],
  ["COREN", "TE", ["nursing_technician", ...anyone]],
  ["COREN", "AE", anyone],
  ["COREN", "OBST", anyone],
  ["CRM", undefined, ["doctor", ...anyone]],
  ["OTHER", "F", ["physiotherapy", ...anyone]],
  ["OTHER", "TO", anyone],
  ["OTHER", undefined, anyone],
  ["NONE", undefined, anyone],
] as const;

/** One shift for each specialty, on days of their own. */
async function everyShift(manager) {
  const shifts = [];
  for (const [day, specialty] of specialties.entries()) {
    const hours = { startsAt: `2027-03-1${day}T07:00:00-03:00`, endsAt: `2027-03-1${day}T19:00:00-03:00` };
    shifts.push(await world.cast.publishedShift(manager, { specialty, ...hours }));
  }
  return shifts;
}

const outcome = ({ status, body }) => (status === 200 ? "admitted" : `${status} ${body.code}`);
const expected = (covered) =>
  specialties.map((each) => (covered.includes(each) ? "admitted" : "403 credential_mismatch"));

test.each(table)("%s %s, at apply", async (councilType, category, covered) => {
  const { cast } = world;
  const professional = await cast.professional({
    specialties,
    credential: { councilType, category, councilNumber: "445566" },
  });
  const outcomes = [];
  for (const { id } of await everyShift(await cast.manager())) {
    outcomes.push(outcome(await professional.send("post", `/shifts/${id}/applications`)));
  }
  expect(outcomes).toEqual(expected(covered));
});

test.each(table)("%s %s, at confirm", async (councilType, category, covered) => {
  const { cast } = world;
  const [manager, reviewer] = [await cast.manager(), await cast.reviewer()];
  // They apply while holding credentials for everything, and are left with the one under test.
  const professional = await cast.professional({ specialties });
  for (const other of [
    { councilType: "CRM", councilNumber: "7788" },
    { councilType: "OTHER", councilNumber: "7788-F" },
  ]) {
    await cast.approveCredential(await cast.submitCredential(professional, other));
  }
  const applications = [];
  for (const { id } of await everyShift(manager))
    applications.push(await professional.post(`/shifts/${id}/applications`));
  await reviewer.post(`/review/professionals/${professional.id}/recheck`, { reason: "Routine check" });
  await cast.approveCredential(
    await cast.submitCredential(professional, { councilType, category, councilNumber: "445566" }),
  );

  const outcomes = [];
  for (const { id } of applications) outcomes.push(outcome(await manager.send("post", `/applications/${id}/confirm`)));
  expect(outcomes).toEqual(expected(covered));
});

test("a reviewer may grant physiotherapy on any other council, and never nursing to a technician", async () => {
  const { cast } = world;
  const technician = await cast.professional({ verified: false, credential: { councilNumber: "445566-TE" } });
  await expect(cast.approveCredential(technician.credential, { specialties: ["nursing"] })).rejects.toThrow(
    /422.*specialty_not_grantable/,
  );

  const other = await cast.submitCredential(technician, { councilType: "OTHER", councilNumber: "445566" });
  const approved = await cast.approveCredential(other, { specialties: ["physiotherapy"] });
  expect(approved.specialties).toEqual(["physiotherapy", ...anyone]);
});
