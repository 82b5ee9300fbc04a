import Download from "lucide-react-native/icons/download";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Pair } from "@/components/ui/pair";
import { Section } from "@/components/ui/section";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { View } from "@/components/ui/view";
import { useDownload } from "@/hooks/downloads";
import { useFormat } from "@/hooks/format";
import { refreshTopics } from "@/hooks/requests";
import { exportStatement, type Closing } from "@/shared/contracts/earnings";
import { bankTimeZone } from "@/shared/rules/bank-account";
import { bases, type Basis } from "@/shared/rules/earnings";

const afterwards = {
  onSuccess: (): void => void refreshTopics(["earnings"]),
  onError: (message: string): void => showToast(message, "error"),
};

function DownloadButton(query: { month: string; by: Basis; format: "csv" | "pdf" }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { download, isPending } = useDownload(exportStatement);
  const kind = query.format.toUpperCase();
  return (
    <Button
      variant="secondary"
      icon={Download}
      label={kind}
      spokenLabel={t("closing.export.get", { kind, month: format.month(query.month) })}
      busy={isPending}
      onPress={() => download({ query }, afterwards)}
      className="grow"
    />
  );
}

export function AccountantExport({ month, exports }: { month: string; exports: Closing["exports"] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [by, setBy] = useState<Basis>("work");
  const options = bases.map((value) => ({ value, label: t(`earnings.basis.${value}`) }));
  const log = exports.map((one) =>
    t("closing.export.taken", {
      kind: one.format.toUpperCase(),
      basis: t(`earnings.basis.${one.by}`).toLowerCase(),
      name: one.name ?? t("common.deletedPerson"),
      moment: format.moment(one.at, bankTimeZone),
    }),
  );
  return (
    <Section title={t("closing.export.title")} subtitle={t("closing.export.subtitle")}>
      <Segmented label={t("earnings.basis.label")} options={options} value={by} onChange={setBy} />
      <Text tone="quiet">{t(`closing.export.${by}`, { month: format.month(month) })}</Text>
      <Pair>
        <DownloadButton month={month} by={by} format="csv" />
        <DownloadButton month={month} by={by} format="pdf" />
      </Pair>
      <View className="gap-1">
        {[t("closing.export.logged"), ...log].map((line, index) => (
          <Text key={index} variant="detail" tone="quiet">
            {line}
          </Text>
        ))}
      </View>
    </Section>
  );
}
