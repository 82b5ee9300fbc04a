import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { unfinishedDeletions } from "@/drizzle/accounts";
import { notifications } from "@/drizzle/notifications";
import { plannedPeople } from "@/drizzle/rota";
import { fixAt, metresFromHospital, password, usualShift } from "@/tests/support/cast";
import { withStandIn } from "@/tests/support/stand-in";
import { routesShowing, tablesHolding } from "@/tests/support/traces";

const world = withStandIn();
const name = "Zuleica Ávila Quintanilha";
const nextWeek = { startsAt: "2027-02-18T19:00:00-03:00", endsAt: "2027-02-19T07:00:00-03:00" };
const everyFilter = "year=2027&month=2027-02&format=csv";
const keyed = (key) => ({ "idempotency-key": key });

async function zuleica() {
  const person = await world.cast.professional({ name });
  await person.patch("/me", { phone: "(21) 99911-2233" });
  const { cpf, pixKey } = person.profile;
  return Object.assign(person, { traces: ["Zuleica", "Quintanilha", "99911", cpf, pixKey, person.email] });
}

async function secondManager(first, details = {}) {
  const second = await world.cast.newcomer("org_manager", details);
  await second.post("/invites/accept", { code: (await first.post("/invites")).code });
  return Object.assign(second, { site: first.site });
}

const runSweeps = () => world.cast.setClock(world.ctx.clock.now());

describe("a professional", () => {
  test("is left only in the payout record, which only reviewers can read", async () => {
    const { cast, ctx } = world;
    const professional = await zuleica();
    const reviewer = await cast.reviewer();
    const { manager, allocation, shift } = await cast.worked({ professional });
    const path = `/allocations/${allocation.id}`;
    await manager.post(`${path}/ratings`, { stars: 5, comment: "Zuleica was great" });
    await professional.post(`${path}/ratings`, { stars: 4, comment: "own words" });
    await professional.post(`${path}/contest`, { reason: "own words" });
    await manager.post(`${path}/dispute`, {
      reason: "ZULEICA avila left early, call (21) 99911-2233",
      agreedMinutes: 600,
    });
    await reviewer.post(`/review/disputes/${allocation.id}/resolve`, { minutes: 720, reason: "Ms Quintanilha stayed" });
    await runSweeps();
    const future = await cast.publishedShift(manager, { ...nextWeek, description: `Cover with ${name}.` });
    const application = await professional.post(`/shifts/${future.id}/applications`);
    const confirm = () => manager.send("post", `/applications/${application.id}/confirm`, undefined, keyed("confirm"));
    const ahead = (await confirm()).body;
    const other = await cast.publishedShift(manager, {
      startsAt: "2027-02-20T07:00:00-03:00",
      endsAt: "2027-02-20T19:00:00-03:00",
    });
    await professional.send("post", `/shifts/${other.id}/applications`, undefined, keyed("apply"));

    const payouts = (await manager.get("/payouts")).items;
    const ids = [
      professional,
      professional.credential,
      allocation,
      ahead,
      shift,
      future,
      other,
      manager.organisation,
      ...payouts,
    ].map(({ id }) => id);
    const traces = [...professional.traces, "own words"];
    const pointsAndDocuments = [`${metresFromHospital(2000).lng}`, '""lat""', "image/jpeg"];
    expect(await tablesHolding(ctx, pointsAndDocuments)).toEqual([
      "allocations",
      "attendance_events",
      "credential_documents",
      "professionals",
    ]);
    expect(await routesShowing(manager, traces, ids, everyFilter)).toContain("/allocations/:id/timeline");
    expect(await professional.get("/me/deletion")).toMatchObject({
      blocker: null,
      owedCents: 0,
      allocationsCancelled: 1,
      applicationsWithdrawn: 1,
    });

    expect((await professional.send("delete", "/me", { password }, keyed("delete"))).status).toBe(204);

    expect(await tablesHolding(ctx, traces)).toEqual(["payouts", "transfers"]);
    expect(await tablesHolding(ctx, pointsAndDocuments)).toEqual([]);
    const colleague = await cast.professional({ name: "Bia Reis" });
    expect(await routesShowing(manager, traces, ids, everyFilter)).toEqual([]);
    expect(await routesShowing(colleague, traces, ids, everyFilter)).toEqual([]);
    expect(
      (await routesShowing(reviewer, traces, ids, everyFilter)).filter((route) => !/\/payouts/.test(route)),
    ).toEqual([]);
    expect((await reviewer.get(`/payouts/${payouts[0].id}`)).payee).toMatchObject({
      name,
      cpf: professional.profile.cpf,
    });
    expect((await confirm()).body.code).toBe("already_done");

    expect(JSON.stringify(await manager.get(`${path}/timeline`))).toContain("[…] […] left early, call […]");
    expect((await manager.get(`/allocations/${ahead.id}`)).status).toBe("cancelled");
    expect((await manager.get(`/shifts/${future.id}`)).status).toBe("open");
    expect((await manager.get("/notifications")).items.map(({ notice }) => notice)).toContain(
      "allocation_account_deleted",
    );
  }, 180_000);

  test("needs the password; then tokens die, and the e-mail and CPF start afresh", async () => {
    const { cast, ctx } = world;
    const professional = await zuleica();
    const { email, refreshToken } = professional;
    const wrongSignIn = await cast.nobody.refusal("post", "/auth/sign-in", { email, password: "wrong" });
    expect(await professional.refusal("delete", "/me", { password: "wrong" })).toMatchObject({
      status: 403,
      code: "wrong_password",
    });
    await professional.delete("/me", { password });
    expect((await professional.sendOnce("get", "/me")).status).toBe(401);
    expect((await professional.sendOnce("post", "/auth/refresh", { refreshToken })).status).toBe(401);
    expect(await cast.nobody.refusal("post", "/auth/sign-in", { email, password })).toEqual(wrongSignIn);
    expect(await tablesHolding(ctx, professional.traces)).toEqual([]);

    const again = await cast.newcomer("professional", { email });
    expect(await again.get("/me")).toEqual({ user: expect.objectContaining({ id: again.id }) });
    await again.delete("/me", { password });
    expect(
      (await (await cast.professional({ cpf: professional.profile.cpf })).get("/me")).professional.verification,
    ).toBe("verified");
  });

  test("is refused while checked in, with nothing lost", async () => {
    const { professional, allocation, shift } = await world.cast.confirmed();
    await world.cast.setClock(shift.startsAt);
    await professional.post(`/allocations/${allocation.id}/check-in`, fixAt());
    const before = await professional.get("/me");
    expect((await professional.get("/me/deletion")).blocker).toBe("checked_in_now");
    expect(await professional.refusal("delete", "/me", { password })).toMatchObject({
      status: 409,
      code: "checked_in_now",
    });
    expect(await professional.get("/me")).toEqual(before);
  });

  test("is paid for hours approved after the deletion, and the payer sees them until then", async () => {
    const { cast, ctx } = world;
    const professional = await zuleica();
    const { manager, allocation } = await cast.worked({ professional });
    await manager.put("/payments/rail", { rail: "pix_code" });
    expect((await professional.get("/me/deletion")).owedCents).toBe(24_000);
    await professional.delete("/me", { password });
    await runSweeps();
    expect(await tablesHolding(ctx, professional.traces)).toEqual(["professionals"]);

    await manager.post(`/allocations/${allocation.id}/approve`);
    const [{ id }] = (await manager.get("/payouts")).items;
    const openCode = () => manager.send("post", `/payouts/${id}/pix-code`, undefined, keyed("code"));
    const { payee, pixCode, attempts } = (await openCode()).body;
    expect(payee).toEqual({ id: professional.id, name, deleted: true });
    expect(JSON.stringify(pixCode)).toContain(professional.profile.pixKey);
    await manager.post(`/payouts/${id}/pix-code/payment`, {
      attemptId: attempts[0].id,
      endToEndId: "E00000000202702111000aB3dE6gH9jK",
    });
    await runSweeps();

    expect(await manager.get(`/payouts/${id}`)).toMatchObject({
      status: "paid",
      amountCents: 24_000,
      payee: { name: null },
    });
    expect((await openCode()).body.code).toBe("already_done");
    expect(await tablesHolding(ctx, professional.traces)).toEqual(["payouts", "transfers"]);
  });

  test("is paid for an arrival that the manager confirms only afterwards", async () => {
    const { cast } = world;
    const { professional, manager, allocation, shift } = await cast.confirmed();
    await cast.setClock(shift.startsAt);
    const asked = await professional.post(`/allocations/${allocation.id}/time-requests`, {
      kind: "check_in",
      at: shift.startsAt,
      reason: "No GPS",
    });
    expect(await professional.refusal("delete", "/me", { password })).toMatchObject({ code: "checked_in_now" });
    await cast.setClock(shift.endsAt);
    await professional.delete("/me", { password });
    await runSweeps();
    expect(await tablesHolding(world.ctx, ["No GPS"])).toEqual([]);
    await manager.post(`/time-requests/${asked.id}/confirm`);
    await cast.setClock("2027-02-12T09:00:00-03:00");
    await cast.setClock("2027-02-16T09:00:00-03:00");
    expect((await cast.controls.get("/pix/transfers")).items).toMatchObject([
      { pixKey: professional.profile.pixKey, amountCents: 24_000 },
    ]);
  });

  test.each(["before", "after"])("has a case opened for a key refused %s the deletion", async (when) => {
    const { cast } = world;
    const { professional, manager, allocation } = await cast.worked();
    await cast.controls.post("/pix", { pixKey: professional.profile.pixKey, outcomes: ["refused_key"] });
    if (when === "after") await professional.delete("/me", { password });
    await manager.post(`/allocations/${allocation.id}/approve`);
    await runSweeps();
    if (when === "before") await professional.delete("/me", { password });
    expect((await (await cast.reviewer()).get("/review/cases")).items).toMatchObject([{ kind: "payout_failed" }]);
  });

  test("who was suspended leaves only a hash, which warns the reviewer when the CPF returns", async () => {
    const { cast, ctx } = world;
    const [professional, reviewer] = [await zuleica(), await cast.reviewer()];
    await reviewer.post(`/review/professionals/${professional.id}/suspend`, { reason: "Zuleica forged it" });
    expect((await professional.get("/me/deletion")).keepsCpfHash).toBe(true);
    await professional.delete("/me", { password });
    expect(await tablesHolding(ctx, professional.traces)).toEqual([]);
    const back = await cast.professional({ cpf: professional.profile.cpf, verified: false });
    expect(JSON.stringify((await reviewer.get(`/review/credentials/${back.credential.id}`)).warnings)).toContain(
      "suspended",
    );
  });

  test("keeps her words while her case is open, and loses a notice that was sent as she left", async () => {
    const { cast, ctx } = world;
    const [professional, reviewer] = [await zuleica(), await cast.reviewer()];
    const { allocation } = await cast.worked({ professional, minutes: 600 });
    await professional.post(`/allocations/${allocation.id}/contest`, { reason: "own words" });
    const [notice] = await ctx.db.select().from(notifications).where(eq(notifications.userId, professional.id));
    await professional.delete("/me", { password });
    await ctx.db.insert(notifications).values(notice);
    await runSweeps();
    expect(await tablesHolding(ctx, ["own words", notice.id])).toEqual(["cases", "history"]);

    await reviewer.post(`/review/disputes/${allocation.id}/resolve`, { minutes: 720, reason: "The gate's log" });
    await cast.setClock(usualShift.endsAt);
    expect(await tablesHolding(ctx, ["own words"])).toEqual([]);
    expect(await ctx.db.$count(unfinishedDeletions)).toBe(0);
  });

  test("has her teams, hours, company and reasons in her copy, and in no table once she has left", async () => {
    const { cast, ctx } = world;
    const professional = await zuleica();
    const { manager, allocation } = await cast.worked({ professional, minutes: 780 });
    const overtime = { kind: "overtime", amountCents: 2000, reason: "own overtime" };
    const extra = await professional.post(`/allocations/${allocation.id}/extras`, overtime);
    await manager.post(`/extras/${extra.id}/accept`);
    await manager.post(`/allocations/${allocation.id}/extras`, {
      kind: "bonus",
      amountCents: 500,
      reason: "For Zuleica",
    });
    await manager.post(`/allocations/${allocation.id}/approve`);
    await runSweeps();
    const ahead = await cast.confirmed({ manager, professional, ...nextWeek });
    await professional.post(`/allocations/${ahead.allocation.id}/absence`, { reason: "own absence" });
    await professional.patch("/me/professional", { experience: "own experience" });
    await professional.post("/me/busy-hours", {
      repeat: "weekly",
      date: "2027-02-15",
      startTime: "06:00",
      endTime: "18:00",
    });
    const company = { legalName: "Cuidados ZQ Ltda", cnpj: "11222333000181" };
    await professional.put("/me/payee", { company, pixKeyType: "cnpj", pixKey: company.cnpj, password });
    await manager.put(`/team/${professional.id}`, { standing: "member" });
    const open = await cast.publishedShift(manager, {
      startsAt: "2027-02-20T07:00:00-03:00",
      endsAt: "2027-02-20T19:00:00-03:00",
    });
    await manager.post(`/shifts/${open.id}/invitations`, { professionalId: professional.id, preConfirmed: true });
    await ctx.db.insert(plannedPeople).values({ shiftId: open.id, professionalId: professional.id });

    const own = ["own overtime", "own absence", "own experience", company.legalName, company.cnpj];
    const copy = await professional.get("/me/data");
    expect(copy).toMatchObject({
      teams: [{}],
      busyHours: [{}],
      invitations: [{}],
      plannedShifts: [{}],
      awardLines: [{}, {}, {}],
    });
    expect([...own, manager.id].filter((value) => JSON.stringify(copy).includes(value))).toEqual(own);

    await professional.delete("/me", { password });
    expect(await tablesHolding(ctx, own)).toEqual([]);
    expect(await tablesHolding(ctx, professional.traces)).toEqual(["payouts", "transfers"]);
    // prettier-ignore
    expect(await tablesHolding(ctx, [professional.id])).toEqual([
      "allocations", "applications", "extras", "history", "notifications", "payouts", "professionals", "transfers",
      "unfinished_deletions", "users",
    ]);
  });

  test("racing a confirmation holds no slot", async () => {
    const { cast } = world;
    const [manager, professional] = [await cast.manager(), await cast.professional()];
    const shift = await cast.publishedShift(manager);
    const { id } = await professional.post(`/shifts/${shift.id}/applications`);
    await Promise.all([professional.delete("/me", { password }), manager.send("post", `/applications/${id}/confirm`)]);
    expect((await manager.get(`/shifts/${shift.id}`)).status).toBe("open");
  });

  test("downloads their own data, with no secret and no other person in it", async () => {
    const { professional, manager, allocation } = await world.cast.worked();
    await manager.post(`/allocations/${allocation.id}/approve`);
    const data = await professional.get("/me/data");
    expect(data).toMatchObject({
      user: { email: professional.email },
      professional: { cpf: professional.profile.cpf },
      documents: [{ contentType: "image/jpeg" }],
      allocations: [{ site: "Hospital Aurora" }],
      attendanceEvents: [{}, {}],
      payouts: [{ amountCents: 24_000 }],
    });
    expect(JSON.stringify(data)).not.toMatch(new RegExp(`argon2|${manager.name}|${manager.id}`));
    expect((await manager.get("/me/data")).organisation.legalName).toBe("Hospital Aurora Ltda");
  });
});

describe("a manager", () => {
  test.each(["still there", "removed earlier"])(
    "%s leaves no name on sites, shifts, notes or stored answers",
    async (state) => {
      const { cast, ctx } = world;
      const first = await cast.manager();
      const leaver = await secondManager(first, { name, phone: "(21) 99911-2233" });
      const site = {
        name: "Annex",
        address: first.site.address,
        point: first.site.point,
        contactName: "Zuleica",
        contactPhone: "21 99911 2233",
      };
      const addSite = () => first.send("post", "/sites", site, keyed("site"));
      leaver.site = (await addSite()).body;
      const description = "In São Paulo. Ask for zuleica quintanilha, +55 21 99911-2233.";
      const { professional, allocation, shift } = await cast.worked({ manager: leaver, description });
      await leaver.post(`/allocations/${allocation.id}/dispute`, { reason: "own words" });
      await professional.post(`/allocations/${allocation.id}/ratings`, { stars: 2, comment: `${name} was late` });
      if (state === "removed earlier") await first.delete(`/managers/${leaver.id}`);
      expect(await leaver.get("/me/deletion")).toMatchObject({ blocker: null, closesOrganisation: false });
      await leaver.delete("/me", { password });

      const reviewer = await cast.reviewer();
      await runSweeps();
      expect((await reviewer.get("/review/cases")).items).toMatchObject([{ reason: "own words" }]);
      expect(await tablesHolding(ctx, ["Zuleica", "Quintanilha"])).toEqual([]);
      await reviewer.post(`/review/disputes/${allocation.id}/resolve`, { minutes: 720, reason: "The gate's log" });
      await runSweeps();

      const traces = ["Zuleica", "Quintanilha", "99911", leaver.email, "own words"];
      expect(await tablesHolding(ctx, traces)).toEqual([]);
      expect(await routesShowing(professional, traces, [allocation.id, shift.id, first.organisation.id])).toEqual([]);
      expect((await addSite()).body.code).toBe("already_done");
      expect((await first.get("/sites")).items).toHaveLength(2);
      expect((await first.get(`/shifts/${shift.id}`)).description).toBe("In São Paulo. Ask for […], […].");
    },
  );

  test("who is the last must settle first; then the organisation closes and its CNPJ is free", async () => {
    const { cast } = world;
    const { manager, professional, allocation } = await cast.worked();
    const ahead = await cast.confirmed({ manager, professional, ...nextWeek });
    const refusal = await manager.refusal("delete", "/me", { password });
    expect(refusal).toMatchObject({ status: 409, code: "organisation_owes", details: { owedCents: 24_000 } });
    expect(refusal.message).toContain("240,00");
    expect((await manager.get("/me")).organisation.suspendedAt).toBeNull();

    await manager.post(`/allocations/${allocation.id}/approve`);
    await runSweeps();
    expect(await manager.get("/me/deletion")).toMatchObject({
      blocker: null,
      closesOrganisation: true,
      shiftsCancelled: 1,
    });
    await manager.delete("/me", { password });
    expect((await professional.get(`/allocations/${ahead.allocation.id}`)).status).toBe("cancelled");
    expect((await professional.get("/payouts")).items).toMatchObject([{ status: "paid" }]);
    await (await cast.newcomer("org_manager")).post("/organisations", manager.organisation);
  });

  test("who is the last waits for someone who worked with no signal, who is then owed", async () => {
    const { cast } = world;
    const { manager, professional, allocation, shift } = await cast.confirmed();
    const leave = () => manager.refusal("delete", "/me", { password });
    for (const now of [shift.startsAt, shift.endsAt]) {
      await cast.setClock(now);
      expect(await leave()).toMatchObject({ status: 409, code: "no_show_open" });
    }
    const queued = (capturedAt) => fixAt(manager.site.point, { capturedAt, sentAt: shift.endsAt });
    await professional.post(`/allocations/${allocation.id}/check-in`, queued(shift.startsAt));
    await professional.post(`/allocations/${allocation.id}/check-out`, queued(shift.endsAt));
    expect(await leave()).toMatchObject({ code: "organisation_owes", details: { owedCents: 24_000 } });
  });

  test("who is the last can leave once a no-show, released or not, can no longer be contested", async () => {
    const { cast } = world;
    const { manager, allocation } = await cast.confirmed();
    await cast.setClock("2027-02-10T21:00:00-03:00");
    await manager.post(`/allocations/${allocation.id}/release`, { reason: "Did not come" });
    const { blockedUntil } = await manager.get("/me/deletion");
    expect(new Date(blockedUntil)).toEqual(new Date("2027-02-18T07:00:00-03:00"));
    await cast.setClock(blockedUntil);
    expect((await manager.get("/me/deletion")).blocker).toBe("no_show_open");
    await cast.setClock(Date.parse(blockedUntil) + 1);
    await manager.delete("/me", { password });
  });

  test("and a colleague who leave at once cannot both escape a debt", async () => {
    const { manager } = await world.cast.worked();
    const both = [manager, await secondManager(manager)];
    const answers = await Promise.all(both.map((one) => one.send("delete", "/me", { password })));
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  test("has an invite code replayed, but never stored in clear", async () => {
    const manager = await world.cast.manager();
    const invite = async () => (await manager.send("post", "/invites", undefined, keyed("invite"))).body;
    const { code } = await invite();
    expect((await invite()).code).toBe(code);
    expect(await tablesHolding(world.ctx, [code])).toEqual([]);
  });

  test.each(["A", "(.*) [x] \\"])("named %s harms no other text", async (oddName) => {
    const first = await world.cast.manager();
    const shift = await world.cast.publishedShift(first, { description: `A ward. ${usualShift.description}` });
    await (await secondManager(first, { name: oddName })).delete("/me", { password });
    expect((await first.get(`/shifts/${shift.id}`)).description).toBe(shift.description);
  });
});

test("a reviewer's decisions stand after they leave", async () => {
  const { cast, ctx } = world;
  const [reviewer, professional] = [await cast.reviewer(), await cast.professional({ verified: false })];
  await reviewer.post(`/review/credentials/${professional.credential.id}/reject`, { reason: "Unreadable photo" });
  await reviewer.delete("/me", { password });
  expect(await tablesHolding(ctx, [reviewer.name, reviewer.email])).toEqual([]);
  expect((await professional.get("/me")).professional.rejectReason).toBe("Unreadable photo");
});
