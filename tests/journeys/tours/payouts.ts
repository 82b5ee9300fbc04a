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
  const [owed] = (await client.get("/payouts?status=pending")).items;
  if (!open) await client.post(`/payouts/${owed.id}/pix-code`);
  return `/org/pay/${(open ?? owed).id}`;
}

export const tours: Tour[] = [
  {
    who: "a professional",
    account: "ana.souza",
    stops: [{ route: "/payouts", views: { filters: tap("payouts.filter.more") } }, { route: "/pix-key" }],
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
    who: "a reviewer on a phone",
    account: "rita.campos",
    stops: [{ route: "/review/case/[id]", from: missingPaymentCase }],
  },
];
