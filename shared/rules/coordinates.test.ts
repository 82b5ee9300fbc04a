import { expect, test } from "vitest";
import { formatCoordinates, readCoordinates } from "@/shared/rules/coordinates";

const point = { lat: -23.5575, lng: -46.67 };

test.each([
  "-23.5575, -46.67",
  "-23.5575,-46.67",
  "(-23.5575 -46.67)",
  "-23,5575, -46,67",
  "-23,5575,-46,67",
  "-23,5575; -46,67",
  "\u200e−23.5575,\u00a0−46.67\n",
  "Latitude: -23,5575\nLongitude: -46,67",
  "23.5575° S, 46.67° W",
  "46.67W 23.5575S",
  `23°33'27.0"S 46°40'12.0"W`,
  "23º 33′ 27″ S, 46º 40′ 12″ O",
  "S 23° 33,45' O 46° 40,2'",
  "-23° 33' 27'', -46° 40' 12''",
  "https://www.google.com/maps/@-23.5575,-46.67,17z",
  "https://www.google.com/maps/place/Hospital/@-23.51,-46.61,15z/data=!4m6!3m5!8m2!3d-23.5575!4d-46.67",
  "Veja: https://maps.google.com/?q=-23.5575%2C-46.67",
  "https://maps.apple.com/?ll=-23.5575,-46.67&q=Hospital",
  "https://www.openstreetmap.org/?mlat=-23.5575&mlon=-46.67#map=17/-23.5/-46.6",
  "geo:-23.5575,-46.67",
  formatCoordinates(point),
])("reads %j", (pasted) => {
  expect(readCoordinates(pasted)).toEqual({ value: point });
});

test("keeps a northern latitude north", () => {
  expect(readCoordinates(`2°49'12"N 60°40'12"W`).value).toEqual({ lat: 2.82, lng: -60.67 });
});

test.each([
  ["", "coordinates_unreadable"],
  ["Avenida Paulista, 1000", "coordinates_unreadable"],
  ["-23,56", "coordinates_unreadable"],
  ["-23.5575", "coordinates_unreadable"],
  ["23.5 S, 46.6 S", "coordinates_unreadable"],
  ["-123.5, -46.6", "coordinates_out_of_range"],
  [`23°75'00"S 46°40'12"W`, "coordinates_out_of_range"],
  ["https://maps.app.goo.gl/AbCdEf", "link_without_coordinates"],
])("refuses %j as %s", (pasted, code) => {
  expect(readCoordinates(pasted)).toEqual({ refusal: { code } });
});

test("of a place searched for and another then clicked, a link gives the one clicked", () => {
  const link =
    "https://www.google.com/maps/place/B/@-23.5,-46.6,15z/data=!4m9!1m2!8m2!3d-23.5575!4d-46.67!3m5!8m2!3d-23.5999!4d-46.7152!16s";
  expect(readCoordinates(link)).toEqual({ value: { lat: -23.5999, lng: -46.7152 } });
});
