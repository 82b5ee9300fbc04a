import type { Context } from "@/server/services/context";
import type { Cast } from "./cast";
import type { RouteTable } from "./route-samples";
import { setScene, type Scene } from "./scene";

type World = { cast: Cast; ctx: Context };

/** A file in routes/. `arrange` makes the records that only its samples need, which are added to the scene. */
interface Subject {
  table: RouteTable;
  arrange?: (scene: Scene, world: World) => Promise<object>;
}

const subjects = Object.values(import.meta.glob<Subject>("./routes/*.ts", { eager: true }));

/** Every route, who may use it on the scene's records, and a request that works. A new route needs one line. */
export const routeTable: RouteTable = Object.assign({}, ...subjects.map(({ table }) => table));

export async function setWholeScene(world: World): Promise<Scene> {
  const scene = await setScene(world);
  for (const { arrange } of subjects) Object.assign(scene, await arrange?.(scene, world));
  return scene;
}
