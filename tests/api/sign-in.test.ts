import { describe, expect, test } from "vitest";
import { issueResetCode } from "@/server/services/accounts/password-reset";
import { dayBefore, password } from "@/tests/support/cast";
import { withStandIn } from "@/tests/support/stand-in";

const world = withStandIn();
const ana = { email: "ana@example.com", password, role: "professional", name: "Ana Souza", phone: "011 98765-4321" };
const later = (seconds) => world.cast.setClock(Date.parse(dayBefore) + seconds * 1000);
const refresh = (refreshToken) => world.cast.nobody.send("post", "/auth/refresh", { refreshToken });
const readMe = (token) => world.cast.nobody.send("get", "/me", undefined, { authorization: `Bearer ${token}` });

describe("signing up and in", () => {
  test("takes an e-mail in any case and a phone as typed, and answers no secret of the account", async () => {
    const { nobody } = world.cast;
    await nobody.post("/auth/sign-up", { ...ana, email: " Ana@Example.com " });
    const { user } = await nobody.post("/auth/sign-in", { email: "ANA@example.com", password });
    expect(user).toMatchObject({ email: "ana@example.com", phone: "+5511987654321", role: "professional" });
    expect(JSON.stringify(user)).not.toContain("argon2");
    expect(await nobody.refusal("post", "/auth/sign-up", ana)).toMatchObject({ status: 409, code: "email_taken" });
  });

  test("names each bad field, in the caller's language, and refuses the reviewer role", async () => {
    const bad = { ...ana, role: "reviewer", password: "short", name: " " };
    const { status, body } = await world.cast.nobody.send("post", "/auth/sign-up", bad, { "accept-language": "pt-BR" });
    expect(status).toBe(422);
    expect(body.fields).toEqual({
      role: "Escolha uma das opções.",
      password: "Use pelo menos 8 caracteres.",
      name: "Preencha este campo.",
    });
  });

  test("answers a wrong password and an unknown e-mail alike, and throttles guesses for a while only", async () => {
    const { nobody } = world.cast;
    await nobody.post("/auth/sign-up", ana);
    const attempt = (fields) => nobody.refusal("post", "/auth/sign-in", { ...ana, ...fields });
    expect(await attempt({ password: "wrong" })).toEqual(await attempt({ email: "bia@example.com" }));
    for (let guess = 0; guess < 7; guess++) expect((await attempt({ password: "wrong" })).status).toBe(401);
    expect(await attempt({})).toMatchObject({ status: 429, code: "too_many_attempts" });
    await later(15 * 60);
    expect((await attempt({})).status).toBe(200);
  });
});

describe("wrong guesses", () => {
  const signIn = (fields, headers?) => world.cast.nobody.send("post", "/auth/sign-in", { ...ana, ...fields }, headers);
  const statusesOf = async (count, fields, headersFor?) =>
    (await Promise.all(Array.from({ length: count }, (_, index) => signIn(fields, headersFor?.(index))))).map(
      ({ status }) => status,
    );

  test("of 200 sent at once 8 are checked, while right passwords sent at once all get in", async () => {
    await world.cast.nobody.post("/auth/sign-up", ana);
    expect(await statusesOf(12, {})).toEqual(Array(12).fill(200));
    expect((await statusesOf(200, { password: "wrong" })).sort()).toEqual([
      ...Array(8).fill(401),
      ...Array(192).fill(429),
    ]);
  });

  test("by a stranger keep the owner out of no device that she has used, and a reset clears them", async () => {
    const { nobody } = world.cast;
    const hers = (await nobody.post("/auth/sign-up", ana)).deviceToken;
    const his = (await nobody.post("/auth/sign-up", { ...ana, email: "stranger@example.com" })).deviceToken;
    await statusesOf(8, { password: "wrong" });
    expect((await signIn({ deviceToken: his })).status).toBe(429);
    expect((await signIn({ deviceToken: `${his} ${hers}` })).status).toBe(200);
    expect((await statusesOf(9, { password: "wrong", deviceToken: hers })).sort().at(-1)).toBe(429);

    await nobody.post("/auth/reset-password", { ...ana, ...(await issueResetCode(world.ctx, ana.email)) });
    expect((await signIn({})).status).toBe(200);
  });

  test("behind a proxy that was not declared, are counted by the address that it added", async () => {
    await world.cast.nobody.post("/auth/sign-up", ana);
    const forged = (index) => ({ "x-forwarded-for": `198.51.100.${index}, 192.0.2.1` });
    expect((await statusesOf(9, { password: "wrong" }, forged)).sort().at(-1)).toBe(429);
    expect((await signIn({}, { "x-forwarded-for": "192.0.2.2" })).status).toBe(200);
  });
});

describe("tokens", () => {
  test("an access token lasts 15 minutes", async () => {
    const { accessToken } = await world.cast.nobody.post("/auth/sign-up", ana);
    await later(15 * 60 - 1);
    expect((await readMe(accessToken)).status).toBe(200);
    await later(15 * 60);
    expect((await readMe(accessToken)).status).toBe(401);
  });

  test("a replaced refresh token works until its successor is used; reuse after that ends the sign-in", async () => {
    const first = await world.cast.nobody.post("/auth/sign-up", ana);
    const [second, twin] = await Promise.all([refresh(first.refreshToken), refresh(first.refreshToken)]);
    expect(second.body.refreshToken).not.toBe(first.refreshToken);
    expect(twin.body.refreshToken).toBe(second.body.refreshToken);
    await later(12 * 3600);
    expect((await refresh(first.refreshToken)).body.refreshToken).toBe(second.body.refreshToken);
    const third = await refresh(second.body.refreshToken);
    expect((await readMe(third.body.accessToken)).status).toBe(200);
    expect((await refresh(first.refreshToken)).status).toBe(401);
    expect((await refresh(third.body.refreshToken)).status).toBe(401);
    expect((await readMe(third.body.accessToken)).status).toBe(401);
  });

  test("the web's refresh token stays in an HttpOnly cookie, and signing out ends it", async () => {
    const { nobody } = world.cast;
    const asWeb = { "x-refresh-transport": "cookie" };
    const { body, headers } = await nobody.send("post", "/auth/sign-up", ana, asWeb);
    expect(body.refreshToken).toBeUndefined();
    expect(headers.get("set-cookie")).toMatch(/HttpOnly; SameSite=Strict/);
    const withCookie = { ...asWeb, cookie: headers.get("set-cookie").split(";")[0] };
    expect((await nobody.send("post", "/auth/refresh", {}, withCookie)).status).toBe(200);
    await nobody.send("post", "/auth/sign-out", {}, withCookie);
    expect((await readMe(body.accessToken)).status).toBe(401);
  });
});

test("the OpenAPI document is made from the contracts", async () => {
  const { paths } = await world.cast.nobody.get("/openapi.json");
  const { schema } = paths["/auth/sign-up"].post.requestBody.content["application/json"];
  expect(schema.required).toEqual(["email", "password", "role", "name", "phone"]);
  expect(paths["/me"].get.security).toEqual([{ accessToken: [] }]);
});
