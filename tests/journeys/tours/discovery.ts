import { openFirst, tap, type Tour } from "../support/tour";

export const tours: Tour[] = [
  {
    who: "a professional",
    account: "ana.souza",
    stops: [
      {
        route: "/feed",
        views: {
          choices: tap("feed.filters.more"),
          radius: openFirst(/^\d+ km$/),
          date: tap("feed.filters.date"),
          map: tap("feed.showMap"),
          nights: async (visitor) => {
            for (const key of ["hideMap", "filters.period.night", "filters.sort.pay"]) await visitor.tap(`feed.${key}`);
          },
        },
      },
      {
        route: "/shifts/[id]",
        from: "/shifts",
        views: {
          home: async ({ page, client }) => {
            const { items } = await client.get("/shifts?limit=100");
            await page.goto(`/shifts/${items.find(({ site }) => site.rough).id}`);
          },
        },
      },
      { route: "/my-shifts", views: { applied: tap("feed.mine.applied") } },
      { route: "/my-month" },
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
