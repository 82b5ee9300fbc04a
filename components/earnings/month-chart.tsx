import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { asHeading, monthIn } from "@/components/earnings/period";
import { Stepper } from "@/components/earnings/stepper";
import { barText } from "@/components/ui/bar-text";
import { Card } from "@/components/ui/card";
import { ChoiceGroup } from "@/components/ui/choice-group";
import { classes } from "@/components/ui/classes";
import { Divider } from "@/components/ui/divider";
import { Rect, Svg } from "@/components/ui/svg";
import { Text } from "@/components/ui/text";
import { useColors } from "@/components/ui/theme";
import { Touchable } from "@/components/ui/touchable";
import { useWidthForText } from "@/components/ui/use-is-cramped";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/format";
import type { Period, Periods } from "@/shared/contracts/earnings";
import { formatMoney, formatMonthName } from "@/shared/locales/format";
import { toReceiveCents } from "@/shared/rules/earnings";
import { monthsAfter, monthsBetween, yearOf } from "@/shared/rules/months";

const height = 112;
const leastHeight = 3;
const widthForShortNames = 380;

/** Solid for what is paid, outlined for the rest, so that the two differ without colour. */
function Bar({ period, mostCents }: { period: Period; mostCents: number }): ReactElement {
  const colors = useColors();
  const box = (cents: number): { x: string; width: string; y: number; height: number; rx: number } => {
    const tall = Math.max(leastHeight, (cents / mostCents) * (height - 6));
    return { x: "18%", width: "64%", y: height - 1 - tall, height: tall, rx: 3 };
  };
  return (
    <Svg aria-hidden width="100%" height={height}>
      <Rect
        {...box(period.totalCents)}
        fill={colors.page}
        stroke={period.totalCents > 0 ? colors.accent : colors.hairline}
      />
      {period.paidCents > 0 && <Rect {...box(period.totalCents - toReceiveCents(period))} fill={colors.accent} />}
    </Svg>
  );
}

function Key({ label, solid }: { label: string; solid?: boolean }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={classes("h-3 w-3 border border-accent", solid ? "bg-accent" : "bg-page")} />
      <Text variant="detail" tone="quiet">
        {label}
      </Text>
    </View>
  );
}

interface Props {
  periods: Periods;
  month: string;
  firstMonth: string;
  lastMonth: string;
  onChoose: (month: string) => void;
}

/** The run of twelve months, counted back from `lastMonth`, that holds the chosen one. */
export function MonthChart({ periods, month, firstMonth, lastMonth, onChoose }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const width = useWidthForText();
  const end = monthsAfter(lastMonth, -12 * Math.floor(monthsBetween(month, lastMonth) / 12));
  const start = monthsAfter(end, -11);
  const bars = Array.from({ length: 12 }, (_, index) => monthsAfter(start, index)).map((name) => ({
    name,
    period: monthIn(periods, name),
  }));
  const mostCents = Math.max(...bars.map(({ period }) => period.totalCents));
  const nameLength = width >= widthForShortNames ? "short" : "narrow";
  const dated = (name: string): string => `${formatMonthName(name, i18n.language, "short")}\u00a0${yearOf(name)}`;
  const range = `${dated(start)} – ${dated(end)}`;
  return (
    <Card>
      {firstMonth < start || end < lastMonth ? (
        <Stepper
          unit="twelve"
          label={range}
          isFirst={start <= firstMonth}
          isLast={end === lastMonth}
          onStep={(direction) => onChoose(monthsAfter(end, 12 * direction))}
        />
      ) : (
        <Text variant="caps" tone="quiet">
          {range}
        </Text>
      )}
      <ChoiceGroup role="radiogroup" label={t("earnings.chart.title")} className="-mx-2 flex-row">
        {bars.map(({ name, period }) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === month}
            aria-label={t(toReceiveCents(period) > 0 ? "earnings.chart.barUnpaid" : "earnings.chart.bar", {
              month: format.month(name),
              totalCents: period.totalCents,
              paidCents: period.paidCents,
            })}
            onPress={() => onChoose(name)}
            className={classes("flex-1 gap-1 rounded-tick", name === month && "bg-wash")}
          >
            <Bar period={period} mostCents={mostCents || 1} />
            <View className={classes("rounded-tick py-0.5", name === month && "bg-brand")}>
              <Text variant="detail" tone={name === month ? "white" : "quiet"} center {...barText}>
                {formatMonthName(name, i18n.language, nameLength).slice(0, 3)}
              </Text>
            </View>
          </Touchable>
        ))}
      </ChoiceGroup>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <Key solid label={t("earnings.part.paidCents")} />
        <Key label={t("earnings.chart.unpaid")} />
        {mostCents > 0 && (
          <Text variant="detail" tone="quiet">
            {t("earnings.chart.best", { cents: mostCents })}
          </Text>
        )}
      </View>
      <Divider />
      {/* Twelve bars across a phone are narrower than a thumb. */}
      <Stepper
        unit="month"
        label={`${asHeading(format.month(month))}\n${formatMoney(monthIn(periods, month).totalCents)}`}
        isFirst={month <= firstMonth}
        isLast={month >= lastMonth}
        onStep={(direction) => onChoose(monthsAfter(month, direction))}
      />
    </Card>
  );
}
