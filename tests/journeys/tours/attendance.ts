import { openFirst, tap, type Tour } from "../support/tour";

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
      { route: "/settings/notifications" },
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
