// Every screen of the demo, with its other states and its sheets, and how each is reached in either language.
import { generateCnpj } from "@brazilian-utils/brazilian-utils/generate-cnpj";
import { addHours } from "date-fns/addHours";
import { documentPhoto, usualShift } from "@/tests/support/cast";
import { chooseFile } from "./credentials";
import { demoClient, type Visitor } from "./visitor";

export interface Stop {
  /** As its file in app/ names it. */
  route: string;
  /** For a route with an `[id]`: the list whose first record it opens, or how to make the address. */
  from?: string | ((visitor: Visitor) => Promise<string>);
  /** Further views of the screen, in order. A sheet that one leaves open is closed before the next. */
  views?: Record<string, (visitor: Visitor) => Promise<unknown>>;
}

export interface Tour {
  who: string;
  account?: string;
  /** Signs up instead. */
  newcomer?: "professional" | "org_manager";
  atDesk?: boolean;
  stops: Stop[];
}

const tap =
  (...keys: string[]) =>
  async (visitor: Visitor) => {
    for (const key of keys) await visitor.tap(key);
  };
const plain = (...routes: string[]) => routes.map((route) => ({ route }));
const openFirst = (text) => (visitor: Visitor) => visitor.page.getByRole("button", { name: text }).first().click();

const professionalOnboarding: Stop["views"] = {
  async specialties(visitor) {
    await visitor.type("onboarding.cpf", "529.982.247-25");
    await visitor.tap("onboarding.next");
    await visitor.tap("common.specialty.nursing");
  },
  async registration(visitor) {
    await visitor.tap("onboarding.next");
    await visitor.type("credentials.form.number", "COREN-SP 123.456-ENF");
  },
  states: tap("credentials.form.state"),
  async document(visitor) {
    await visitor.tap("onboarding.next");
    await chooseFile(visitor.page, await documentPhoto(), { through: visitor.t("credentials.form.file") });
    await visitor.page.getByText("carteira.jpg").waitFor();
  },
  pix: tap("onboarding.next", "onboarding.useOwn.cpf"),
  towns: tap("onboarding.next", "places.picker.town"),
  async area(visitor) {
    await visitor.tap("places.picker.town");
    await openFirst("São Paulo, SP")(visitor);
  },
  summary: tap("onboarding.next"),
};

const organisationOnboarding: Stop["views"] = {
  join: tap("organisations.onboarding.join"),
  async site(visitor) {
    await visitor.tap("organisations.onboarding.create");
    await visitor.type("organisations.legalName", "Associação Beneficente Nossa Senhora da Conceição");
    await visitor.type("organisations.cnpj", generateCnpj());
    await visitor.tap("organisations.next");
    await visitor.type("organisations.site.name", "Pronto-Socorro Nossa Senhora da Conceição");
    await visitor.type("organisations.site.address", "Av. Doutor Arnaldo, 100, São Paulo - SP");
  },
  point: tap("organisations.next"),
  coordinates: tap("places.picker.paste"),
  summary: tap("organisations.site.confirmPoint"),
};

async function newDraft({ client }: Visitor) {
  const [site] = (await client.get("/sites")).items;
  const schedule = { startsAt: addHours(Date.now(), 72), endsAt: addHours(Date.now(), 84) };
  return `/org/shifts/${(await client.post("/shifts", { ...usualShift, ...schedule, siteId: site.id })).id}`;
}

async function waitingBankFile({ client }: Visitor) {
  const [made] = (await client.get("/bank-files")).items.filter(({ status }) => status === "waiting");
  const [owed] = (await client.get("/payouts?status=pending")).items;
  return made ?? client.post("/bank-files", { payoutIds: [owed.id] });
}

async function previewReturn(visitor: Visitor) {
  const answer = await visitor.client.get(
    `/demo/bank-files/${(await waitingBankFile(visitor)).id}/return?answer=mixed`,
  );
  const file = { name: "PX000001.RET", mimeType: "text/plain", through: visitor.t("bank.return.choose") };
  await chooseFile(visitor.page, answer, file);
  await visitor.page.getByTestId("return-line").first().waitFor();
}

async function missingPaymentCase({ client }: Visitor) {
  const payee = demoClient(client.base, "fatima.ribeiro");
  const { items } = await payee.get("/payouts?status=paid");
  const { id, allocationId } = items.find(({ reportable }) => reportable);
  await payee.post(`/payouts/${id}/not-received`, { reason: "Não aparece no extrato do meu banco." });
  return `/review/case/${(await client.get(`/allocations/${allocationId}/cases`)).items[0].id}`;
}

async function openPixCode({ client }: Visitor) {
  const [open] = (await client.get("/payouts?status=processing")).items;
  const [owed] = (await client.get("/payouts?status=pending")).items;
  if (!open) await client.post(`/payouts/${owed.id}/pix-code`);
  return `/org/pay/${(open ?? owed).id}`;
}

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
    who: "a new professional",
    newcomer: "professional",
    stops: [{ route: "/onboarding/professional", views: professionalOnboarding }],
  },
  {
    who: "a new manager",
    newcomer: "org_manager",
    stops: [{ route: "/onboarding/organisation", views: organisationOnboarding }],
  },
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
      {
        route: "/check-in/[id]",
        from: "/allocations?phase=current",
        views: {
          refused: tap("places.pretend.near_site", "attendance.checkIn"),
          ask: tap("attendance.ask.open.check_in"),
        },
      },
      { route: "/earnings" },
      {
        route: "/history",
        views: { filters: tap("earnings.history.filters"), calendar: tap("earnings.history.calendar") },
      },
      { route: "/allocations/[id]", from: "/allocations?status=paid" },
      { route: "/payouts", views: { filters: tap("payouts.filter.more") } },
      { route: "/credentials", views: { document: tap("credentials.document") } },
      ...plain("/pix-key", "/credentials/new", "/work-preferences", "/profile", "/inbox", "/settings/delete"),
    ],
  },
  {
    who: "a professional on shift",
    account: "igor.menezes",
    stops: [
      { route: "/check-in/[id]", from: "/allocations?status=checked_in", views: { early: tap("attendance.checkOut") } },
    ],
  },
  { who: "a professional whose key was refused", account: "camila.duarte", stops: plain("/earnings") },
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
      { route: "/org/live" },
      { route: "/org/hours", views: { dispute: tap("approvals.dispute.action") } },
      { route: "/allocations/[id]", from: "/allocations?status=disputed" },
      { route: "/rate/[id]", from: "/allocations?status=checked_out" },
      { route: "/org/professionals", views: { invite: tap("alerts.invite") } },
      { route: "/org/managers", views: { invite: tap("organisations.managers.invite") } },
      { route: "/org/sites/[id]", from: "/sites" },
      {
        route: "/ratings/[type]/[id]",
        from: async ({ client }) => `/ratings/organisation/${(await client.get("/me")).organisation.id}`,
      },
      ...plain("/org/history", "/org/statements", "/org/sites", "/org/sites/new", "/org/profile"),
      ...plain(
        ...["organisation", "details", "password", "notifications", "appearance"].map((page) => `/settings/${page}`),
      ),
    ],
  },
  {
    who: "a manager with a draft",
    account: "marcos.lima",
    stops: [{ route: "/org/shifts/[id]", from: newDraft, views: { delete: tap("shifts.page.delete") } }],
  },
  {
    who: "a manager who pays by code",
    account: "paula.andrade",
    stops: [
      { route: "/org/payments", views: { rail: tap("payments.rail.current") } },
      { route: "/org/pay/[id]", from: openPixCode, views: { notPaid: tap("payments.pay.notPaid") } },
    ],
  },
  {
    who: "a manager who pays by file",
    account: "renato.queiroz",
    stops: [
      {
        route: "/org/bank-files/[id]",
        from: async (visitor) => `/org/bank-files/${(await waitingBankFile(visitor)).id}`,
        views: { void: tap("bank.void.action") },
      },
      { route: "/org/bank-files/return", views: { preview: previewReturn } },
      ...plain("/org/bank-files", "/org/bank-files/new", "/org/bank-details"),
    ],
  },
  {
    who: "a reviewer",
    account: "rita.campos",
    atDesk: true,
    stops: [
      { route: "/review/queue", views: { chosen: openFirst(/^Olívia/), reject: tap("review.reject") } },
      { route: "/review/credentials/[id]", from: "/review/credentials", views: { terms: tap("review.changeTerms") } },
      { route: "/review/cases", views: { chosen: openFirst(/Ltda|S\.A\./) } },
      { route: "/review/case/[id]", from: "/review/cases" },
      { route: "/review/directory", views: { organisations: tap("review.organisations") } },
      { route: "/review/professionals/[id]", from: "/review/professionals" },
      { route: "/review/profile" },
    ],
  },
  {
    who: "a reviewer on a phone",
    account: "rita.campos",
    stops: [{ route: "/review/case/[id]", from: missingPaymentCase }, ...plain("/review/queue")],
  },
];
