import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PayoutCard } from "@/components/payouts/payout-card";
import { Loaded } from "@/components/ui/loaded";
import { Section } from "@/components/ui/section";
import { useAllocationPayouts } from "@/hooks/history";

export function RecordPayouts({ allocation }: { allocation: { id: string } }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("payouts.title")}>
      <Loaded query={useAllocationPayouts(allocation.id)} skeletons={1}>
        {({ items }) => items.map((payout) => <PayoutCard key={payout.id} payout={payout} onRecord />)}
      </Loaded>
    </Section>
  );
}
