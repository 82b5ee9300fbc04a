import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { todayAndTomorrow } from "@/components/feed/day-heading";
import { Button } from "@/components/ui/button";
import { Chips } from "@/components/ui/chips";
import { DateField } from "@/components/ui/date-field";
import { Sheet } from "@/components/ui/sheet";

interface DateSheetProps {
  date?: string;
  now: Date;
  onChoose: (date?: string) => void;
  onClose: () => void;
}

export function DateSheet({ date = "", now, onChoose, onClose }: DateSheetProps): ReactElement {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(date);
  const { today, tomorrow } = todayAndTomorrow(now, Intl.DateTimeFormat().resolvedOptions().timeZone);
  const options = [
    { value: "", label: t("feed.filters.anyDay") },
    { value: today, label: t("feed.filters.today") },
    { value: tomorrow, label: t("feed.filters.tomorrow") },
  ];
  const footer = <Button label={t("feed.filters.show")} disabled={!picked} onPress={() => onChoose(picked)} />;
  return (
    <Sheet visible title={t("feed.filters.date")} onClose={onClose} footer={footer}>
      <Chips
        label={t("feed.filters.date")}
        options={options}
        value={date}
        onChange={(day) => onChoose(day || undefined)}
      />
      <DateField label={t("feed.filters.otherDate")} min={today} value={picked} onChange={setPicked} />
    </Sheet>
  );
}
