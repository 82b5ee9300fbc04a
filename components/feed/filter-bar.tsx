import Calendar from "lucide-react-native/icons/calendar";
import Radar from "lucide-react-native/icons/radar";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import Zap from "lucide-react-native/icons/zap";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoicesSheet } from "@/components/feed/choices-sheet";
import { DateSheet } from "@/components/feed/date-sheet";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chips";
import { RadioRows } from "@/components/ui/choice-rows";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { ChosenFeed } from "@/hooks/feed-choices";
import { useFormat } from "@/hooks/format";
import type { FeedChoices } from "@/shared/rules/feed";
import { specialties, type Specialty } from "@/shared/rules/vocabulary";

interface FilterBarProps extends ChosenFeed {
  radiusKm: number;
  onRadiusPress: () => void;
  now: Date;
}

/** Filters are remembered, and a chip may have slid out of sight, so those in force are also said in words. */
function FiltersInForce({ choices, clearFilters }: ChosenFeed): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { period, free, minPayCents, urgent, date, specialty } = choices;
  const names = [
    period && t(`feed.filters.period.${period}`),
    free && t("feed.filters.free"),
    minPayCents && t("feed.filters.fromPay", { cents: minPayCents }),
    urgent && t("feed.filters.urgent"),
    date && format.day(date, "UTC"),
    specialty && t(`common.specialty.${specialty}`),
  ];
  return (
    <View className="-my-3 flex-row flex-wrap items-center justify-between gap-x-2">
      <Text variant="detail" tone="quiet" className="min-w-32 flex-1">
        {names.filter(Boolean).join(" · ")}
      </Text>
      <Button small variant="link" label={t("feed.filters.clear")} onPress={clearFilters} className="-mr-2" />
    </View>
  );
}

export function FilterBar({ radiusKm, onRadiusPress, now, ...chosen }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState<"choices" | "date" | "specialty">();
  const { choices } = chosen;
  const { date, specialty } = choices;
  const close = (): void => setOpen(undefined);
  const change = (changes: FeedChoices): void => {
    chosen.change(changes);
    close();
  };
  const toggling = <Name extends keyof FeedChoices>(
    name: Name,
    value: FeedChoices[Name],
  ): { chosen: boolean; onPress: () => void } => ({
    chosen: choices[name] === value,
    onPress: () => change({ [name]: choices[name] === value ? undefined : value }),
  });
  const offeredSort = choices.sort ?? "pay";
  return (
    <>
      <ChipRow label={t("feed.filters.label")} scroll>
        <IconButton icon={SlidersHorizontal} label={t("feed.filters.more")} onPress={() => setOpen("choices")} />
        <Chip label={t("feed.filters.period.night")} {...toggling("period", "night")} />
        <Chip label={t("feed.filters.free")} {...toggling("free", true)} />
        <Chip label={t(`feed.filters.sort.${offeredSort}`)} {...toggling("sort", offeredSort)} />
        <Chip
          role="button"
          icon={Radar}
          label={t("feed.radius.km", { radiusKm })}
          chosen={false}
          onPress={onRadiusPress}
        />
        <Chip icon={Zap} label={t("feed.filters.urgent")} {...toggling("urgent", true)} />
        <Chip
          role="button"
          icon={Calendar}
          label={date ? format.day(date, "UTC") : t("feed.filters.date")}
          chosen={date !== undefined}
          onPress={() => setOpen("date")}
        />
        <Chip
          role="button"
          icon={Stethoscope}
          label={specialty ? t(`common.specialty.${specialty}`) : t("feed.filters.specialty")}
          chosen={specialty !== undefined}
          onPress={() => setOpen("specialty")}
        />
      </ChipRow>
      {chosen.isFiltered && <FiltersInForce {...chosen} />}
      {open === "choices" && <ChoicesSheet {...chosen} onClose={close} />}
      {open === "date" && <DateSheet date={date} now={now} onChoose={(day) => change({ date: day })} onClose={close} />}
      <Sheet visible={open === "specialty"} title={t("feed.filters.specialty")} onClose={close}>
        <RadioRows<Specialty | "mine">
          label={t("feed.filters.showOnly")}
          options={[
            { value: "mine", label: t("feed.filters.mySpecialties") },
            ...specialties.map((value) => ({ value, label: t(`common.specialty.${value}`) })),
          ]}
          value={specialty ?? "mine"}
          onChange={(value) => change({ specialty: value === "mine" ? undefined : value })}
        />
      </Sheet>
    </>
  );
}
