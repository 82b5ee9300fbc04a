import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { asHeading, monthIn, yearIn } from "@/components/earnings/period";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Divider } from "@/components/ui/divider";
import { Section } from "@/components/ui/section";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { Tiles } from "@/components/ui/tiles";
import { useFormat } from "@/hooks/format";
import type { Earnings, Period, Periods } from "@/shared/contracts/earnings";
import { formatDuration, formatMoney } from "@/shared/locales/format";
import { toReceiveCents, undecidedCents, type Figures } from "@/shared/rules/earnings";
import { yearOf } from "@/shared/rules/months";
import { hourlyCents } from "@/shared/rules/pay";

function Debt({ figures }: { figures: Figures }): ReactElement {
  const { t } = useTranslation();
  const { onTheWayCents, overdueCents } = figures;
  const [owed, undecided] = [figures.owedCents + figures.failedCents, undecidedCents(figures)];
  return (
    <>
      {owed > 0 && (
        <Text variant="label" tone="waiting">
          {t("earnings.organisations.owes", { cents: owed })}
        </Text>
      )}
      {onTheWayCents > 0 && <Text tone="quiet">{t("earnings.organisations.onTheWay", { cents: onTheWayCents })}</Text>}
      {overdueCents > 0 && (
        <Text variant="label" tone="bad">
          {t("earnings.overdue", { cents: overdueCents })}
        </Text>
      )}
      {undecided > 0 && <Text tone="quiet">{t("earnings.organisations.undecided", { cents: undecided })}</Text>}
      {toReceiveCents(figures) === 0 && <Text tone="quiet">{t("earnings.organisations.settled")}</Text>}
    </>
  );
}

/** Each one's share of the period. A debt is from any month, so one that owes is listed even with no share. */
function Organisations({ all, period }: { all: Earnings["organisations"]; period: Period }): ReactElement | null {
  const { t } = useTranslation();
  const listed = all
    .map((one) => ({ ...one, shareCents: period.organisations.find(({ id }) => id === one.id)?.totalCents ?? 0 }))
    .filter((one) => one.shareCents > 0 || toReceiveCents(one) > 0)
    .sort((a, b) => b.shareCents - a.shareCents);
  if (listed.length === 0) return null;
  return (
    <Card testID="organisations">
      <Text variant="caps" tone="quiet">
        {t("earnings.organisations.title")}
      </Text>
      {listed.map((one) => (
        <Fragment key={one.id}>
          <Divider />
          <CardHeading
            title={one.legalName}
            aside={
              <Text variant="lead" tone="accent">
                {formatMoney(one.shareCents)}
              </Text>
            }
          />
          <Debt figures={one} />
        </Fragment>
      ))}
    </Card>
  );
}

type Props = { organisations: Earnings["organisations"]; periods: Periods; month: string };

export function Breakdown({ organisations, periods, month }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [span, setSpan] = useState<"month" | "year">("month");
  const period = span === "month" ? monthIn(periods, month) : yearIn(periods, yearOf(month));
  const { totalCents, minutes, shifts } = period;
  const spans = [
    { value: "month", label: asHeading(format.month(month)) },
    { value: "year", label: String(yearOf(month)) },
  ] as const;
  const work = [
    { label: t("earnings.stats.hourly"), value: formatMoney(minutes > 0 ? hourlyCents(totalCents, minutes) : 0) },
    { label: t("earnings.stats.shifts"), value: shifts },
    { label: t("earnings.stats.hours"), value: formatDuration(minutes) },
  ];
  return (
    <Section title={t("earnings.stats.title")}>
      <Segmented label={t("earnings.stats.span")} options={spans} value={span} onChange={setSpan} />
      <Tiles
        tiles={[{ label: t("earnings.stats.total"), value: formatMoney(totalCents) }, ...(shifts > 0 ? work : [])]}
      />
      <Organisations all={organisations} period={period} />
    </Section>
  );
}
