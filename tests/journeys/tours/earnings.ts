import { chooseFile } from "../support/credentials";
import { tap, type Tour } from "../support/tour";
import { type Visitor } from "../support/visitor";

async function waitingBankFile({ client }: Visitor) {
  const [made] = (await client.get("/bank-files")).items.filter(({ status }) => status === "waiting");
  const { items: owed } = await client.get("/payouts?status=pending");
  return made ?? client.post("/bank-files", { payoutIds: owed.map(({ id }) => id) });
}

async function previewReturn(visitor: Visitor) {
  const answer = await visitor.client.get(
    `/demo/bank-files/${(await waitingBankFile(visitor)).id}/return?answer=mixed`,
  );
  const file = { name: "PX000001.RET", mimeType: "text/plain", through: visitor.t("bank.return.choose") };
  await chooseFile(visitor.page, answer, file);
  await visitor.page.getByTestId("return-line").first().waitFor();
}

/** Early in a month the page opens on the one before. */
async function toThisMonth({ page, t }: Visitor) {
  const onward = page.getByRole("button", { name: t("earnings.step.monthOn") });
  if (await onward.isEnabled()) await onward.click();
}

export const tours: Tour[] = [
  {
    who: "a professional",
    account: "ana.souza",
    stops: [
      { route: "/earnings" },
      {
        route: "/history",
        views: { filters: tap("earnings.history.filters"), calendar: tap("earnings.history.calendar") },
      },
      { route: "/allocations/[id]", from: "/allocations?status=paid" },
    ],
  },
  {
    who: "a manager",
    account: "marcos.lima",
    stops: [
      { route: "/allocations/[id]", from: "/allocations?status=disputed" },
      { route: "/org/history" },
      { route: "/org/statements" },
      { route: "/org/closing", views: { "this-month": toThisMonth } },
    ],
  },
  {
    who: "a manager who pays by file",
    account: "renato.queiroz",
    stops: [
      { route: "/org/bank-files/new" },
      {
        route: "/org/bank-files/[id]",
        from: async (visitor) => `/org/bank-files/${(await waitingBankFile(visitor)).id}`,
        views: { void: tap("bank.void.action") },
      },
      { route: "/org/bank-files/return", views: { preview: previewReturn } },
      { route: "/org/bank-files" },
      { route: "/org/bank-details" },
    ],
  },
  { who: "a professional whose key was refused", account: "camila.duarte", stops: [{ route: "/earnings" }] },
];
