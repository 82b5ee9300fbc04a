import { beforeEach } from "vitest";
import { productRoutes } from "@/server/routes/all";
import { withServiceRoutes } from "@/server/routes/service";
import { formWith } from "./cast";
import type { Sample } from "./route-samples";
import { routeTable, setWholeScene } from "./route-table";
import { sceneTime, type Scene } from "./scene";
import { withStandIn } from "./stand-in";
import { saveTables, tableHashes } from "./tables";

export const servedRoutes = withServiceRoutes(productRoutes).map(({ contract }) => ({
  name: `${contract.method} ${contract.path}`,
  contract,
}));

export const listedRoutes = servedRoutes.flatMap(({ name, contract }) => {
  const [admitted, sampleIn = (): Sample => ({})] = routeTable[name] ?? [];
  return admitted ? [{ name, contract, admitted, sampleIn }] : [];
});

export function pathOf(contract, { ids = [], query = {} }: Sample) {
  const unused = [...ids];
  const pairs = Object.entries(query).flatMap(([name, value]) => [value ?? []].flat().map((one) => [name, `${one}`]));
  return `${contract.path.replace(/:\w+/g, () => unused.shift())}?${new URLSearchParams(pairs)}`;
}

/** Sends it with whatever token the person holds, and never signs in again. */
export function sendSample(person, contract, sample: Sample) {
  const { body, file } = sample;
  const payload = contract.upload
    ? formWith(body ?? {}, contract.upload.field, ...(file === undefined ? [] : [file]))
    : body;
  return person.sendOnce(contract.method, pathOf(contract, sample), payload);
}

/** A stand-in on which each test starts from the same scene. */
export function withScene() {
  const world = withStandIn();
  let restore;
  const stage = {
    scene: undefined as Scene,
    hashes: () => tableHashes(world.ctx.db),
    async reset() {
      // Setting the clock waits for the sweeps that a write has woken.
      await world.cast.setClock(sceneTime);
      await restore();
    },
  };
  let setting;
  async function set() {
    stage.scene = await setWholeScene(world);
    await world.cast.setClock(sceneTime);
    restore = await saveTables(world.ctx.db);
  }
  beforeEach(async () => {
    await (setting ??= set());
    await stage.reset();
  });
  return stage;
}
