import { gazetteer } from "@/server/gateways/places/gazetteer";
import { distanceM } from "@/shared/rules/distance";
import type { Reading } from "@/shared/rules/refusal";
import type { Point, Uf } from "@/shared/rules/vocabulary";

export interface Place {
  uf: Uf;
  /** An IANA name. */
  timeZone: string;
  /** The municipality of the nearest listed place. */
  town: string;
  /** The states that the point could be in, `uf` first. More than one only near a border. */
  nearbyUfs: Uf[];
}

/** Zone borders are exact where nearest towns are only a guess, so the zone settles the state wherever it can. */
const ufsByZone: Record<string, readonly Uf[]> = {
  "America/Araguaina": ["TO"],
  "America/Bahia": ["BA"],
  "America/Belem": ["PA", "AP"],
  "America/Boa_Vista": ["RR"],
  "America/Campo_Grande": ["MS"],
  "America/Cuiaba": ["MT"],
  "America/Eirunepe": ["AM"],
  "America/Fortaleza": ["MA", "PI", "CE", "RN", "PB"],
  "America/Maceio": ["AL", "SE"],
  "America/Manaus": ["AM"],
  "America/Noronha": ["PE"],
  "America/Porto_Velho": ["RO"],
  "America/Recife": ["PE"],
  "America/Rio_Branco": ["AC"],
  "America/Santarem": ["PA"],
  "America/Sao_Paulo": ["GO", "DF", "MG", "ES", "RJ", "SP", "PR", "SC", "RS"],
};

/** A state is a candidate while its nearest town is at most this much farther than the nearest of all. */
const borderDoubtM = 40_000;

async function brazilianZone({ lat, lng }: Point): Promise<string | undefined> {
  if (Math.abs(lat) > 90) return undefined;
  const { find } = await import("geo-tz");
  return find(lat, lng).find((zone) => zone in ufsByZone);
}

/** The Federal District lies between two parallels, with towns of Goiás built right up to them. */
function fitsFederalDistrict({ lat, lng }: Point, uf: Uf): boolean {
  const betweenParallels = lat <= -15.5 && lat >= -16.05;
  const surelyInside = betweenParallels && lng >= -48.2 && lng <= -47.42;
  return uf === "DF" ? betweenParallels : !surelyInside;
}

/** The state, time zone and town of a point in Brazil or its coastal waters. */
export async function placeOf(point: Point): Promise<Reading<Place>> {
  const timeZone = await brazilianZone(point);
  if (!timeZone) {
    const swapped = await brazilianZone({ lat: point.lng, lng: point.lat });
    return { refusal: { code: swapped ? "point_swapped" : "outside_brazil" } };
  }
  const towns = (await gazetteer()).towns
    .filter((town) => ufsByZone[timeZone]?.includes(town.uf) && fitsFederalDistrict(point, town.uf))
    .map((town) => ({ town, awayM: distanceM(point, town.point) }));
  const nearest = towns.reduce((best, other) => (other.awayM < best.awayM ? other : best));
  const nearby = towns.filter(({ awayM }) => awayM <= nearest.awayM + borderDoubtM).map(({ town }) => town.uf);
  const { uf, municipality } = nearest.town;
  return { value: { uf, timeZone, town: municipality, nearbyUfs: [...new Set([uf, ...nearby])] } };
}
