import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatDate, formatWeekdayLetter } from "@/shared/locales/format";
import { weeksOf } from "@/shared/rules/months";
import { classes } from "./classes";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { View } from "./view";

/** They differ in shape, so that they can be told apart without colour. */
const looks = {
  dot: "h-2 w-2 rounded-full bg-accent",
  ring: "h-2.5 w-2.5 rounded-full border-2 border-underway",
  dash: "h-1 w-2.5 bg-bad",
  square: "h-2 w-2 bg-quiet",
};

export interface DayMark {
  look: keyof typeof looks;
  label: string;
  countOn: (date: string) => number;
}

interface Props {
  month: string;
  today: string;
  chosen?: string;
  marks: DayMark[];
  onPress: (date: string) => void;
}

function Day({ date, today, chosen, marks, onPress }: Props & { date: string }): ReactElement {
  const { language } = useTranslation().i18n;
  const held = marks.filter(({ countOn }) => countOn(date) > 0);
  const spoken = held.map(({ label, countOn }) => `${label}: ${countOn(date)}`);
  return (
    <Touchable
      role="checkbox"
      aria-checked={date === chosen}
      {...(date === today && { "aria-current": "date" })}
      aria-label={[formatDate(date, language), ...spoken].join(", ")}
      onPress={() => onPress(date)}
      className={classes(
        "min-h-12 items-center justify-center gap-0.5 rounded-field border-2",
        date === chosen ? "border-accent bg-wash" : date === today ? "border-edge" : "border-transparent",
      )}
    >
      <Text variant={held.length > 0 ? "strong" : "body"} tone={held.length > 0 ? "ink" : "quiet"}>
        {Number(date.slice(8))}
      </Text>
      <View className="h-2.5 flex-row items-center gap-0.5">
        {held.map(({ look }) => (
          <View key={look} className={looks[look]} />
        ))}
      </View>
    </Touchable>
  );
}

/** A month's days with their marks, and the marks' legend. It belongs in a `Card`. */
export function MonthGrid(props: Props): ReactElement {
  const { language } = useTranslation().i18n;
  const weeks = weeksOf(props.month);
  return (
    <>
      <View className="-mx-3">
        <View aria-hidden className="flex-row pb-1">
          {/* A month's second week is always whole. */}
          {weeks[1]?.map((date) => (
            <Text key={date} variant="badge" tone="quiet" center className="flex-1">
              {date && formatWeekdayLetter(date, language)}
            </Text>
          ))}
        </View>
        {weeks.map((week, row) => (
          <View key={row} className="flex-row">
            {week.map((date, column) => (
              <View key={column} className="flex-1">
                {date ? <Day {...props} date={date} /> : null}
              </View>
            ))}
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {props.marks.map(({ look, label }) => (
          <View key={look} className="flex-row items-center gap-1.5">
            <View className={looks[look]} />
            <Text variant="detail" tone="quiet">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
