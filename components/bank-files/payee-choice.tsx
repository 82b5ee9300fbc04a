import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OfferedLine } from "@/components/bank-files/use-file-choice";
import { ChoiceRow } from "@/components/ui/choice-row";
import { formatMoney } from "@/shared/locales/format";

type Props = { line: OfferedLine; checked: boolean; onPress: () => void };

export function PayeeChoice({ line: { payee, payoutIds, netCents }, ...choice }: Props): ReactElement {
  const { t } = useTranslation();
  const facts = [
    t("bank.payouts", { count: payoutIds.length }),
    payee.withheldCents > 0 && t("bank.new.withheld", { cents: payee.withheldCents }),
    payee.overdueCents > 0 && t("earnings.overdue", { cents: payee.overdueCents }),
  ];
  const lines = [facts.filter(Boolean).join(" · "), payee.failureReason && t(`payouts.reason.${payee.failureReason}`)];
  return (
    <ChoiceRow
      label={`${payee.name ?? t("common.deletedPerson")} · ${formatMoney(netCents)}`}
      description={lines.filter(Boolean).join("\n")}
      {...choice}
    />
  );
}
