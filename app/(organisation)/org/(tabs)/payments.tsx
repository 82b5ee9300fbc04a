import { router } from "expo-router";
import Wallet from "lucide-react-native/icons/wallet";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InboxButton } from "@/components/notifications/inbox-button";
import { PaymentsHeader } from "@/components/payouts/payments-header";
import { PayoutCard } from "@/components/payouts/payout-card";
import { ListScreen } from "@/components/ui/list-screen";
import { usePayouts } from "@/hooks/payouts";
import { refreshTopics } from "@/hooks/requests";
import type { PayoutStatus } from "@/shared/rules/vocabulary";

export default function PaymentsScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<PayoutStatus>("pending");
  const payouts = usePayouts({ status, order: status === "paid" ? "desc" : "asc" });
  return (
    <ListScreen
      title={t("payments.title")}
      subtitle={t("payments.subtitle")}
      actions={<InboxButton />}
      query={payouts}
      onRefresh={() => refreshTopics(["payouts"])}
      header={<PaymentsHeader status={status} onStatus={setStatus} />}
      renderItem={(payout) => <PayoutCard payout={payout} />}
      empty={{
        icon: Wallet,
        title: t(`payments.empty.${status}.title`),
        text: t(`payments.empty.${status}.text`),
        action:
          status === "pending"
            ? { label: t("payments.empty.action"), onPress: () => router.navigate("/org/hours") }
            : undefined,
      }}
    />
  );
}
