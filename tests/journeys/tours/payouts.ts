import { tap, type Tour } from "../support/tour";
import { demoClient, type Visitor } from "../support/visitor";

async function missingPaymentCase({ client }: Visitor) {
  const payee = demoClient(client.base, "fatima.ribeiro");
  const { items } = await payee.get("/payouts?status=paid");
  const { id, allocationId } = items.find(({ reportable }) => reportable);
  await payee.post(`/payouts/${id}/not-received`, { reason: "Não aparece no extrato do meu banco." });
  return `/review/case/${(await client.get(`/allocations/${allocationId}/cases`)).items[0].id}`;
}

async function openPixCode({ client }: Visitor) {
  const [open] = (await client.get("/payouts?status=processing")).items;
  // The last by name, which leaves the first one's page as the other stops expect it.
  const owed = { id: (await client.get("/payments/payees")).items.at(-1).duePayoutIds[0] };
  if (!open) await client.post(`/payouts/${owed.id}/pix-code`);
  return `/org/pay/${(open ?? owed).id}`;
}

async function withheldTransfer({ client }: Visitor) {
  const { items } = await client.get("/transfers?status=paid");
  return `/transfer/${items.find(({ withholdings }) => withholdings.length > 0).id}`;
}

export const tours: Tour[] = [
  {
    who: "a professional",
    account: "ana.souza",
    stops: [
      { route: "/payouts", views: { filters: tap("payouts.filter.more") } },
      {
        route: "/transfer/[id]",
        from: withheldTransfer,
        views: { challenge: tap("transfers.action.challenge_withholdings") },
      },
      { route: "/pix-key", views: { company: tap("payouts.key.holder.company") } },
    ],
  },
  {
    who: "a manager who pays by code",
    account: "paula.andrade",
    stops: [
      {
        route: "/org/payments",
        views: {
          rail: tap("payments.rail.title"),
          terms: tap("payments.terms.title", "payments.terms.name.week"),
          paid: tap("payments.paidLately"),
        },
      },
      {
        route: "/org/payee/[id]",
        from: "/payments/payees?due=true",
        views: { withholdings: tap("transfers.withholdings.enter") },
      },
      { route: "/org/pay-due" },
      {
        route: "/org/transfer/[id]",
        from: "/transfers?status=paid",
        views: { correction: tap("transfers.action.correct_record") },
      },
      { route: "/org/pay/[id]", from: openPixCode, views: { notPaid: tap("payments.pay.notPaid") } },
    ],
  },
  { who: "a manager who pays at a desk", account: "paula.andrade", atDesk: true, stops: [{ route: "/org/payments" }] },
  {
    who: "a reviewer on a phone",
    account: "rita.campos",
    stops: [{ route: "/review/case/[id]", from: missingPaymentCase }],
  },
];
