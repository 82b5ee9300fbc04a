import type { Point } from "@/shared/rules/vocabulary";

/** A `home` is a patient's, so its name, address and point are kept from those who do not work there. */
export const siteKinds = ["facility", "home"] as const;
export type SiteKind = (typeof siteKinds)[number];

/** A fence as it stood until an instant, given as ISO text. */
export interface FormerFence {
  point: Point;
  geofenceM: number;
  until: string;
}
