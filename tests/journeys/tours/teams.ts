import { tap, type Tour } from "../support/tour";

export const tours: Tour[] = [
  {
    who: "a professional",
    account: "ana.souza",
    stops: [{ route: "/inbox" }],
  },
  {
    who: "a manager",
    account: "marcos.lima",
    stops: [{ route: "/org/professionals", views: { invite: tap("alerts.invite") } }],
  },
];
