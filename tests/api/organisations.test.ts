import { describe, expect, test } from "vitest";
import { orgInvites } from "@/drizzle/organisations";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const identity = { legalName: " Clínica Ipê Ltda ", cnpj: "12.abc.345/01de-35" };

async function invited(manager) {
  const colleague = await world.cast.newcomer("org_manager", { name: "Bia Prado", phone: "(21) 99999-0000" });
  await colleague.post("/invites/accept", await manager.post("/invites"));
  return colleague;
}

describe("registering", () => {
  test("takes a CNPJ as typed, and only the organisation's own managers rename it", async () => {
    const manager = await world.cast.newcomer("org_manager");
    const made = await manager.post("/organisations", identity);
    expect(made).toMatchObject({ legalName: "Clínica Ipê Ltda", cnpj: "12ABC34501DE35", ratingAvg: null });
    await manager.patch(`/organisations/${made.id}`, { legalName: "Ipê Saúde" });
    const stranger = await world.cast.manager();
    expect(await stranger.refusal("patch", `/organisations/${made.id}`, { legalName: "X" })).toMatchObject({
      status: 404,
    });
    expect((await manager.get("/me")).organisation).toEqual({ ...made, legalName: "Ipê Saúde" });
  });

  test("knowing a CNPJ joins nothing", async () => {
    await (await world.cast.newcomer("org_manager")).post("/organisations", identity);
    const second = await world.cast.newcomer("org_manager");
    const refusal = await second.refusal("post", "/organisations", identity);
    expect(refusal).toMatchObject({ status: 409, code: "cnpj_taken", fields: { cnpj: expect.any(String) } });
    expect((await second.get("/me")).organisation).toBeUndefined();
  });

  test("a manager racing themselves gets one organisation, and the other CNPJ stays free", async () => {
    const manager = await world.cast.newcomer("org_manager");
    const bodies = [identity, { ...identity, cnpj: "11.222.333/0001-81" }];
    const answers = await Promise.all(bodies.map((body) => manager.send("post", "/organisations", body)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    const other = await world.cast.newcomer("org_manager");
    const retried = await other.send(
      "post",
      "/organisations",
      bodies[answers.findIndex(({ status }) => status === 409)],
    );
    expect(retried.status).toBe(200);
  });

  test("refuses a wrong check digit, and a professional", async () => {
    const manager = await world.cast.newcomer("org_manager");
    const wrong = await manager.refusal("post", "/organisations", { ...identity, cnpj: "11.222.333/0001-82" });
    expect(wrong).toMatchObject({ status: 422, fields: { cnpj: expect.any(String) } });
    const professional = await world.cast.newcomer("professional");
    expect(await professional.refusal("post", "/organisations", identity)).toMatchObject({ status: 403 });
  });
});

describe("invites", () => {
  test("a code works once, however it is typed, and is stored hashed", async () => {
    const manager = await world.cast.manager();
    const { code } = await manager.post("/invites");
    expect(JSON.stringify(await world.ctx.db.select().from(orgInvites))).not.toContain(code.slice(0, 5));
    const rivals = [await world.cast.newcomer("org_manager"), await world.cast.newcomer("org_manager")];
    const typed = { code: ` ${code.toLowerCase().replace("-", " ")}\n` };
    const answers = await Promise.all(rivals.map((rival) => rival.send("post", "/invites/accept", typed)));
    expect(answers.map(({ body }) => body.code ?? body.id).sort()).toEqual(
      [manager.organisation.id, "invite_invalid"].sort(),
    );
    expect((await manager.get("/managers")).items).toHaveLength(2);
  });

  test("a code expires after a day", async () => {
    const invite = await (await world.cast.manager()).post("/invites");
    expect(invite.expiresAt).toBe("2027-02-10T12:00:00.000Z");
    await world.cast.setClock(invite.expiresAt);
    const late = await world.cast.newcomer("org_manager");
    expect(await late.refusal("post", "/invites/accept", invite)).toMatchObject({
      status: 422,
      code: "invite_invalid",
    });
  });

  test("guessing is throttled", async () => {
    const guesser = await world.cast.newcomer("org_manager");
    const statuses = [];
    for (let i = 0; i < 9; i++)
      statuses.push((await guesser.send("post", "/invites/accept", { code: `GUESS${i}` })).status);
    expect(statuses).toEqual([...Array(8).fill(422), 429]);
  });

  test("a manager of another organisation cannot join, and does not spend the code", async () => {
    const invite = await (await world.cast.manager()).post("/invites");
    const other = await world.cast.manager();
    expect(await other.refusal("post", "/invites/accept", invite)).toMatchObject({
      status: 409,
      code: "already_in_organisation",
    });
    expect((await (await world.cast.newcomer("org_manager")).send("post", "/invites/accept", invite)).status).toBe(200);
  });
});

describe("removing a manager", () => {
  test("ends their access and their invites at once, and takes their phone off the sites", async () => {
    const founder = await world.cast.manager();
    const colleague = await invited(founder);
    const invite = await founder.post("/invites");
    await colleague.delete(`/managers/${founder.id}`);

    expect((await founder.sendOnce("get", `/sites/${founder.site.id}`)).status).toBe(403);
    expect(await founder.refusal("post", "/invites/accept", invite)).toMatchObject({ code: "invite_invalid" });
    expect((await colleague.get("/managers")).items).toMatchObject([{ id: colleague.id, name: "Bia Prado" }]);
    expect((await colleague.get(`/sites/${founder.site.id}`)).contactPhone).toBe("+5521999990000");
  });

  test("never the last, even when two remove each other at once", async () => {
    const founder = await world.cast.manager();
    expect(await founder.refusal("delete", `/managers/${founder.id}`)).toMatchObject({
      status: 409,
      code: "last_manager",
    });
    const colleague = await invited(founder);
    const answers = await Promise.all([
      founder.send("delete", `/managers/${colleague.id}`),
      colleague.send("delete", `/managers/${founder.id}`),
    ]);
    expect(answers.filter(({ status }) => status === 204)).toHaveLength(1);
  });

  test("not another organisation's", async () => {
    const colleague = await invited(await world.cast.manager());
    const stranger = await world.cast.manager();
    expect(await stranger.refusal("delete", `/managers/${colleague.id}`)).toMatchObject({ status: 404 });
  });
});
