import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Divider } from "@/components/ui/divider";
import { RowWords } from "@/components/ui/row-words";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/format";
import type { Allocation, AwardLine } from "@/shared/contracts/allocations";
import { formatDuration, formatMoney } from "@/shared/locales/format";

function Line({ line, timeZone }: { line: AwardLine; timeZone: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, minutes, amountCents, reason, awardedByRole, awardedAt } = line;
  const what = [t(`hours.awardKind.${kind}`, kind), minutes && formatDuration(Math.abs(minutes))];
  const who = awardedByRole ? t(`common.role.${awardedByRole}`) : t("approvals.timeline.automatic");
  return (
    <View className="flex-row gap-3">
      <RowWords label={what.filter(Boolean).join(" · ")} description={`${format.moment(awardedAt, timeZone)} · ${who}`}>
        {reason ? <Text variant="detail">“{reason}”</Text> : null}
      </RowWords>
      <Text variant="label" tone={amountCents < 0 ? "bad" : "ink"}>
        {formatMoney(amountCents)}
      </Text>
    </View>
  );
}

/** Everything awarded on an allocation, line by line, with who decided it and why. */
export function AwardLines({ allocation }: { allocation: Allocation }): ReactElement | null {
  const { t } = useTranslation();
  const { awardLines, awardedCents, returnedCents, shift } = allocation;
  if (awardLines.length === 0) return null;
  return (
    <Section title={t("extras.lines.title")}>
      <Card testID="award-lines">
        {awardLines.map((line) => (
          <Fragment key={line.id}>
            <Line line={line} timeZone={shift.site.timeZone} />
            <Divider />
          </Fragment>
        ))}
        <CardHeading title={t("extras.lines.total")} aside={<Text variant="lead">{formatMoney(awardedCents)}</Text>} />
        {returnedCents > 0 && <Text tone="quiet">{t("extras.lines.returned", { amountCents: returnedCents })}</Text>}
      </Card>
    </Section>
  );
}
