import { router, useLocalSearchParams } from "expo-router";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InboxButton } from "@/components/notifications/inbox-button";
import { PayeePage } from "@/components/payouts/payee-page";
import { PayeeRow, TransferRow } from "@/components/payouts/payment-rows";
import { PaymentsHeader, type Shown } from "@/components/payouts/payments-header";
import { TransferPage } from "@/components/payouts/transfer-page";
import { Button } from "@/components/ui/button";
import { ListScreen } from "@/components/ui/list-screen";
import type { ListQuery } from "@/components/ui/paged-list";
import { SplitView } from "@/components/ui/split-view";
import { useChosen } from "@/components/ui/use-chosen";
import { usePaymentTotals, useRailChoice } from "@/hooks/payouts";
import { refreshTopics } from "@/hooks/requests";
import { usePayees, useTransfers } from "@/hooks/transfers";
import { calendarMonth } from "@/shared/contracts/fields";
import type { PayeeSums } from "@/shared/contracts/payments";
import type { TransferSummary } from "@/shared/contracts/transfers";

/** What is unpaid is listed by person, each with the sum that belongs to the list. What was sent is listed by transfer. */
const byPerson = {
  owed: {
    query: { status: "pending", openCode: true },
    sum: (payee: PayeeSums) => payee.dueCents + payee.laterCents + payee.heldCents,
  },
  overdue: { query: { overdue: true }, sum: (payee: PayeeSums) => payee.overdueCents },
  failed: { query: { status: "failed" }, sum: (payee: PayeeSums) => payee.failedCents },
  on_the_way: undefined,
  paid: undefined,
} as const satisfies Record<Shown, unknown>;

export default function PaymentsScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ show?: Shown; month?: string }>();
  const shown = params.show && params.show in byPerson ? params.show : "owed";
  const month = calendarMonth.safeParse(params.month).data;
  const people = byPerson[shown];
  const payees = usePayees({ ...people?.query, month }, { enabled: Boolean(people) });
  const sent = shown === "paid" ? ({ status: "paid", lately: !month } as const) : ({ status: "processing" } as const);
  const transfers = useTransfers({ ...sent, month }, { enabled: !people });
  const query: ListQuery<PayeeSums | TransferSummary> = people ? payees : transfers;
  const { isWide, chosen, choose } = useChosen(query.items);
  const due = usePaymentTotals().data?.due;
  const payAllAt = useRailChoice().data?.rail === "bank_file" ? "/org/bank-files/new" : "/org/pay-due";
  const Detail = people ? PayeePage : TransferPage;

  function row(item: PayeeSums | TransferSummary): ReactElement {
    const open = (): void =>
      isWide ? choose(item.id) : router.push(`/org/${people ? "payee" : "transfer"}/${item.id}`);
    const press = { chosen: item.id === chosen?.id, onPress: open };
    return "payee" in item ? (
      <TransferRow transfer={item} {...press} />
    ) : (
      <PayeeRow payee={item} cents={people?.sum(item) ?? 0} {...press} />
    );
  }

  return (
    <SplitView
      placeholder={{ icon: Wallet, title: t("payments.nothingChosen") }}
      detail={chosen && <Detail key={chosen.id} id={chosen.id} frame={{}} />}
      list={
        <ListScreen
          title={t("payments.title")}
          actions={<InboxButton />}
          query={query}
          onRefresh={() => refreshTopics(["payouts"])}
          header={
            <PaymentsHeader
              shown={shown}
              month={month}
              onShow={(show) => router.setParams({ show, month: undefined })}
            />
          }
          renderItem={row}
          footer={
            due &&
            due.people > 0 && (
              <Button
                label={t("payments.payAll", { count: due.people, cents: due.cents })}
                onPress={() => router.push(payAllAt)}
              />
            )
          }
          empty={{
            icon: Wallet,
            title: t(`payments.empty.${shown}.title`),
            text: t(`payments.empty.${shown}.text`),
            action:
              shown === "owed"
                ? { label: t("payments.empty.action"), onPress: () => router.navigate("/org/hours") }
                : undefined,
          }}
        />
      }
    />
  );
}
