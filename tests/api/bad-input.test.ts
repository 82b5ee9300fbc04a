import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { spoil, spoilingsOf } from "../support/bad-values";
import { listedRoutes, pathOf, sendSample, withScene } from "../support/every-route";

const stage = withScene();

/** These are only ever hashed, so any character is as good as another. */
const anyCharacters = /password$|^refreshToken$/i;
/** A refused check-in or check-out is kept, for the timeline. */
const keepsRefusals = /\/check-(in|out)$/;

const isRefusal = ({ status, body }) =>
  status >= 400 &&
  status < 500 &&
  typeof body.code === "string" &&
  /\w \w/.test(body.message) &&
  !/\{\{|refusals\./.test(JSON.stringify([body.message, body.fields]));

function spoiledSamples(contract, sample) {
  const spoiled = ["query", "body"].flatMap((part) =>
    spoilingsOf(contract[part], sample[part], part === "query" || Boolean(contract.upload)).map((spoiling) => ({
      what: `${spoiling.path.join(".")} = ${JSON.stringify(spoiling.value)?.slice(0, 50)}`,
      odd: spoiling.odd || (anyCharacters.test(`${spoiling.path[0]}`) && /^a.b$/s.test(`${spoiling.value}`)),
      sample: { ...sample, [part]: spoil(sample[part], spoiling) },
    })),
  );
  const ids = (sample.ids ?? []).flatMap((_, index) =>
    [randomUUID(), "1", "%00", "%ED%A0%80", "x".repeat(9000)].map((id) => ({
      what: `id ${index} = ${id.slice(0, 50)}`,
      sample: { ...sample, ids: sample.ids.with(index, id) },
    })),
  );
  const files = (contract.upload ? [undefined, "", "\0text", Buffer.alloc(contract.upload.maxBytes + 1)] : []).map(
    (file) => ({
      what: `a file of ${file?.length} bytes`,
      sample: { ...sample, file },
    }),
  );
  return [...spoiled, ...ids, ...files];
}

const unreadableBodies = [
  ["application/json", '{"a":'],
  ["application/json", "null"],
  ["application/json", JSON.stringify({ padding: "x".repeat(200_000) })],
  ["application/json; charset=ebcdic", "{}"],
];
const unreadableForms = [
  ["multipart/form-data", "text"],
  ["multipart/form-data; boundary=b", '--b\r\nContent-Disposition: form-data; name="a"\r\n\r\ncut sh'],
  ["application/json", "{}"],
];

async function sendRaw(person, contract, sample, [contentType, body]) {
  const headers = { authorization: `Bearer ${person.accessToken}`, "content-type": contentType };
  const response = await fetch(person.base + pathOf(contract, sample), {
    method: contract.method.toUpperCase(),
    headers,
    body,
  });
  return { status: response.status, body: await response.json() };
}

const takingInput = listedRoutes.filter(
  ({ contract: { path, query, body, upload } }) => query || body || upload || path.includes(":"),
);

test.each(takingInput)("$name", async ({ contract, admitted, sampleIn }) => {
  const person = stage.scene.people[admitted[0]];
  const sample = sampleIn(stage.scene);
  const attempts = spoiledSamples(contract, sample);
  const before = await stage.hashes();
  const wrong = [];
  const note = (what, { status, body }) => wrong.push(`${what}: ${status} ${JSON.stringify(body).slice(0, 120)}`);

  for (const { what, sample: spoiled } of attempts.filter(({ odd }) => !odd)) {
    const answer = await sendSample(person, contract, spoiled);
    if (!isRefusal(answer)) note(what, answer);
  }
  for (const raw of contract.upload ? unreadableForms : contract.body ? unreadableBodies : []) {
    const answer = await sendRaw(person, contract, sample, raw);
    if (!isRefusal(answer)) note(`${raw}`.slice(0, 60), answer);
  }
  expect(wrong).toEqual([]);
  expect(await stage.hashes()).toEqual(before);

  for (const { what, sample: spoiled } of attempts.filter(({ odd }) => odd)) {
    const answer = await sendSample(person, contract, spoiled);
    if (answer.status >= 300 && !isRefusal(answer)) note(what, answer);
    if (contract.method === "get") continue;
    if (answer.status < 300 || keepsRefusals.test(contract.path)) await stage.reset();
    else expect(await stage.hashes(), what).toEqual(before);
  }
  expect(wrong).toEqual([]);
});
