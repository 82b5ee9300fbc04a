import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { asHeading } from "@/components/earnings/period";
import { Stepper } from "@/components/earnings/stepper";
import { Card } from "@/components/ui/card";
import { classes } from "@/components/ui/classes";
import { LoadFailure } from "@/components/ui/load-failure";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { useToday } from "@/hooks/earnings";
import { useFormat } from "@/hooks/format";
import { useCalendar, type CalendarQuery } from "@/hooks/history";
import type { CalendarDay } from "@/shared/contracts/history";
import { formatWeekdayLetter } from "@/shared/locales/format";
import { monthsAfter, weeksOf } from "@/shared/rules/months";

/** A dot, a ring and a dash, so that they differ without colour. */
const marks = {
  worked: "h-2 w-2 rounded-full bg-accent",
  ahead: "h-2.5 w-2.5 rounded-full border-2 border-underway",
  missed: "h-1 w-2.5 bg-bad",
};
const kinds = ["worked", "ahead", "missed"] as const;

type DayProps = { date: string; counts?: CalendarDay; isToday: boolean; chosen: boolean; onPress: () => void };

function Day({ date, counts, isToday, chosen, onPress }: DayProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const held = kinds.filter((kind) => counts?.[kind]);
  const spoken = held.map((kind) => `${t(`earnings.history.${kind}`)}: ${counts?.[kind]}`);
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      {...(isToday && { "aria-current": "date" })}
      aria-label={[format.date(date), ...spoken].join(", ")}
      onPress={onPress}
      className={classes(
        "min-h-12 items-center justify-center gap-0.5 rounded-field border-2",
        chosen ? "border-accent bg-wash" : isToday ? "border-edge" : "border-transparent",
      )}
    >
      <Text variant={counts ? "strong" : "body"} tone={counts ? "ink" : "quiet"}>
        {Number(date.slice(8))}
      </Text>
      <View className="h-2.5 flex-row items-center gap-0.5">
        {held.map((kind) => (
          <View key={kind} className={marks[kind]} />
        ))}
      </View>
    </Touchable>
  );
}

/** A month, or one day of it. */
export type CalendarChoice = { month: string; date?: string };

type Props = {
  filters: Omit<CalendarQuery, "month">;
  value: CalendarChoice;
  onChange: (value: CalendarChoice) => void;
};

export function Calendar({ filters, value: { month, date: chosen }, onChange }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const query = useCalendar({ ...filters, month });
  const weeks = weeksOf(month);
  return (
    <Card>
      <Stepper
        unit="month"
        label={asHeading(format.month(month))}
        onStep={(direction) => onChange({ month: monthsAfter(month, direction) })}
      />
      <View className="-mx-3">
        <View aria-hidden className="flex-row pb-1">
          {/* A month's second week is always whole. */}
          {weeks[1]?.map((date) => (
            <Text key={date} variant="badge" tone="quiet" center className="flex-1">
              {date && formatWeekdayLetter(date, i18n.language)}
            </Text>
          ))}
        </View>
        {weeks.map((week, row) => (
          <View key={row} className="flex-row">
            {week.map((date, column) => (
              <View key={column} className="flex-1">
                {date ? (
                  <Day
                    date={date}
                    counts={query.data?.days.find((day) => day.date === date)}
                    isToday={date === today}
                    chosen={date === chosen}
                    onPress={() => onChange({ month, date: date === chosen ? undefined : date })}
                  />
                ) : null}
              </View>
            ))}
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {kinds.map((kind) => (
          <View key={kind} className="flex-row items-center gap-1.5">
            <View className={marks[kind]} />
            <Text variant="detail" tone="quiet">
              {t(`earnings.history.${kind}`)}
            </Text>
          </View>
        ))}
      </View>
      {query.error && !query.data && <LoadFailure query={query} stale />}
    </Card>
  );
}
