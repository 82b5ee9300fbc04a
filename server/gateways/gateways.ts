import type { Logger } from "pino";
import { openPlaces, type Places } from "@/server/gateways/places/places";
import type { Settings } from "@/server/settings";

/** Everything outside the database that services reach. Services know these only by their interfaces. */
export interface Gateways {
  places: Places;
}

export async function openGateways(settings: Settings, log: Logger): Promise<Gateways> {
  return {
    places: openPlaces({
      url: settings.geocoderUrl,
      onFailure: (error) => log.warn({ reason: String(error) }, "The geocoder failed"),
    }),
  };
}
