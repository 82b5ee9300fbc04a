import { router } from "expo-router";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import FileText from "lucide-react-native/icons/file-text";
import History from "lucide-react-native/icons/history";
import Landmark from "lucide-react-native/icons/landmark";
import Settings2 from "lucide-react-native/icons/settings-2";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PayTermsSheet } from "@/components/payouts/pay-terms-sheet";
import { RailSheet } from "@/components/payouts/rail-sheet";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chips";
import { Note } from "@/components/ui/note";
import { Section } from "@/components/ui/section";
import { Tiles } from "@/components/ui/tiles";
import { useFormat } from "@/hooks/format";
import { usePaymentTotals, usePayTerms, useRailChoice } from "@/hooks/payouts";
import { formatMoney } from "@/shared/locales/format";

const tabs = { owed: "pending", on_the_way: "processing", paid: "paid", failed: "failed" } as const;
export type Shown = keyof typeof tabs | "overdue";

const links = [
  { name: "closing", icon: CalendarCheck, path: "/org/closing" },
  { name: "statements", icon: FileText, path: "/org/statements" },
  { name: "history", icon: History, path: "/org/history" },
  { name: "bankFiles", icon: Landmark, path: "/org/bank-files" },
] as const;

function Options(): ReactElement {
  const { t } = useTranslation();
  const choice = useRailChoice().data;
  const terms = usePayTerms().data;
  const [sheet, setSheet] = useState<"rail" | "terms">();
  const close = (): void => setSheet(undefined);
  const chips = [
    ...links.map(({ name, icon, path }) => ({
      icon,
      label: t(`payments.links.${name}`),
      onPress: () => router.push(path),
    })),
    choice && {
      icon: Settings2,
      label: t("payments.rail.title"),
      onPress: () => setSheet("rail"),
    },
    terms && {
      icon: CalendarDays,
      label: t("payments.terms.title"),
      onPress: () => setSheet("terms"),
    },
  ];
  return (
    <>
      <ChipRow label={t("payments.options")}>
        {chips.map((chip, index) => chip && <Chip key={index} role="button" chosen={false} {...chip} />)}
      </ChipRow>
      {sheet === "rail" && choice && <RailSheet {...choice} onClose={close} />}
      {sheet === "terms" && terms && <PayTermsSheet terms={terms} onClose={close} />}
    </>
  );
}

type Props = { shown: Shown; month?: string; onShow: (shown: Shown) => void };

export function PaymentsHeader({ shown, month, onShow }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const totals = usePaymentTotals().data;
  return (
    <>
      {totals && totals.overdue.count > 0 && (
        <Note
          tone="error"
          title={t("payments.overdue", { count: totals.overdue.count })}
          text={t("payments.overdueText", { cents: totals.overdue.cents })}
          action={{ label: t("payments.showOverdue"), onPress: () => onShow("overdue") }}
        />
      )}
      <Options />
      <Tiles
        tabsLabel={t("payments.show")}
        tiles={(Object.keys(tabs) as (keyof typeof tabs)[]).map((tab) => ({
          label: t(tab === "paid" ? "payments.paidLately" : `payments.shown.${tab}`),
          value: totals ? formatMoney(totals[tabs[tab]].cents) : "–",
          solid: tab === (shown === "overdue" ? "owed" : shown),
          onPress: () => onShow(tab),
        }))}
      />
      <Section
        title={t(shown === "paid" && !month ? "payments.paidLately" : `payments.shown.${shown}`)}
        subtitle={month && t("payments.ofMonth", { month: format.month(month) })}
        link={month ? { label: t("payments.anyMonth"), onPress: () => onShow(shown) } : undefined}
      />
    </>
  );
}
