import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  spokenFor,
  toneOf,
  wordsFor,
  type Labels,
  type Pressing,
  type ShownShift,
} from "@/components/rota/shown-shift";
import { classes } from "@/components/ui/classes";
import { stripes } from "@/components/ui/stripes";
import { Text } from "@/components/ui/text";
import { Tick } from "@/components/ui/tick";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/format";
import { formatMoney } from "@/shared/locales/format";
import { groupedBy } from "@/shared/rules/grouped";

/** A slice of one week. A busy week is several, so that the list draws only what is near the screen. */
export interface Band {
  id: string;
  opensWeek: boolean;
  days: { date: string | null; all: ShownShift[]; shown: ShownShift[] }[];
}

const mostInOneBand = 42;
const rowsInASlice = 2;

export function bandsOf(weeks: (string | null)[][], shifts: readonly ShownShift[]): Band[] {
  const byDate = new Map(groupedBy(shifts, ({ siteDate }) => siteDate).map((group) => [group[0].siteDate, group]));
  return weeks.flatMap((week) => {
    const days = week.map((date) => ({ date, all: byDate.get(date ?? "") ?? [] }));
    const fullest = Math.max(1, ...days.map(({ all }) => all.length));
    const rows = days.flatMap(({ all }) => all).length > mostInOneBand ? rowsInASlice : fullest;
    return Array.from({ length: Math.ceil(fullest / rows) }, (_, index) => ({
      id: `${week.join()} ${index}`,
      opensWeek: index === 0,
      days: days.map((day) => ({ ...day, shown: day.all.slice(index * rows, (index + 1) * rows) })),
    }));
  });
}

const fills = { good: "bg-good-tint", waiting: "bg-waiting-tint", bad: "bg-bad-tint", neutral: "bg-card" };

// A mouse can hit a line of text, which lets a month fit on one screen. A tablet's finger cannot.
const target = "min-h-6 native:min-h-11";

type Props = Pressing & { labels: Labels; /** Full names, one to a line. */ roomy: boolean };

function Entry({
  shift,
  day,
  labels,
  roomy,
  onOpen,
  selection,
}: Props & { shift: ShownShift; day: string }): ReactElement {
  const { t } = useTranslation();
  const words = wordsFor(shift, labels, t, !roomy);
  const { heading, site, people, marks } = words;
  const tone = toneOf(shift);
  const checked = selection?.ids.has(shift.id);
  const box = classes(
    "justify-center rounded-tick border border-l-4 px-1",
    target,
    shift.status === "draft" ? "border-dashed border-edge" : ["border-transparent", fills[tone]],
    stripes[tone],
    roomy && "py-1",
  );
  const content = (
    <>
      <View className={classes("gap-x-1", !roomy && "flex-row flex-wrap items-center")}>
        <View className="flex-row items-center gap-1">
          {checked !== undefined && <Tick checked={checked} />}
          <Text variant="badge">{heading}</Text>
        </View>
        {people.map((name, index) => (
          <Text key={index} variant="detail" className="max-w-full">
            {name}
          </Text>
        ))}
        {marks.map((mark) => (
          <Text key={mark.label} variant="badge" tone={mark.tone === "bad" ? "bad" : "ink"} className="max-w-full">
            {mark.label}
          </Text>
        ))}
      </View>
      {!onOpen && <Text variant="detail">{formatMoney(shift.payCents)}</Text>}
      {site ? (
        <Text variant="detail" className="italic">
          {site}
        </Text>
      ) : null}
    </>
  );
  if (!onOpen)
    return (
      <View testID="rota-shift" className={box}>
        {content}
      </View>
    );
  return (
    <Touchable
      testID="rota-shift"
      role={selection ? "checkbox" : "button"}
      aria-checked={checked}
      aria-label={spokenFor(shift, day, words, t)}
      onPress={() => (selection ? selection.toggle([shift]) : onOpen(shift))}
      className={box}
    >
      {content}
    </Touchable>
  );
}

export const CalendarBand = memo(function CalendarBand({
  band,
  today,
  ...entry
}: Props & { band: Band; today: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { selection } = entry;
  return (
    // The list leaves 12 under each item, which would read as a break within a day.
    <View className={classes("-mb-2.5 flex-row gap-1", band.opensWeek && "mt-0.5")}>
      {band.days.map(({ date, all, shown }, weekday) => {
        const day = date ? format.day(date, "UTC") : "";
        const title = date === today ? `${day} · ${t("rota.today")}` : day;
        const name = (
          <Text variant="badge" tone={date === today ? "accent" : "quiet"}>
            {title}
          </Text>
        );
        return (
          <View
            key={weekday}
            className={classes(
              "flex-1 gap-0.5",
              band.opensWeek && ["border-t-2", date === today ? "border-accent" : "border-hairline"],
            )}
          >
            {band.opensWeek && selection && all.length > 0 ? (
              <Touchable
                aria-label={t("rota.select.day", { day: title })}
                onPress={() => selection.toggle(all)}
                className={classes("justify-center", target)}
              >
                {name}
              </Touchable>
            ) : (
              band.opensWeek && <View className={classes("justify-center", selection && target)}>{name}</View>
            )}
            {shown.map((shift, index) => (
              <Entry key={index} shift={shift} day={day} {...entry} />
            ))}
            {all.length === 0 && <View className={target} />}
          </View>
        );
      })}
    </View>
  );
});
