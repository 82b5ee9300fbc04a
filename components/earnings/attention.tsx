import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { HistoryCard } from "@/components/history/history-card";
import { PayoutCard } from "@/components/payouts/payout-card";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/section";
import { useAllocations } from "@/hooks/allocations";
import { usePayouts } from "@/hooks/payouts";

const failedShown = 2;

/** Failed payouts and disputed hours, of any month. Nothing when there are none. */
export function Attention(): ReactElement | null {
  const { t } = useTranslation();
  const failed = usePayouts({ status: "failed", limit: 100 }).items;
  const disputed = useAllocations({ status: "disputed" }, { offline: true }).items;
  if (failed.length + disputed.length === 0) return null;
  const needsKey = failed.filter(({ next }) => next?.actor === "professional");
  const ordered = [...needsKey, ...failed.filter((payout) => !needsKey.includes(payout))];
  return (
    <Section title={t("earnings.attention.title")}>
      {ordered.slice(0, failedShown).map((payout) => (
        <PayoutCard key={payout.id} payout={payout} />
      ))}
      {failed.length > failedShown && (
        <Button
          small
          variant="secondary"
          label={t("earnings.attention.more", { count: failed.length - failedShown })}
          onPress={() => router.push("/payouts")}
        />
      )}
      {disputed.map((allocation) => (
        <HistoryCard
          key={allocation.id}
          allocation={allocation}
          action={
            <Button
              small
              label={t("earnings.attention.review")}
              onPress={() => router.push(`/allocations/${allocation.id}`)}
            />
          }
        />
      ))}
    </Section>
  );
}
