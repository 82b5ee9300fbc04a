import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ChipsField } from "@/components/ui/chips-field";
import { Sheet } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { TextField } from "@/components/ui/text-field";
import type { ChosenFeed } from "@/hooks/feed-choices";
import { feedSorts, periods } from "@/shared/rules/feed";
import { moneyAsTyped } from "@/shared/rules/money";
import { readPay } from "@/shared/rules/shift-terms";

/** Each choice applies as it is made, and the typed pay when the sheet closes. */
export function ChoicesSheet({ choices, change, onClose }: ChosenFeed & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [typedPay, setTypedPay] = useState(choices.minPayCents ? moneyAsTyped(choices.minPayCents) : "");
  const [checked, setChecked] = useState(false);
  const { value: minPayCents, refusal } = typedPay.trim() ? readPay(typedPay) : {};

  function close(): void {
    if (!refusal) change({ minPayCents });
    onClose();
  }
  const finish = (): void => (refusal ? setChecked(true) : close());

  function markBusyHours(): void {
    close();
    router.push("/busy-hours");
  }

  return (
    <Sheet
      visible
      title={t("feed.filters.more")}
      onClose={close}
      footer={<Button label={t("feed.filters.show")} onPress={finish} />}
    >
      <ChipsField
        label={t("feed.filters.sortBy")}
        options={feedSorts.map((value) => ({ value, label: t(`feed.filters.sort.${value}`) }))}
        value={choices.sort ?? "start"}
        onChange={(sort) => change({ sort: sort === "start" ? undefined : sort })}
      />
      <ChipsField
        label={t("feed.filters.periodLabel")}
        hint={t("feed.filters.periodHint")}
        options={(["any", ...periods] as const).map((value) => ({ value, label: t(`feed.filters.period.${value}`) }))}
        value={choices.period ?? "any"}
        onChange={(period) => change({ period: period === "any" ? undefined : period })}
      />
      <TextField
        label={t("feed.filters.leastPay")}
        inputMode="decimal"
        value={typedPay}
        error={checked && refusal ? t(`refusals.${refusal.code}`, { ...refusal.details }) : undefined}
        prefix="R$"
        onChangeText={setTypedPay}
        onSubmitEditing={finish}
      />
      <SwitchRow
        label={t("feed.filters.freeOnly")}
        hint={t("feed.filters.freeHint")}
        value={choices.free === true}
        onChange={(free) => change({ free: free || undefined })}
      />
      <Button small variant="link" label={t("busy.title")} onPress={markBusyHours} className="-my-2" />
    </Sheet>
  );
}
