import { createGeocoder, type Geocoder, type GeocoderOptions } from "@/server/gateways/places/geocoder";
import { placeOf } from "@/server/gateways/places/place-of";
import { searchTowns } from "@/server/gateways/places/towns";

export interface Places extends Geocoder {
  placeOf: typeof placeOf;
  searchTowns: typeof searchTowns;
}

export function openPlaces(geocoder: GeocoderOptions): Places {
  return { ...createGeocoder(geocoder), placeOf, searchTowns };
}
