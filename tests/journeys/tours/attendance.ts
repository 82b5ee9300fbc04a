import { openFirst, tap, type Tour } from "../support/tour";

const askedIn =
  (list, screen = "allocations") =>
  async ({ client }) =>
    `/${screen}/${(await client.get(list)).items[0].allocationId}`;

export const tours: Tour[] = [
  {
    who: "a professional",
    account: "ana.souza",
    stops: [
      {
        route: "/check-in/[id]",
        from: "/allocations?phase=current",
        views: {
          refused: tap("places.pretend.near_site", "attendance.checkIn"),
          ask: tap("attendance.ask.open.check_in"),
        },
      },
    ],
  },
  {
    who: "a professional on shift",
    account: "igor.menezes",
    stops: [
      { route: "/check-in/[id]", from: "/allocations?status=checked_in", views: { early: tap("attendance.checkOut") } },
    ],
  },
  {
    who: "a manager",
    account: "marcos.lima",
    stops: [
      { route: "/org/live" },
      { route: "/org/hours", views: { dispute: tap("approvals.dispute.action") } },
      {
        route: "/allocations/[id]",
        from: askedIn("/time-requests"),
        views: { decline: tap("attendance.request.decline") },
      },
      { route: "/settings/notifications" },
    ],
  },
  {
    who: "a manager at a desk",
    account: "marcos.lima",
    atDesk: true,
    stops: [
      { route: "/org/live" },
      { route: "/org/hours" },
      {
        route: "/allocations/[id]",
        from: askedIn("/extras"),
        views: { "another amount": tap("extras.anotherAmount"), extra: tap("extras.award.title") },
      },
    ],
  },
  {
    who: "a professional who has asked for a time",
    account: "camila.duarte",
    stops: [
      {
        route: "/check-in/[id]",
        from: askedIn("/time-requests", "check-in"),
        views: { withdraw: tap("attendance.ask.withdraw") },
      },
      { route: "/allocations/[id]", from: askedIn("/time-requests") },
    ],
  },
  {
    who: "a reviewer",
    account: "rita.campos",
    atDesk: true,
    stops: [
      { route: "/review/cases", views: { chosen: openFirst(/Ltda|S\.A\./) } },
      { route: "/review/case/[id]", from: "/review/cases" },
    ],
  },
];
