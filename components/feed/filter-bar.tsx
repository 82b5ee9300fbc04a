import Calendar from "lucide-react-native/icons/calendar";
import Radar from "lucide-react-native/icons/radar";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import Zap from "lucide-react-native/icons/zap";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateSheet } from "@/components/feed/date-sheet";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chips";
import { RadioRows } from "@/components/ui/choice-rows";
import { Sheet } from "@/components/ui/sheet";
import type { FeedFilters } from "@/hooks/feed";
import { useFormat } from "@/hooks/format";
import { specialties, type Specialty } from "@/shared/rules/vocabulary";

interface FilterBarProps {
  filters: FeedFilters;
  onChange: (filters: FeedFilters) => void;
  radiusKm: number;
  onRadiusPress: () => void;
  now: Date;
}

export function FilterBar({ filters, onChange, radiusKm, onRadiusPress, now }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState<"date" | "specialty">();
  const { urgent, date, specialty } = filters;
  const close = (): void => setOpen(undefined);
  const change = (changes: FeedFilters): void => {
    onChange({ ...filters, ...changes });
    close();
  };
  return (
    <>
      <ChipRow label={t("feed.filters.label")} scroll>
        <Chip
          role="button"
          icon={Radar}
          label={t("feed.radius.km", { radiusKm })}
          chosen={false}
          onPress={onRadiusPress}
        />
        <Chip
          icon={Zap}
          label={t("feed.filters.urgent")}
          chosen={urgent === true}
          onPress={() => change({ urgent: urgent ? undefined : true })}
        />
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
