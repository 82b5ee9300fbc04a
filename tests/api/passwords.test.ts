import { afterAll, beforeEach, describe, expect, test, vi } from "vitest";
import { issueResetCode } from "@/server/services/accounts/password-reset";
import { dayBefore, password } from "@/tests/support/cast";
import { startSmtp } from "@/tests/support/smtp";
import { withStandIn } from "@/tests/support/stand-in";
import { tablesHolding } from "@/tests/support/traces";

const smtp = await startSmtp();
afterAll(() => smtp.close());
const newPassword = "outra-senha-boa-2";
const invalid = { status: 422, code: "reset_code_invalid" };

describe("with no mail server", () => {
  const world = withStandIn();
  const reset = (email, code) =>
    world.cast.nobody.refusal("post", "/auth/reset-password", { email, code, password: newPassword });

  test("the operator's code works once, however it is typed, and ends every sign-in", async () => {
    const { cast, ctx } = world;
    const ana = await cast.newcomer("professional");
    expect(await cast.nobody.post("/auth/forgot-password", { email: ana.email })).toEqual({ delivery: "operator" });
    expect(await issueResetCode(ctx, "nobody@example.com")).toBeUndefined();
    const { code } = await issueResetCode(ctx, ` ${ana.email.toUpperCase()} `);
    const spare = await issueResetCode(ctx, ana.email);
    expect(await tablesHolding(ctx, [code, code.replace("-", "")])).toEqual([]);

    const answers = await Promise.all([
      reset(ana.email, ` ${code.toLowerCase().replace("-", " ")}`),
      reset(ana.email, code),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect(await reset(ana.email, spare.code)).toMatchObject(invalid);
    expect((await ana.send("get", "/me")).status).toBe(401);
    expect((await ana.sendOnce("post", "/auth/refresh", { refreshToken: ana.refreshToken })).status).toBe(401);
    expect((await cast.nobody.post("/auth/sign-in", { email: ana.email, password: newPassword })).user.id).toBe(ana.id);
  });

  test("a code is for one account and 30 minutes, and guesses run out", async () => {
    const { cast, ctx } = world;
    const [ana, bia] = [await cast.newcomer("professional"), await cast.newcomer("professional")];
    const { code } = await issueResetCode(ctx, ana.email);
    expect(await reset(bia.email, code)).toEqual(await reset("nobody@example.com", code));
    for (let guess = 0; guess < 8; guess++) expect(await reset(ana.email, "AAAAA-AAAAA")).toMatchObject(invalid);
    expect(await reset(ana.email, code)).toMatchObject({ status: 429 });
    await cast.setClock(Date.parse(dayBefore) + 30 * 60_000);
    expect(await reset(ana.email, code)).toMatchObject(invalid);
  });

  test("changing the password needs the old one, and ends only the other sign-ins", async () => {
    const ana = await world.cast.newcomer("professional");
    const { refreshToken } = await world.cast.nobody.post("/auth/sign-in", ana.account);
    expect(await ana.refusal("put", "/me/password", { password: "wrong", newPassword })).toMatchObject({ status: 403 });
    await ana.put("/me/password", { password, newPassword });
    expect((await ana.sendOnce("get", "/me")).status).toBe(200);
    expect((await ana.sendOnce("post", "/auth/refresh", { refreshToken })).status).toBe(401);
    expect(await ana.signIn()).toBeUndefined();
  });
});

describe("with a mail server", () => {
  const world = withStandIn({ SMTP_URL: smtp.url, MAIL_FROM: "plantonista@example.com" });
  const ask = (email) => world.cast.nobody.refusal("post", "/auth/forgot-password", { email });
  beforeEach(() => void Object.assign(smtp, { mails: [], refuses: false }));

  test("the code is mailed, and known and unknown e-mails get the same answers", async () => {
    const ana = await world.cast.newcomer("professional");
    for (const status of [200, 200, 200, 429]) {
      const known = await ask(ana.email);
      expect(known.status).toBe(status);
      expect(await ask("nobody@example.com")).toEqual(known);
    }
    await vi.waitFor(() => expect(smtp.mails.map(({ to }) => to)).toEqual([ana.email, ana.email, ana.email]), 10_000);
    const [, code] = /^(\w{5}-\w{5})$/m.exec(smtp.mails[0].text);
    const answer = await world.cast.nobody.post("/auth/reset-password", {
      email: ana.email,
      code,
      password: newPassword,
    });
    expect(answer.user.id).toBe(ana.id);
  });

  test("a refusal by the mail server is logged without the address, and not told", async () => {
    const ana = await world.cast.newcomer("professional");
    const warned = vi.spyOn(world.ctx.log, "warn").mockImplementation(() => undefined);
    smtp.refuses = true;
    expect(await ask(ana.email)).toEqual({ status: 200, delivery: "email" });
    await vi.waitFor(() => expect(warned.mock.calls[0]?.[0]).toEqual({ code: "EENVELOPE", responseCode: 550 }), 10_000);
  });
});
