import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PayoutCard } from "@/components/payouts/payout-card";
import { LoadFailure } from "@/components/ui/load-failure";
import { Section } from "@/components/ui/section";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { usePayouts } from "@/hooks/payouts";

/** The oldest of those on their way, then the latest paid. Failed ones stand at the top of the screen. */
export function LatestPayouts(): ReactElement {
  const { t } = useTranslation();
  const owed = usePayouts({ status: "pending,processing", order: "asc", limit: 3 });
  const paid = usePayouts({ status: "paid", limit: 2 });
  const payouts = [...owed.items, ...paid.items.filter(({ id }) => !owed.items.some((one) => one.id === id))];

  function absence(): ReactElement {
    const failed = [owed, paid].find(({ error }) => error);
    if (failed) return <LoadFailure query={failed} />;
    return owed.isPending || paid.isPending ? (
      <Skeleton count={1} />
    ) : (
      <Text tone="quiet">{t("earnings.payouts.none")}</Text>
    );
  }

  return (
    <Section
      title={t("earnings.payouts.title")}
      link={{
        label: t("earnings.payouts.all"),
        spokenLabel: t("earnings.payouts.allSpoken"),
        onPress: () => router.push("/payouts"),
      }}
    >
      {payouts.length > 0 ? payouts.map((payout) => <PayoutCard key={payout.id} payout={payout} />) : absence()}
    </Section>
  );
}
