import { generateCnpj } from "@brazilian-utils/brazilian-utils/generate-cnpj";
import { v7 } from "uuid";
import { professionals, users } from "@/drizzle/accounts";
import { allocations } from "@/drizzle/allocations";
import { applications } from "@/drizzle/applications";
import { organisations, orgMembers, sites } from "@/drizzle/organisations";
import { shifts } from "@/drizzle/shifts";
import { perform } from "@/server/demo/perform";
import { sampleAccounts } from "@/server/demo/pretend-bank";
import { hashPassword } from "@/server/services/accounts/passwords";
import { saveBankDetails } from "@/shared/contracts/bank-files";
import { chooseRail } from "@/shared/contracts/payments";
import { payDateOf } from "@/shared/rules/pay-terms";
import { hospitalPoint, password } from "../support/cast";

const allocationsEach = 8;
const dayMs = 86_400_000;
const timeZone = "America/Sao_Paulo";

const payTerms = [{ every: "approval" }, { every: "week", weekday: 5 }, { every: "month", day: 5 }];
const payers = [
  ...payTerms.map(() => ({ rail: "automatic" })),
  { rail: "pix_code" },
  { rail: "pix_code" },
  ...Object.values(sampleAccounts).map((account) => ({ rail: "bank_file", account })),
];

/** Checked-out allocations, written straight to the tables: the simulation is about what follows them. */
export async function seedWorkedShifts(ctx, count, random) {
  const createdAt = ctx.clock.now();
  const insert = async (table, rows, toRow = (row) => row) => {
    for (let from = 0; from < rows.length; from += 500)
      await ctx.db.insert(table).values(rows.slice(from, from + 500).map(toRow));
  };
  const actor = (role, orgId = null, userId = v7()) => ({ userId, role, signInId: userId, orgId });
  const people = Array.from({ length: Math.ceil(count / allocationsEach) }, () => actor("professional"));
  const reviewer = actor("reviewer");
  const employers = payers.map((payer, index) => ({
    ...payer,
    manager: actor("org_manager", v7()),
    siteId: v7(),
    terms: payTerms[index % payTerms.length],
  }));
  const managers = employers.map(({ manager }) => manager);

  const passwordHash = await hashPassword(password);
  await insert(users, [...people, ...managers, reviewer], ({ userId: id, role }) => {
    return { id, role, authSubject: `${id}@example.com`, passwordHash, name: role, phone: "", createdAt };
  });
  const profile = { cpf: "52998224725", specialties: ["nursing"], radiusKm: 10, homeTimeZone: timeZone };
  await insert(professionals, people, ({ userId }) => ({
    ...profile,
    userId,
    pixKeyType: "email",
    pixKey: `${userId}@example.com`,
  }));
  await insert(organisations, managers, ({ orgId: id }) => ({
    id,
    legalName: "Hospital Aurora Ltda",
    cnpj: generateCnpj(),
    createdAt,
  }));
  await insert(orgMembers, managers, ({ userId, orgId }) => ({ userId, orgId, joinedAt: createdAt }));
  const place = {
    ...hospitalPoint,
    name: "Hospital Aurora",
    address: "São Paulo",
    town: "São Paulo",
    uf: "SP",
    timeZone,
  };
  await insert(sites, employers, ({ siteId: id, manager: { orgId } }) => ({
    ...place,
    id,
    orgId,
    pointConfirmed: true,
    createdAt,
  }));
  for (const { manager, rail, account } of employers) {
    await perform(ctx, manager, chooseRail, { body: { rail } });
    if (account) await perform(ctx, manager, saveBankDetails, { body: account });
  }

  const jobs = Array.from({ length: count }, (_, index) => {
    const [person, daysAgo] = [Math.floor(index / allocationsEach), 1 + (index % allocationsEach)];
    // Each person works for two organisations.
    const { manager, siteId, terms } = employers[(person + (daysAgo > 5 ? 1 : 0)) % employers.length];
    const startsAt = new Date(createdAt - daysAgo * dayMs);
    const siteDate = startsAt.toISOString().slice(0, 10);
    return {
      id: v7(),
      orgId: manager.orgId,
      siteId,
      professionalId: people[person].userId,
      specialty: "nursing",
      startsAt,
      endsAt: new Date(+startsAt + dayMs / 2),
      siteDate,
      payDate: payDateOf(terms, siteDate),
      payCents: 10_000 + Math.floor(random() * 200_000),
      createdAt,
    };
  });
  const offer = { ...hospitalPoint, slots: 1, description: "", requirements: "", urgent: false, status: "completed" };
  await insert(shifts, jobs, (job) => ({ ...job, ...offer }));
  await insert(applications, jobs, (job) => ({ ...job, shiftId: job.id, status: "confirmed" }));
  await insert(allocations, jobs, (job) => ({
    ...job,
    shiftId: job.id,
    applicationId: job.id,
    status: "checked_out",
    confirmedAt: job.startsAt,
    checkInAt: job.startsAt,
    checkOutAt: job.endsAt,
    minutesWorked: 720,
  }));
  return { allocationIds: jobs.map(({ id }) => id), people, employers, reviewer };
}
