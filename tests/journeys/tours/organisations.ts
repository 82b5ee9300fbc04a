import { generateCnpj } from "@brazilian-utils/brazilian-utils/generate-cnpj";
import { documentPhoto } from "@/tests/support/cast";
import { chooseFile } from "../support/credentials";
import { openFirst, tap, type Stop, type Tour } from "../support/tour";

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
    await visitor.tap("organisations.kind.facility");
    await visitor.type("organisations.site.name", "Pronto-Socorro Nossa Senhora da Conceição");
    await visitor.type("organisations.site.address", "Av. Doutor Arnaldo, 100, São Paulo - SP");
  },
  point: tap("organisations.next"),
  coordinates: tap("places.picker.paste"),
  summary: tap("organisations.site.confirmPoint"),
};

export const tours: Tour[] = [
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
      { route: "/credentials", views: { document: tap("credentials.document") } },
      { route: "/credentials/new" },
      { route: "/work-preferences" },
    ],
  },
  {
    who: "a manager",
    account: "marcos.lima",
    stops: [
      { route: "/org/managers", views: { invite: tap("organisations.managers.invite") } },
      {
        route: "/org/sites/[id]",
        from: "/sites",
        views: {
          zone: tap("organisations.site.timeZone"),
          archive: tap("organisations.archive.action"),
          async moved(visitor) {
            await visitor.type("organisations.site.address", "Rua Um, 5, Campinas - SP");
            await visitor.tap("organisations.sites.save");
          },
        },
      },
      { route: "/org/sites" },
      { route: "/org/sites/new" },
      { route: "/settings/organisation" },
    ],
  },
  {
    who: "a reviewer",
    account: "rita.campos",
    atDesk: true,
    stops: [
      { route: "/review/queue", views: { chosen: openFirst(/^Olívia/), reject: tap("review.reject") } },
      { route: "/review/credentials/[id]", from: "/review/credentials", views: { terms: tap("review.changeTerms") } },
      { route: "/review/directory", views: { organisations: tap("review.organisations") } },
      { route: "/review/professionals/[id]", from: "/review/professionals" },
    ],
  },
  {
    who: "a reviewer on a phone",
    account: "rita.campos",
    stops: [{ route: "/review/queue" }],
  },
];
