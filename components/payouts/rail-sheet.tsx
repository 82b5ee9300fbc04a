import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RadioRows } from "@/components/ui/choice-rows";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Note } from "@/components/ui/note";
import { showToast } from "@/components/ui/toast";
import { useChooseRail } from "@/hooks/payouts";
import type { PayoutRail } from "@/shared/rules/vocabulary";

type Props = { rail: PayoutRail; available: PayoutRail[]; onClose: () => void };

export function RailSheet({ rail, available, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const choose = useChooseRail();
  const [chosen, setChosen] = useState(rail);
  const options = available.map((value) => ({
    value,
    label: t(`payments.rail.name.${value}`),
    description: t(`payments.rail.about.${value}`),
  }));

  function onSuccess(): void {
    showToast(t("payments.rail.saved"));
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      title={t("payments.rail.title")}
      confirmLabel={t("payments.rail.save")}
      busy={choose.isPending}
      error={choose.error?.message}
      onConfirm={() => choose.mutate({ body: { rail: chosen } }, { onSuccess })}
      onClose={onClose}
    >
      <RadioRows label={t("payments.rail.way")} options={options} value={chosen} onChange={setChosen} />
      {chosen === "automatic" && rail !== "automatic" && <Note tone="waiting" text={t("payments.rail.sendsNow")} />}
    </ConfirmSheet>
  );
}
