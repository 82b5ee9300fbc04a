import { v7 } from "uuid";
import { professionals, users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { applications } from "@/drizzle/applications";
import { organisations, sites } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import { hashPassword } from "@/server/services/accounts/passwords";
import { hospitalPoint, password } from "../support/cast";

const allocationsEach = 20;
const dayMs = 86_400_000;

/** Checked-out allocations, written straight to the tables: the simulation is about what follows them. */
export async function seedWorkedShifts(ctx, count, random) {
  const createdAt = ctx.clock.now();
  const insert = async (table, rows) => {
    for (let from = 0; from < rows.length; from += 500) await ctx.db.insert(table).values(rows.slice(from, from + 500));
  };
  const passwordHash = await hashPassword(password);
  const account = (role, id = v7()) => ({
    id,
    role,
    authSubject: `${id}@example.com`,
    passwordHash,
    name: role,
    phone: "",
    createdAt,
  });
  const people = Array.from({ length: Math.ceil(count / allocationsEach) }, () => account("professional"));
  const [manager, reviewer] = [account("org_manager"), account("reviewer")];
  const [orgId, siteId] = [v7(), v7()];
  const timeZone = "America/Sao_Paulo";

  await insert(users, [...people, manager, reviewer]);
  await insert(
    professionals,
    people.map(({ id }) => ({
      userId: id,
      cpf: "52998224725",
      specialties: ["nursing"],
      pixKeyType: "email",
      pixKey: `${id}@example.com`,
      radiusKm: 10,
      homeTimeZone: timeZone,
    })),
  );
  await insert(organisations, [{ id: orgId, legalName: "Hospital Aurora Ltda", cnpj: "12ABC34501DE35", createdAt }]);
  await insert(sites, [
    {
      id: siteId,
      orgId,
      name: "Hospital Aurora",
      address: "São Paulo",
      ...hospitalPoint,
      pointConfirmed: true,
      town: "São Paulo",
      uf: "SP",
      timeZone,
      createdAt,
    },
  ]);

  const jobs = Array.from({ length: count }, (_, index) => {
    const startsAt = new Date(createdAt - (1 + (index % allocationsEach)) * dayMs);
    const times = { startsAt, endsAt: new Date(+startsAt + dayMs / 2), siteDate: startsAt.toISOString().slice(0, 10) };
    return {
      ...times,
      id: v7(),
      shiftId: v7(),
      applicationId: v7(),
      orgId,
      siteId,
      specialty: "nursing",
      payCents: 10_000 + Math.floor(random() * 200_000),
      createdAt,
      professionalId: people[Math.floor(index / allocationsEach)].id,
    };
  });
  const terms = {
    ...hospitalPoint,
    slots: 1,
    description: "",
    requirements: "",
    urgent: false,
    status: "completed",
  };
  await insert(
    shifts,
    jobs.map((job) => ({ ...job, ...terms, id: job.shiftId })),
  );
  await insert(
    applications,
    jobs.map((job) => ({ ...job, id: job.applicationId, status: "confirmed" })),
  );
  await insert(
    allocations,
    jobs.map((job) => ({
      ...job,
      status: "checked_out",
      confirmedAt: job.startsAt,
      checkInAt: job.startsAt,
      checkOutAt: job.endsAt,
      minutesWorked: 720,
    })),
  );

  const actor = ({ id, role }, org = null) => ({ userId: id, role, signInId: id, orgId: org });
  return {
    allocationIds: jobs.map(({ id }) => id),
    people: people.map((person) => actor(person)),
    manager: actor(manager, orgId),
    reviewer: actor(reviewer),
  };
}
