import { usualShift } from "../cast";
import { anyManager, manager, on, type RouteTable } from "../route-samples";

const terms = (s) => ({ ...usualShift, siteId: s.manager.site.id });

// prettier-ignore
export const table: RouteTable = {
  "post /shifts": [manager, (s) => ({ body: terms(s) })],
  "post /shift-series": [manager, (s) => ({ body: { ...terms(s), alsoOn: ["2027-02-20"], publish: true } })],
  "put /shifts/:id": [manager, (s) => on(s.draft, { ...terms(s), version: s.draft.version })],
  "delete /shifts/:id": [manager, (s) => on(s.draft)],
  "post /shifts/:id/publish": [manager, (s) => on(s.draft)],
  "post /shifts/:id/cancel": [manager, (s) => on(s.appliedShift)],
  "get /organisation/shifts": [anyManager],
  "get /organisation/dashboard": [anyManager],
};
