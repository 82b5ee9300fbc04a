import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePeriodName, useRotaView } from "@/components/rota/use-rota-view";
import { RadioRows } from "@/components/ui/choice-rows";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { showToast } from "@/components/ui/toast";
import { useCopyRota } from "@/hooks/rota";
import { periodAfter, rhythms, type Rhythm } from "@/shared/rules/rota";

export function CopySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [view, change] = useRotaView();
  const copy = useCopyRota();
  const [rhythm, setRhythm] = useState<Rhythm>("weekdays");
  const [withPeople, setWithPeople] = useState(true);
  const next = periodAfter(view.span, view.date, 1).from;

  function onSuccess({ created, existing, ended }: NonNullable<typeof copy.data>): void {
    const said = [
      (created > 0 || existing + ended === 0) && t("rota.copy.done", { count: created }),
      existing > 0 && t("rota.import.existing", { count: existing }),
      ended > 0 && t("rota.import.ended", { count: ended }),
    ];
    onClose();
    change({ span: view.span, date: next });
    showToast(said.filter(Boolean).join(". "), "success");
  }

  return (
    <ConfirmSheet
      visible
      title={t("rota.copy.title", { period: usePeriodName(view.span, next) })}
      text={t("rota.copy.text")}
      confirmLabel={t("rota.copy.confirm")}
      busy={copy.isPending}
      error={copy.error?.message}
      onConfirm={() => copy.mutate({ body: { ...view, rhythm, withPeople } }, { onSuccess })}
      onClose={onClose}
    >
      <RadioRows
        label={t("rota.copy.rhythm")}
        options={rhythms.map((value) => ({
          value,
          label: t(`rota.copy.${value}`),
          description: t(`rota.copy.${value}Hint`),
        }))}
        value={rhythm}
        onChange={setRhythm}
      />
      <SwitchRow
        label={t("rota.copy.withPeople")}
        hint={t("rota.copy.withPeopleHint")}
        value={withPeople}
        onChange={setWithPeople}
      />
    </ConfirmSheet>
  );
}
