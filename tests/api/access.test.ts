import { expect, test } from "vitest";
import { listedRoutes, sendSample, servedRoutes, withScene } from "../support/every-route";
import { routeTable } from "../support/route-table";
import { fieldsIn, maySee, onlookers, type arrange } from "../support/routes/visibility";
import type { Scene } from "../support/scene";

const stage = withScene();

const roles = {
  professional: "professional",
  otherProfessional: "professional",
  newProfessional: "professional",
  manager: "org_manager",
  otherManager: "org_manager",
  newManager: "org_manager",
  reviewer: "reviewer",
};
const outsiders = ["otherProfessional", "newProfessional", "otherManager", "newManager"];

/** A person who has not finished onboarding may be told that first. */
function refusalsDueTo(name, { role }) {
  if (!roles[name]) return [401];
  if (role !== "signed_in" && ![role].flat().includes(roles[name])) return [403];
  return name.startsWith("new") ? [403, 404, 409] : [404];
}

function privateValues({ professional, manager, ...records }: Scene) {
  const { cpf, pixKey, homePoint } = professional.profile;
  const { arriving, checkedOut, disputed, application, draft, paidPayout, pendingPayout, pendingCredential } = records;
  const ids = [arriving, checkedOut, disputed, application, draft, paidPayout, pendingPayout, pendingCredential];
  return [cpf, pixKey, `${homePoint.lng}`, professional.email, manager.email, "67890-1", ...ids.map(({ id }) => id)];
}

const textOf = ({ body }) => (Buffer.isBuffer(body) ? `${body}` : JSON.stringify(body));

test("the access table lists every route, and no other", () => {
  expect(Object.keys(routeTable).sort()).toEqual(servedRoutes.map(({ name }) => name).sort());
});

/** For each route, the marked fields that each viewer got. */
const fieldsGot: Record<string, Record<string, Set<string>>> = {};

test.each(listedRoutes)("$name", async ({ name: route, contract, admitted, sampleIn }) => {
  const { scene } = stage;
  const sendAs = (name) => sendSample(scene.people[name], contract, sampleIn(scene));
  const { marked } = scene as Scene & Awaited<ReturnType<typeof arrange>>;
  const got = (fieldsGot[route] = {});
  const expectNoLeak = async (name, answer) => {
    // Signing in answers to the password or token in the request, whoever sends it.
    if (contract.path.startsWith("/auth/")) return;
    const fields = await fieldsIn(answer);
    expect(
      fields.filter((field) => !maySee(name, field, route)),
      `shown to ${name}`,
    ).toEqual([]);
    got[name] = new Set([...(got[name] ?? []), ...fields]);
    // A bulk action names each id that it was sent and did not find, which tells the sender nothing.
    const sent = JSON.stringify(sampleIn(scene).body ?? {});
    const hidden = outsiders.includes(name) ? privateValues(scene) : [];
    if (roles[name] === "org_manager") hidden.push(`${scene.professional.profile.homePoint.lng}`);
    expect(
      hidden.filter((value) => textOf(answer).includes(value) && !sent.includes(value)),
      `told to ${name}`,
    ).toEqual([]);
  };

  const undoWrite = async () => {
    if (contract.method === "get") return;
    expect(await marked.markedNotices()).toEqual([]);
    await stage.reset();
  };

  const before = await stage.hashes();
  for (const name of Object.keys(scene.people).filter((person) => !admitted.some((one) => one === person))) {
    const answer = await sendAs(name);
    expect(refusalsDueTo(name, contract), `${name}: ${textOf(answer)}`).toContain(answer.status);
    await expectNoLeak(name, answer);
  }
  expect(await stage.hashes()).toEqual(before);

  for (const name of admitted) {
    const answer = await sendAs(name);
    // Others who are let in may be in no state to do it, such as a manager who already has an organisation.
    const fitting =
      name === admitted[0] ? [200, 204] : [200, 204, 409, 422, ...(name.startsWith("new") ? [403, 404] : [])];
    expect(fitting, `${name}: ${textOf(answer)}`).toContain(answer.status);
    await expectNoLeak(name, answer);
    await undoWrite();
  }

  // The same request about each marked record, from everyone who may know only a part of it. Most are refused.
  for (const [name, role] of Object.entries(onlookers)) {
    if (![contract.role].flat().some((wanted) => [role, "signed_in", "anyone"].includes(wanted))) continue;
    for (const sample of marked.samplesLike(contract, sampleIn(scene))) {
      const answer = await sendSample(marked.people[name], contract, sample);
      await expectNoLeak(name, answer);
      if (answer.status < 300) await undoWrite();
    }
  }
});

// A route that begins to carry a field changes the file, and so is looked at in review. `vitest -u` writes it.
test("what each viewer gets from each route is as written down", async ({ skip }) => {
  skip(Object.keys(fieldsGot).length < listedRoutes.length, "It needs every route's test to have run.");
  const lines = Object.keys(fieldsGot)
    .sort()
    .flatMap((route) => [
      route,
      ...Object.entries(fieldsGot[route]).flatMap(([name, fields]) =>
        fields.size > 0 ? `  ${name}: ${[...fields].sort().join(", ")}` : [],
      ),
    ]);
  await expect(`${lines.join("\n")}\n`).toMatchFileSnapshot("../support/routes/fields-by-route.txt");
});
