import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { asHeading } from "@/components/earnings/period";
import { LinkRow, LinkRows } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/format";
import type { Period, Periods } from "@/shared/contracts/earnings";
import { formatMoney } from "@/shared/locales/format";
import { toReceiveCents, type Basis } from "@/shared/rules/earnings";
import { yearOf } from "@/shared/rules/months";
import { Card } from "@/components/ui/card";
import { Rows } from "@/components/ui/rows";

/** A year's months with their totals. A month of work opens its shifts. */
export function MonthList({
  periods,
  year,
  basis,
}: {
  periods: Periods;
  year: number;
  basis: Basis;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const months = periods.months.filter(({ month }) => yearOf(month) === year);
  if (months.length === 0) return null;

  function standing(period: Period): string {
    const cents = toReceiveCents(period);
    const facts = [
      t("earnings.shifts", { count: period.shifts }),
      cents > 0 ? t("earnings.months.toReceive", { cents }) : t("earnings.months.allPaid"),
      period.overdueCents > 0 && t("earnings.overdue", { cents: period.overdueCents }),
    ];
    return facts.filter(Boolean).join(" · ");
  }

  return (
    <Section title={t("earnings.months.title", { year })}>
      {basis === "work" ? (
        <LinkRows>
          {months.map((period) => (
            <LinkRow
              key={period.month}
              label={asHeading(format.month(period.month))}
              description={standing(period)}
              aside={
                <Text variant="strong" tone="accent">
                  {formatMoney(period.totalCents)}
                </Text>
              }
              onPress={() => router.push(`/history?month=${period.month}`)}
            />
          ))}
        </LinkRows>
      ) : (
        <Card>
          <Rows
            rows={months.map(({ month, totalCents }) => ({
              label: asHeading(format.month(month)),
              value: formatMoney(totalCents),
            }))}
          />
        </Card>
      )}
    </Section>
  );
}
