import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test, vi } from "vitest";
import { checkConformance } from "./conformance";
import { loadOperatorRail } from "./operator-rail";

const parties = {
  pixKeyType: "email",
  pixKey: "ana@example.com",
  payeeCpf: "52998224725",
  payerCnpj: "12ABC34501DE35",
} as const;
const transfer = { ...parties, id: "A".repeat(20), amountCents: 1 };
const folder = await mkdtemp(join(tmpdir(), "pix-rail-"));
afterAll(() => rm(folder, { recursive: true }));

let modules = 0;
async function moduleOf(source) {
  const path = join(folder, `rail-${++modules}.mjs`);
  await writeFile(path, source);
  return path;
}

const bank = (onRepeat) => `
  const states = new Map();
  let serial = 0;
  export default () => ({
    payers: ["12.ABC.345/01DE-35"],
    async send({ id, pixKeyType }) {
      if (states.has(id)) ${onRepeat};
      states.set(id, pixKeyType === "random" ? { status: "rejected", code: "AC03" } : { status: "paid", reference: "E" + ++serial });
      return { status: "processing" };
    },
    ask: async ({ id }) => states.get(id) ?? { status: "not_found" },
  });`;

async function failedChecks(source) {
  const path = await moduleOf(source);
  const results = await checkConformance(() => loadOperatorRail(path), parties);
  return results.filter(({ failure }) => failure).map(({ name }) => name);
}

test("a sound adapter passes the conformance suite", async () => {
  expect(await failedChecks(bank('return { status: "already_exists" }'))).toEqual([]);
});

test("an adapter that pays a repeated id fails it", async () => {
  expect(await failedChecks(bank("states.delete(id)"))).toContain("sending the id again pays nothing more");
});

test("a module that is not an adapter stops the start, naming the cause", async () => {
  await expect(loadOperatorRail(await moduleOf("export default () => ({})"))).rejects.toThrow(
    /PIX_RAIL_MODULE.*`send` and `ask`/,
  );
  await expect(loadOperatorRail(join(folder, "absent.mjs"))).rejects.toThrow(/PIX_RAIL_MODULE.*absent/);
});

test("an adapter pays for the organisations that it lists, and must list some", async () => {
  const rail = await loadOperatorRail(await moduleOf(bank("")));
  expect([rail.paysFor("12ABC34501DE35"), rail.paysFor("11222333000181")]).toEqual([true, false]);
  expect(rail.paysCompanies).toBe(false);
  const listingNobody = await moduleOf("export default () => ({ send() {}, ask() {} })");
  await expect(loadOperatorRail(listingNobody)).rejects.toThrow(/`payers` must list/);
});

test("a malformed or late answer is no answer", async () => {
  const rail = await loadOperatorRail(
    await moduleOf(
      'export default () => ({ payers: ["12ABC34501DE35"], send: async () => ({ status: "failed" }), ask: (_, { signal }) => new Promise(() => (globalThis.askSignal = signal)) })',
    ),
  );
  await expect(rail.send(transfer)).rejects.toThrow();
  vi.useFakeTimers();
  const asked = expect(rail.ask(transfer)).rejects.toThrow("No answer within 20 s");
  await vi.advanceTimersByTimeAsync(20_000);
  await asked;
  expect(globalThis.askSignal.aborted).toBe(true);
  vi.useRealTimers();
});
