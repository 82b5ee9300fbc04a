import { addHours } from "date-fns/addHours";
import { usualShift } from "@/tests/support/cast";
import { tap, type Stop, type Tour } from "../support/tour";
import { type Visitor } from "../support/visitor";

async function newDraft({ client }: Visitor) {
  const [site] = (await client.get("/sites")).items;
  const schedule = { startsAt: addHours(Date.now(), 72), endsAt: addHours(Date.now(), 84) };
  return `/org/shifts/${(await client.post("/shifts", { ...usualShift, ...schedule, siteId: site.id })).id}`;
}

/** Presses the button whose label is this text with any count in it. */
const tapCounted =
  (key: string) =>
  async ({ page, t }: Visitor) =>
    page
      .getByRole("button", { name: new RegExp(`^${t(`${key}_other`).replace("{{count}}", "\\d+")}$`) })
      .last()
      .click();

async function paste(visitor: Visitor) {
  const cells = "Nome\tFunção\tValor\t1\t2\nZé Ramos\tAuxiliar\t\tD\tF\nAna Souza\tEnfermeira\ta combinar\tN\tF";
  await visitor.tap("rota.import.startOver");
  await visitor.page.getByRole("textbox").fill(cells);
  await visitor.tap("rota.import.readPasted");
  await visitor.page.getByText(visitor.t("rota.import.correctFirst")).waitFor();
}

async function answerSample(visitor: Visitor) {
  const { page, t } = visitor;
  await visitor.tap("rota.import.sample");
  for (const key of ["shifts.editor.site", "shifts.editor.specialty"]) {
    await page.getByRole("button", { name: t(key) }).click();
    await page.getByRole("radio").first().click();
  }
  await page.getByRole("textbox").fill("320");
  await page.getByTestId("rota-shift").first().waitFor({ state: "attached" });
}

async function nextMonth(visitor: Visitor) {
  await visitor.page.getByRole("tab", { name: visitor.t("rota.span.month") }).click();
  await visitor.tap("rota.later.month");
  // In a month's last days, the demo's rota is that of the month after next.
  const [draft] = (await visitor.client.get("/organisation/shifts?status=draft")).items.slice(-1);
  await visitor.page.waitForURL(/date=/);
  if (!visitor.page.url().includes(draft.siteDate.slice(0, 7))) await visitor.tap("rota.later.month");
}

const rotaStops: Stop[] = [
  {
    route: "/org/rota",
    views: {
      month: nextMonth,
      filter: tap("rota.filter.open"),
      copy: tap("rota.copy.open"),
      export: tap("rota.export.open"),
      publish: tapCounted("rota.next.publish"),
      offer: tapCounted("rota.next.offer"),
      selecting: tap("rota.select.start", "rota.select.all"),
      cancel: tap("rota.select.cancel"),
      week: tap("rota.select.start", "rota.span.week", "rota.later.week"),
    },
  },
  { route: "/org/rota-import", views: { preview: answerSample, problems: paste } },
  { route: "/org/applicants", views: { ticked: tap("rota.waiting.suggest") } },
];

export const tours: Tour[] = [
  { who: "a coordinator", account: "marcos.lima", stops: rotaStops },
  {
    who: "a coordinator at a desk",
    account: "marcos.lima",
    atDesk: true,
    stops: [{ route: "/org/dashboard" }, ...rotaStops],
  },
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
