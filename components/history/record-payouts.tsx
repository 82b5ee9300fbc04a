import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PayoutCard } from "@/components/payouts/payout-card";
import { Button } from "@/components/ui/button";
import { Loaded } from "@/components/ui/loaded";
import { Note } from "@/components/ui/note";
import { Section } from "@/components/ui/section";
import { useDownload } from "@/hooks/downloads";
import { useAllocationPayouts } from "@/hooks/history";
import type { Allocation } from "@/shared/contracts/allocations";
import { exportReceipt } from "@/shared/contracts/earnings";

export function RecordPayouts({ allocation: { id, paidCents } }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const payouts = useAllocationPayouts(id);
  const receipt = useDownload(exportReceipt);
  return (
    <Section title={t("earnings.payouts.title")}>
      <Loaded query={payouts} skeletons={1}>
        {({ items }) => items.map((payout) => <PayoutCard key={payout.id} payout={payout} onRecord />)}
      </Loaded>
      {paidCents > 0 && (
        <Button
          variant="secondary"
          icon={FileText}
          label={t("earnings.record.receipt")}
          busy={receipt.isPending}
          onPress={() => receipt.download({ params: { id } })}
        />
      )}
      {receipt.error ? <Note tone="error" text={receipt.error} /> : null}
    </Section>
  );
}
