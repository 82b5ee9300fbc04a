import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Batch } from "@/components/rota/batch-sheet";
import { gapsIn, isOfferedWidely, sumOver, type ShownShift } from "@/components/rota/shown-shift";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chips";
import { View } from "@/components/ui/view";
import { useNow } from "@/hooks/now";

/** Of the shifts that have not ended, the drafts and the published ones with a gap. */
function useUnfinished(shifts: ShownShift[]): Record<"drafts" | "gaps", ShownShift[]> {
  const nowMs = useNow(60_000).getTime();
  const ahead = shifts.filter(({ endsAt, status }) => Date.parse(endsAt) > nowMs && status !== "completed");
  return {
    drafts: ahead.filter(({ status }) => status === "draft"),
    gaps: ahead.filter((shift) => shift.status !== "draft" && gapsIn(shift) > 0),
  };
}

/** What stands between the shifts shown and a staffed rota, each a tap away. */
export function NextSteps({
  shifts,
  onAct,
}: {
  shifts: ShownShift[];
  onAct: (batch: Batch) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { drafts, gaps } = useUnfinished(shifts);
  const unoffered = gaps.filter((shift) => !isOfferedWidely(shift));
  const steps = (
    [
      ["publish", drafts.length, () => onAct({ action: "publish", shifts: drafts })],
      ["confirm", sumOver(shifts, (shift) => shift.applicantsWaiting), () => router.push("/org/applicants")],
      ["offer", unoffered.length, () => onAct({ action: "offer", shifts: unoffered })],
    ] as const
  ).filter(([, count]) => count > 0);
  if (steps.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {steps.map(([name, count, onPress], index) => (
        <Button
          key={name}
          small
          variant={index === 0 ? "primary" : "secondary"}
          label={t(`rota.next.${name}`, { count })}
          className="max-w-full grow"
          onPress={onPress}
        />
      ))}
    </View>
  );
}

export function QuickSelections({
  shifts,
  onSelect,
}: {
  shifts: ShownShift[];
  onSelect: (shifts: ShownShift[]) => void;
}): ReactElement {
  const { t } = useTranslation();
  const groups = { all: shifts, ...useUnfinished(shifts), none: [] };
  return (
    <ChipRow scroll label={t("rota.select.start")}>
      {(["all", "drafts", "gaps", "none"] as const).map((name) => (
        <Chip
          key={name}
          role="button"
          label={t(`rota.select.${name}`)}
          chosen={false}
          onPress={() => onSelect(groups[name])}
        />
      ))}
    </ChipRow>
  );
}
