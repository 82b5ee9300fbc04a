import { openFirst, tap, type Tour } from "../support/tour";

export const tours: Tour[] = [
  {
    who: "a professional",
    account: "ana.souza",
    stops: [
      {
        route: "/feed",
        views: { radius: openFirst(/^\d+ km$/), date: tap("feed.filters.date"), map: tap("feed.showMap") },
      },
      { route: "/shifts/[id]", from: "/shifts" },
      { route: "/my-shifts", views: { applied: tap("feed.mine.applied") } },
    ],
  },
  {
    who: "a manager",
    account: "marcos.lima",
    stops: [
      { route: "/rate/[id]", from: "/allocations?status=checked_out" },
      {
        route: "/ratings/[type]/[id]",
        from: async ({ client }) => `/ratings/organisation/${(await client.get("/me")).organisation.id}`,
      },
    ],
  },
];
