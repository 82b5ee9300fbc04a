import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Split } from "@/components/earnings/month-hero";
import { asHeading } from "@/components/earnings/period";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { HeroPanel } from "@/components/ui/hero";
import { Rows } from "@/components/ui/rows";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/format";
import type { Statement } from "@/shared/contracts/earnings";
import { formatDuration, formatMoney } from "@/shared/locales/format";
import { toReceiveCents } from "@/shared/rules/earnings";

export function StatementCard({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { month, shifts, minutes, totalCents, overdueCents, sites } = statement;
  const onTime = toReceiveCents(statement) > 0 ? "waiting" : "good";
  return (
    <Card
      stripe={overdueCents > 0 ? "bad" : onTime}
      onPress={() => router.push(`/org/history?month=${month}`)}
      footer={
        <Button
          small
          variant="secondary"
          label={t("earnings.statements.close")}
          spokenLabel={t("earnings.statements.closeSpoken", { month: format.month(month) })}
          onPress={() => router.push(`/org/closing?month=${month}`)}
        />
      }
    >
      <CardHeading
        title={asHeading(format.month(month))}
        subtitle={`${t("earnings.shifts", { count: shifts })}\n${formatDuration(minutes)}`}
        aside={
          <Text variant="banner" tone="accent">
            {formatMoney(totalCents)}
          </Text>
        }
      />
      <View className="py-1">
        <Split figures={statement} />
      </View>
      <HeroPanel>
        <Text variant="caps" tone="quiet">
          {t("earnings.statements.bySite")}
        </Text>
        <Rows rows={sites.map((site) => ({ label: site.name, value: formatMoney(site.totalCents) }))} />
      </HeroPanel>
    </Card>
  );
}
