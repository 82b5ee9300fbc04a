import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { weekdays } from "@/components/payouts/pay-terms-words";
import { RadioRows } from "@/components/ui/choice-rows";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Select } from "@/components/ui/select";
import { showToast } from "@/components/ui/toast";
import { useChoosePayTerms } from "@/hooks/payouts";
import { lastMonthlyPayDay, type PayTerms } from "@/shared/rules/pay-terms";

const periods = ["approval", "week", "month"] as const;
const daysOfMonth = Array.from({ length: lastMonthlyPayDay }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function PayTermsSheet({ terms, onClose }: { terms: PayTerms; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const choose = useChoosePayTerms();
  const [chosen, setChosen] = useState({ weekday: 5, day: 5, ...terms });

  function onSuccess(): void {
    showToast(t("payments.terms.saved"));
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      title={t("payments.terms.title")}
      text={t("payments.terms.text")}
      confirmLabel={t("payments.terms.save")}
      busy={choose.isPending}
      error={choose.error?.message}
      onConfirm={() => choose.mutate({ body: chosen }, { onSuccess })}
      onClose={onClose}
    >
      <RadioRows
        label={t("payments.terms.period")}
        options={periods.map((value) => ({
          value,
          label: t(`payments.terms.name.${value}`),
          description: t(`payments.terms.about.${value}`),
        }))}
        value={chosen.every}
        onChange={(every) => setChosen({ ...chosen, every })}
      />
      {chosen.every === "week" && (
        <Select
          label={t("payments.terms.weekday")}
          options={weekdays.map((name, index) => ({ value: index + 1, label: t(`payments.terms.on.${name}`) }))}
          value={chosen.weekday}
          onChange={(weekday) => setChosen({ ...chosen, weekday })}
        />
      )}
      {chosen.every === "month" && (
        <Select
          label={t("payments.terms.day")}
          options={daysOfMonth}
          value={chosen.day}
          onChange={(day) => setChosen({ ...chosen, day })}
        />
      )}
    </ConfirmSheet>
  );
}
