import type { Point } from "@/shared/rules/vocabulary";

/**
 * The address that opens the device's own maps app on a point. `device` is the platform's name, or a browser's user
 * agent. Other computers have no such app, and get a web page.
 */
export function directionsUrl({ lat, lng }: Point, device: string): string {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (/android/i.test(device)) return `geo:${point}?q=${point}`;
  if (/^ios$|iPhone|Macintosh/.test(device)) return `https://maps.apple.com/?daddr=${point}`;
  return `https://www.openstreetmap.org/directions?to=${point}`;
}
