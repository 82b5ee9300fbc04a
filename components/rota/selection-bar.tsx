import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Batch } from "@/components/rota/batch-sheet";
import type { ShownShift } from "@/components/rota/shown-shift";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useIsWide } from "@/components/ui/use-is-wide";
import { View } from "@/components/ui/view";

export function SelectionBar({
  selected,
  onAct,
}: {
  selected: ShownShift[];
  onAct: (batch: Batch) => void;
}): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const actions = [
    ["cancel", "objection", selected],
    ["offer", "secondary", selected],
    ["publish", "primary", selected.filter(({ status }) => status === "draft")],
  ] as const;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Text variant="strong" aria-live="polite" className={isWide ? "flex-1" : "w-full"}>
        {t("rota.select.count", { selected: selected.length })}
      </Text>
      {actions.map(([action, variant, shifts]) => (
        <Button
          key={action}
          small
          variant={variant}
          label={t(`rota.select.${action}`)}
          disabled={shifts.length === 0}
          className={isWide ? "min-w-36" : "grow"}
          onPress={() => onAct({ action, shifts })}
        />
      ))}
    </View>
  );
}
