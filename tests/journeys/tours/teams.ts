import { tap, type Tour } from "../support/tour";
import { demoClient, type Visitor } from "../support/visitor";

async function linkOfAnotherTeam({ client }: Visitor) {
  return (await demoClient(client.base, "marcos.lima").get("/team-link")).link.id;
}

async function openNursingShift({ client }: Visitor) {
  const [{ shift }] = (await client.get("/absences")).items;
  const { items } = await demoClient(client.base, "ana.souza").get("/shifts?specialty=nursing&limit=100");
  return `/open/shift/${items.findLast(({ orgId }) => orgId === shift.orgId).id}`;
}

export const tours: Tour[] = [
  {
    who: "a professional",
    account: "ana.souza",
    stops: [
      { route: "/inbox" },
      { route: "/offers", views: { decline: tap("cover.offers.declineTicked") } },
      { route: "/teams", views: { leave: tap("teams.mine.leave") } },
      { route: "/busy-hours", views: { weekly: tap("busy.add", "busy.repeat.weekly") } },
      { route: "/my-shifts", views: { "can't come": tap("cover.cantCome.action") } },
    ],
  },
  {
    who: "someone sent a team's link",
    account: "diego.nakamura",
    stops: [{ route: "/join/[id]", from: async (visitor) => `/open/team/${await linkOfAnotherTeam(visitor)}` }],
  },
  {
    who: "a manager",
    account: "marcos.lima",
    stops: [
      {
        route: "/open/[kind]/[id]",
        from: openNursingShift,
        views: { share: tap("cover.share.shift"), offered: tap("cover.reach.offer") },
      },
      { route: "/org/professionals", views: { invite: tap("alerts.invite") } },
      {
        route: "/org/team",
        views: {
          link: tap("teams.link.title"),
          member: tap("teams.more"),
          "to add": tap("teams.tab.none", "teams.act.block"),
        },
      },
      { route: "/allocations/[id]", from: "/absences", views: { release: tap("cover.absence.more") } },
      { route: "/inbox" },
    ],
  },
];
