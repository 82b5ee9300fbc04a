import { addHours } from "date-fns/addHours";
import { usualShift } from "@/tests/support/cast";
import { tap, type Tour } from "../support/tour";
import { type Visitor } from "../support/visitor";

async function newDraft({ client }: Visitor) {
  const [site] = (await client.get("/sites")).items;
  const schedule = { startsAt: addHours(Date.now(), 72), endsAt: addHours(Date.now(), 84) };
  return `/org/shifts/${(await client.post("/shifts", { ...usualShift, ...schedule, siteId: site.id })).id}`;
}

export const tours: Tour[] = [
  {
    who: "a manager",
    account: "marcos.lima",
    stops: [
      { route: "/org/dashboard" },
      { route: "/org/shifts/new", views: { errors: tap("shifts.editor.publish_one") } },
      {
        route: "/org/shifts/[id]",
        from: "/organisation/shifts?need=applicants",
        views: { decline: tap("applications.decline") },
      },
      { route: "/org/shifts/[id]/edit", from: "/organisation/shifts?status=open" },
      { route: "/org/shifts/[id]/duplicate", from: "/organisation/shifts" },
    ],
  },
  {
    who: "a manager with a draft",
    account: "marcos.lima",
    stops: [{ route: "/org/shifts/[id]", from: newDraft, views: { delete: tap("shifts.page.delete") } }],
  },
];
