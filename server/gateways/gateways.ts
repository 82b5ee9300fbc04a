import type { Settings } from "@/server/settings";

/** Everything outside the database that services reach. Services know these only by their interfaces. */
export interface Gateways {}

export async function openGateways(settings: Settings): Promise<Gateways> {
  return {};
}
