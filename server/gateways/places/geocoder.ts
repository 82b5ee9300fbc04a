import { z } from "zod";
import { placeOf } from "@/server/gateways/places/place-of";
import { townInAddress } from "@/server/gateways/places/towns";
import type { Point } from "@/shared/rules/vocabulary";

export interface Proposal {
  point: Point;
  /** Whether the point is the address itself, or only the centre of its town. */
  precision: "address" | "town";
}

export interface Geocoder {
  /** Nothing when the address is not found and names no known town. */
  propose(address: string): Promise<Proposal | undefined>;
}

export interface GeocoderOptions {
  /** The operator's own Nominatim-compatible server. Without one, no address leaves this process. */
  url: string | undefined;
  onFailure: (error: unknown) => void;
  timeLimitMs?: number;
}

const matches = z.array(
  z.object({ lat: z.coerce.number().min(-90).max(90), lon: z.coerce.number().min(-180).max(180) }),
);

async function lookUp(baseUrl: string, address: string, timeLimitMs: number): Promise<Point | undefined> {
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/(\/search)?\/?$/, "/search");
  for (const [name, value] of Object.entries({ q: address, format: "jsonv2", countrycodes: "br", limit: "1" })) {
    url.searchParams.set(name, value);
  }
  const answer = await fetch(url, {
    headers: { "user-agent": "Plantonista" },
    redirect: "error",
    signal: AbortSignal.timeout(timeLimitMs),
  });
  if (!answer.ok) throw new Error(`The geocoder answered ${answer.status}`);
  const [match] = matches.parse(await answer.json());
  return match && { lat: match.lat, lng: match.lon };
}

/** A slow or failing server never stops a site from being saved: the town's centre is proposed instead. */
export function createGeocoder({ url, onFailure, timeLimitMs = 5000 }: GeocoderOptions): Geocoder {
  return {
    async propose(address: string): Promise<Proposal | undefined> {
      const point = url ? await lookUp(url, address, timeLimitMs).catch(onFailure) : undefined;
      if (point && (await placeOf(point)).value) return { point, precision: "address" };
      const town = await townInAddress(address);
      return town && { point: town.point, precision: "town" };
    },
  };
}
