import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import History from "lucide-react-native/icons/history";
import Landmark from "lucide-react-native/icons/landmark";
import Settings2 from "lucide-react-native/icons/settings-2";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RailSheet } from "@/components/payouts/rail-sheet";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chips";
import { Note } from "@/components/ui/note";
import { Section } from "@/components/ui/section";
import { Tiles } from "@/components/ui/tiles";
import { usePaymentTotals, useRailChoice } from "@/hooks/payouts";
import { formatMoney } from "@/shared/locales/format";
import { payoutStatuses, type PayoutStatus } from "@/shared/rules/vocabulary";

type Props = { status: PayoutStatus; onStatus: (status: PayoutStatus) => void };

export function PaymentsHeader({ status, onStatus }: Props): ReactElement {
  const { t } = useTranslation();
  const totals = usePaymentTotals().data;
  const choice = useRailChoice().data;
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      {totals && totals.overdue.count > 0 && (
        <Note
          tone="error"
          title={t("payments.overdue", { count: totals.overdue.count })}
          text={t("payments.overdueText", { cents: totals.overdue.cents })}
        />
      )}

      <ChipRow scroll label={t("payments.options")}>
        {choice && (
          <Chip
            role="button"
            chosen={false}
            icon={Settings2}
            label={t("payments.rail.current", { rail: t(`payments.rail.name.${choice.rail}`) })}
            onPress={() => setChoosing(true)}
          />
        )}
        <Chip
          role="button"
          chosen={false}
          icon={Landmark}
          label={t("payments.links.bankFiles")}
          onPress={() => router.push("/org/bank-files")}
        />
        <Chip
          role="button"
          chosen={false}
          icon={FileText}
          label={t("payments.links.statements")}
          onPress={() => router.push("/org/statements")}
        />
        <Chip
          role="button"
          chosen={false}
          icon={History}
          label={t("payments.links.history")}
          onPress={() => router.push("/org/history")}
        />
      </ChipRow>
      <Tiles
        tabsLabel={t("payments.show")}
        tiles={payoutStatuses.map((each) => ({
          label: each === "paid" ? t("payments.paidLately") : t(`payments.status.${each}`),
          value: totals ? formatMoney(totals[each].cents) : "–",
          solid: each === status,
          onPress: () => onStatus(each),
        }))}
      />
      <Section title={t(`payments.status.${status}`)} />
      {choosing && choice && <RailSheet {...choice} onClose={() => setChoosing(false)} />}
    </>
  );
}
