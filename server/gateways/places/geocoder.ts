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
  z.object({
    lat: z.coerce.number().min(-90).max(90),
    lon: z.coerce.number().min(-180).max(180),
    place_rank: z.coerce.number().optional(),
  }),
);

/** Nominatim ranks a state from 5, a town or its parts from 13, and a street or building from 26. */
const ranks = { town: 13, street: 26 };

async function lookUp(baseUrl: string, address: string, timeLimitMs: number): Promise<Proposal | undefined> {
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
  const rank = match?.place_rank ?? ranks.street;
  if (!match || rank < ranks.town) return undefined;
  return { point: { lat: match.lat, lng: match.lon }, precision: rank < ranks.street ? "town" : "address" };
}

/** A slow or failing server never stops a site from being saved: the town's centre is proposed instead. */
export function createGeocoder({ url, onFailure, timeLimitMs = 5000 }: GeocoderOptions): Geocoder {
  return {
    async propose(address: string): Promise<Proposal | undefined> {
      const match = url ? await lookUp(url, address, timeLimitMs).catch(onFailure) : undefined;
      if (match && (await placeOf(match.point)).value) return match;
      const town = await townInAddress(address);
      return town && { point: town.point, precision: "town" };
    },
  };
}
