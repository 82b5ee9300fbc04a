import { expect, test } from "vitest";
import { directionsUrl } from "@/components/map/directions";

test.each([
  ["android", "geo:-23.557200,-46.669200?q=-23.557200,-46.669200"],
  ["Mozilla/5.0 (Linux; Android 10; K) Chrome/130.0 Mobile", "geo:-23.557200,-46.669200?q=-23.557200,-46.669200"],
  ["ios", "https://maps.apple.com/?daddr=-23.557200,-46.669200"],
  ["Mozilla/5.0 (iPhone; CPU iPhone OS 17_5 like Mac OS X)", "https://maps.apple.com/?daddr=-23.557200,-46.669200"],
  ["Mozilla/5.0 (Windows NT 10.0; Win64; x64)", "https://www.openstreetmap.org/directions?to=-23.557200,-46.669200"],
])("%s", (device, url) => {
  expect(directionsUrl({ lat: -23.5572, lng: -46.6692 }, device)).toBe(url);
});
