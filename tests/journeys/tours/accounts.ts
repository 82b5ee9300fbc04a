import { tap, type Tour } from "../support/tour";

export const tours: Tour[] = [
  {
    who: "a visitor",
    stops: [
      {
        route: "/sign-in",
        views: { signUp: tap("welcome.mode.signUp"), errors: tap("welcome.roles.professional.submit") },
      },
      { route: "/forgot-password", views: { code: tap("accounts.reset.haveCode") } },
      { route: "/+not-found", from: async () => "/nowhere", views: { demo: tap("demo.strip") } },
    ],
  },
  {
    who: "a professional",
    account: "ana.souza",
    stops: [{ route: "/profile" }, { route: "/settings/delete" }],
  },
  {
    who: "a manager",
    account: "marcos.lima",
    stops: [
      { route: "/org/profile" },
      { route: "/settings/details" },
      { route: "/settings/password" },
      { route: "/settings/appearance" },
    ],
  },
  {
    who: "a reviewer",
    account: "rita.campos",
    atDesk: true,
    stops: [{ route: "/review/profile" }],
  },
];
