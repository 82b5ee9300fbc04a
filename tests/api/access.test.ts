import { expect, test } from "vitest";
import { listedRoutes, sendSample, servedRoutes, withScene } from "../support/every-route";
import { routeTable } from "../support/route-table";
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

test.each(listedRoutes)("$name", async ({ contract, admitted, sampleIn }) => {
  const { scene } = stage;
  const sendAs = (name) => sendSample(scene.people[name], contract, sampleIn(scene));
  const expectNoLeak = (name, answer) => {
    // An open route answers to the password or token in the request, whoever sends it.
    if (contract.role === "anyone") return;
    const hidden = outsiders.includes(name) ? privateValues(scene) : [];
    if (roles[name] === "org_manager") hidden.push(`${scene.professional.profile.homePoint.lng}`);
    expect(
      hidden.filter((value) => textOf(answer).includes(value)),
      `told to ${name}`,
    ).toEqual([]);
  };

  const before = await stage.hashes();
  for (const name of Object.keys(scene.people).filter((person) => !admitted.some((one) => one === person))) {
    const answer = await sendAs(name);
    expect(refusalsDueTo(name, contract), `${name}: ${textOf(answer)}`).toContain(answer.status);
    expectNoLeak(name, answer);
  }
  expect(await stage.hashes()).toEqual(before);

  for (const name of admitted) {
    const answer = await sendAs(name);
    // Others who are let in may be in no state to do it, such as a manager who already has an organisation.
    const fitting =
      name === admitted[0] ? [200, 204] : [200, 204, 409, 422, ...(name.startsWith("new") ? [403, 404] : [])];
    expect(fitting, `${name}: ${textOf(answer)}`).toContain(answer.status);
    expectNoLeak(name, answer);
    if (contract.method !== "get") await stage.reset();
  }
});
