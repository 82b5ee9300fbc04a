import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { asHeading } from "@/components/earnings/period";
import { Stepper } from "@/components/earnings/stepper";
import { Card } from "@/components/ui/card";
import { LoadFailure } from "@/components/ui/load-failure";
import { MonthGrid } from "@/components/ui/month-grid";
import { useToday } from "@/hooks/earnings";
import { useFormat } from "@/hooks/format";
import { useCalendar, type CalendarQuery } from "@/hooks/history";
import { monthsAfter } from "@/shared/rules/months";

const looks = [
  ["worked", "dot"],
  ["ahead", "ring"],
  ["missed", "dash"],
] as const;

/** A month, or one day of it. */
export type CalendarChoice = { month: string; date?: string };

type Props = {
  filters: Omit<CalendarQuery, "month">;
  value: CalendarChoice;
  onChange: (value: CalendarChoice) => void;
};

export function Calendar({ filters, value: { month, date: chosen }, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const query = useCalendar({ ...filters, month });
  const marks = looks.map(([kind, look]) => ({
    look,
    label: t(`earnings.history.${kind}`),
    countOn: (date: string) => query.data?.days.find((day) => day.date === date)?.[kind] ?? 0,
  }));
  return (
    <Card>
      <Stepper
        unit="month"
        label={asHeading(format.month(month))}
        onStep={(direction) => onChange({ month: monthsAfter(month, direction) })}
      />
      <MonthGrid
        month={month}
        today={today}
        chosen={chosen}
        marks={marks}
        onPress={(date) => onChange({ month, date: date === chosen ? undefined : date })}
      />
      {query.error && !query.data && <LoadFailure query={query} stale />}
    </Card>
  );
}
