import type { Reading } from "@/shared/rules/refusal";
import type { Point } from "@/shared/rules/vocabulary";

const decimal = String.raw`(-?\d{1,3}\.\d+)`;

/** Where map links keep a position. A link can hold both a marker and the centre of the view, so markers come first. */
const linkPatterns = [
  // After a search, the place that was searched for comes first and the one that was clicked comes last.
  `!3d${decimal}!4d${decimal}(?!.*!3d${decimal}!4d)`,
  `[?&]mlat=${decimal}&mlon=${decimal}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${decimal},[+ ]*${decimal}`,
  `/(?:place|search)/${decimal},[+ ]*${decimal}`,
  `(?:[?&]ll=|@|geo:)${decimal},${decimal}`,
  String.raw`#map=\d+/${decimal}/${decimal}`,
].map((pattern) => new RegExp(pattern));

const amount = String.raw`(\d{1,3}(?:[.,]\d+)?)`;
// Portuguese writes east and west as L (leste) and O (oeste).
const hemisphere = "([NSEWLO])";
const magnitude = String.raw`([+-])? ?${amount}(?: ?°(?: ?${amount} ?'(?: ?${amount} ?")?)?)?`;
const between = "(?: ?[,;/] ?| )";

const lettersLast = `()${magnitude} ?${hemisphere}?`;
const lettersFirst = `${hemisphere} ?${magnitude}()`;
const pairPatterns = [lettersLast, lettersFirst].map((angle) => new RegExp(`^${angle}${between}${angle}$`));
const groupsPerAngle = 6;

interface Angle {
  degrees: number;
  axis?: "lat" | "lng";
}

function readAngle([before, sign, ...rest]: (string | undefined)[]): Angle {
  const [degrees = 0, minutes = 0, seconds = 0] = rest.slice(0, 3).map((part) => Number(part?.replace(",", ".") ?? 0));
  const letter = before || rest[3];
  const size = minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : Number.NaN;
  const signed = sign === "-" || (letter && "SWO".includes(letter)) ? -size : size;
  return letter ? { degrees: signed, axis: "NS".includes(letter) ? "lat" : "lng" } : { degrees: signed };
}

function fromLink(link: string): Point | undefined {
  const plain = link.replace(/%2C/gi, ",").replace(/%20/g, " ");
  const found = linkPatterns.map((pattern) => pattern.exec(plain)).find(Boolean);
  return found ? { lat: Number(found[1]), lng: Number(found[2]) } : undefined;
}

function fromPair(typed: string): Point | undefined {
  const plain = typed
    .toUpperCase()
    .replace(/LAT(?:ITUDE)?|LONG?(?:ITUDE)?|LNG|[:=()[\]]/g, " ")
    .replace(/[−–—]/g, "-")
    .replace(/[º˚]/g, "°")
    .replace(/[′’´]/g, "'")
    .replace(/''|[″”]/g, '"')
    .replace(/\s+/g, " ")
    .trim();
  const found = pairPatterns.map((pattern) => pattern.exec(plain)).find(Boolean);
  if (!found) return undefined;
  const halves = [found.slice(1, 1 + groupsPerAngle), found.slice(1 + groupsPerAngle)] as const;
  // Whole degrees place nothing within 100 km, and "-23,56" is one number with a decimal comma, not two.
  if (halves.some(([, , degrees = "", minutes]) => !minutes && !/[.,]/.test(degrees))) return undefined;
  const first = readAngle(halves[0]);
  const second = readAngle(halves[1]);
  if (first.axis && first.axis === second.axis) return undefined;
  return first.axis === "lng" || second.axis === "lat"
    ? { lat: second.degrees, lng: first.degrees }
    : { lat: first.degrees, lng: second.degrees };
}

export function samePoint(a: Point, b: Point): boolean {
  return a.lat === b.lat && a.lng === b.lng;
}

/** Six decimals are about 10 cm. */
export function roundPoint({ lat, lng }: Point, decimals = 6): Point {
  return { lat: Number(lat.toFixed(decimals)), lng: Number(lng.toFixed(decimals)) };
}

/** Reads pasted coordinates: decimals with dots or commas; degrees, minutes and seconds; or a link to a map. */
export function readCoordinates(pasted: string): Reading<Point> {
  const text = pasted.replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "");
  const isLink = /https?:\/\/|geo:|\/maps/i.test(text);
  const point = isLink ? fromLink(text) : fromPair(text);
  if (!point) return { refusal: { code: isLink ? "link_without_coordinates" : "coordinates_unreadable" } };
  if (!(Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180))
    return { refusal: { code: "coordinates_out_of_range" } };
  return { value: roundPoint(point) };
}

/** In the form that `readCoordinates` and every map read back. */
export function formatCoordinates({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
