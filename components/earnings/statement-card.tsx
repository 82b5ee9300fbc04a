import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Split } from "@/components/earnings/month-hero";
import { asHeading } from "@/components/earnings/period";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { HeroPanel } from "@/components/ui/hero";
import { Pair } from "@/components/ui/pair";
import { Rows } from "@/components/ui/rows";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { View } from "@/components/ui/view";
import { useDownload } from "@/hooks/downloads";
import { useFormat } from "@/hooks/format";
import { exportStatement, type Statement } from "@/shared/contracts/earnings";
import { formatDuration, formatMoney } from "@/shared/locales/format";

function DownloadButton({ month, kind }: { month: string; kind: "csv" | "pdf" }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { download, isPending } = useDownload(exportStatement);
  const label = kind.toUpperCase();
  return (
    <Button
      small
      variant="secondary"
      icon={Download}
      label={label}
      spokenLabel={t("earnings.statements.get", { kind: label, month: format.month(month) })}
      busy={isPending}
      onPress={() =>
        download({ query: { month, format: kind } }, { onError: (message) => showToast(message, "error") })
      }
      className="grow"
    />
  );
}

export function StatementCard({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { month, shifts, minutes, totalCents, paidCents, sites } = statement;
  return (
    <Card
      stripe={paidCents < totalCents ? "waiting" : "good"}
      onPress={() => router.push(`/org/history?month=${month}`)}
      footer={
        <Pair>
          <DownloadButton month={month} kind="pdf" />
          <DownloadButton month={month} kind="csv" />
        </Pair>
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
