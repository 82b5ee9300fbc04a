import {
  anyProfessional,
  bothSides,
  manager,
  on,
  professional,
  reason,
  reviewer,
  signedIn,
  type RouteTable,
} from "../route-samples";

// prettier-ignore
export const table: RouteTable = {
  "get /shifts": [anyProfessional],
  "get /shifts/:id": [[...anyProfessional, ...manager], (s) => on(s.openShift)],
  "post /shifts/:id/applications": [anyProfessional, (s) => on(s.openShift)],
  "get /shifts/:id/applications": [manager, (s) => on(s.appliedShift)],
  "get /applications": [anyProfessional],
  "post /applications/:id/confirm": [manager, (s) => on(s.application)],
  "post /applications/:id/decline": [manager, (s) => on(s.application)],
  "post /applications/:id/withdraw": [professional, (s) => on(s.application)],
  "get /allocations/:id/calendar": [professional, (s) => on(s.arriving)],
  "get /allocations/:id/ratings": [[...bothSides, ...reviewer], (s) => on(s.disputed)],
  "post /allocations/:id/ratings": [bothSides, (s) => on(s.checkedOut, { stars: 5, comment: reason })],
  "get /organisations/:id/ratings": [signedIn, (s) => on(s.manager.organisation)],
  "get /professionals/:id/ratings": [signedIn, (s) => on(s.professional)],
};
