import type { Town } from "@/server/gateways/places/gazetteer";
import type { Proposal } from "@/server/gateways/places/geocoder";
import type { Place } from "@/server/gateways/places/place-of";
import type { Context } from "@/server/services/context";
import { badValue } from "@/server/services/refused";
import type { Page } from "@/shared/contracts/fields";
import type { Point } from "@/shared/rules/vocabulary";

const townsShown = 20;

/** The state, zone and town of a point, or a refusal beside `field` when it is not in Brazil. */
export async function locate(ctx: Context, point: Point, field = "point"): Promise<Place> {
  const { value, refusal } = await ctx.gateways.places.placeOf(point);
  if (refusal) throw badValue(refusal, field);
  return value;
}

/** May ask the operator's geocoder, so it runs outside transactions. */
export async function proposePoint(ctx: Context, address: string): Promise<Proposal> {
  const proposal = await ctx.gateways.places.propose(address);
  if (!proposal) throw badValue({ code: "town_not_found" }, "address");
  return proposal;
}

export async function listTowns(ctx: Context, name: string): Promise<Page<Town>> {
  return { items: await ctx.gateways.places.searchTowns(name, townsShown), nextCursor: null };
}
