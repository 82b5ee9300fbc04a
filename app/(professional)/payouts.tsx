import { router, useLocalSearchParams } from "expo-router";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Wallet from "lucide-react-native/icons/wallet";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PayoutCard } from "@/components/payouts/payout-card";
import { PayoutFilterSheet, type Narrowing } from "@/components/payouts/payout-filter-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import { Segmented } from "@/components/ui/segmented";
import { usePayouts } from "@/hooks/payouts";

const statuses = { all: undefined, unpaid: "pending,processing,failed", paid: "paid", failed: "failed" };
type Shown = keyof typeof statuses;

export default function PayoutsScreen(): ReactElement {
  const { t } = useTranslation();
  const { show, orgId } = useLocalSearchParams<{ show?: Shown; orgId?: string }>();
  const [shown, setShown] = useState<Shown>(show && show in statuses ? show : "all");
  const [narrowing, setNarrowing] = useState<Narrowing>({ orgId });
  const [filtering, setFiltering] = useState(false);
  const payouts = usePayouts({ status: statuses[shown], ...narrowing });
  const narrowedBy = Object.values(narrowing).filter(Boolean).length;
  const options = (Object.keys(statuses) as Shown[]).map((value) => ({ value, label: t(`payouts.filter.${value}`) }));

  function clear(): void {
    setShown("all");
    setNarrowing({});
  }

  return (
    <>
      <ListScreen
        back
        title={t("payouts.title")}
        subtitle={t("payouts.subtitle")}
        actions={
          <IconButton
            icon={SlidersHorizontal}
            label={t("payouts.filter.more")}
            count={narrowedBy}
            onPress={() => setFiltering(true)}
          />
        }
        query={payouts}
        header={<Segmented label={t("payouts.filter.status")} options={options} value={shown} onChange={setShown} />}
        renderItem={(payout) => <PayoutCard payout={payout} />}
        empty={
          shown !== "all" || narrowedBy > 0
            ? {
                icon: Wallet,
                title: t("payouts.empty.filtered"),
                text: t("payouts.empty.filteredText"),
                action: { label: t("payouts.filter.clear"), onPress: clear },
              }
            : {
                icon: Wallet,
                title: t("payouts.empty.title"),
                text: t("payouts.empty.text"),
                action: { label: t("payouts.empty.action"), onPress: () => router.dismissTo("/feed") },
              }
        }
      />
      {filtering && <PayoutFilterSheet value={narrowing} onChange={setNarrowing} onClose={() => setFiltering(false)} />}
    </>
  );
}
