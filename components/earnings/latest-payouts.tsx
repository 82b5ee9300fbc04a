import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TransferCard } from "@/components/payouts/transfer-card";
import { LoadFailure } from "@/components/ui/load-failure";
import { Section } from "@/components/ui/section";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useTransfers } from "@/hooks/transfers";

/** The latest Pix, as her bank statement lists them. */
export function LatestPayouts(): ReactElement {
  const { t } = useTranslation();
  const paid = useTransfers({ status: "paid", limit: 3 }, { offline: true });

  function absence(): ReactElement {
    if (paid.error) return <LoadFailure query={paid} />;
    return paid.isPending ? <Skeleton count={1} /> : <Text tone="quiet">{t("earnings.payouts.none")}</Text>;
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
      {paid.items.length > 0 ? paid.items.map((one) => <TransferCard key={one.id} transfer={one} />) : absence()}
    </Section>
  );
}
