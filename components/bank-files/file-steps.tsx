import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Upload from "lucide-react-native/icons/upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Divider } from "@/components/ui/divider";
import { Note } from "@/components/ui/note";
import { View } from "@/components/ui/view";
import { useDownload } from "@/hooks/downloads";
import { downloadRemittance, type BankFileDetail } from "@/shared/contracts/bank-files";

/** What is left to do with a file: send it, bring its return, or only keep a copy. */
export function FileSteps({ file }: { file: BankFileDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { download, isPending, error } = useDownload(downloadRemittance);
  if (file.status === "voided") return <Note text={t("bank.file.voidedText")} />;

  const waiting = file.status === "waiting";
  const toSend = file.answeredAt === null;
  const withheld = toSend && !file.downloadable;
  if (!waiting && !file.downloadable) return withheld ? <Note tone="error" text={t("bank.file.withheld")} /> : null;
  return (
    <Card>
      {withheld && <Note tone="error" text={t("bank.file.withheld")} />}
      {file.downloadable && (
        <>
          <CardHeading
            title={t(toSend ? "bank.file.send" : "bank.file.sent")}
            subtitle={t(toSend ? "bank.file.sendText" : "bank.file.sentText")}
          />
          {error && <Note tone="error" text={error} />}
          <Button
            icon={Download}
            label={t(toSend ? "bank.file.download" : "bank.file.downloadCopy")}
            variant={toSend ? "primary" : "secondary"}
            busy={isPending}
            onPress={() => download({ params: { id: file.id } })}
          />
          {waiting && (
            <View className="py-2">
              <Divider />
            </View>
          )}
        </>
      )}
      {waiting && (
        <>
          <CardHeading title={t("bank.file.bring")} subtitle={t("bank.file.bringText", { count: file.waitingCount })} />
          <Button
            icon={Upload}
            label={t("bank.return.title")}
            variant={toSend ? "secondary" : "primary"}
            onPress={() => router.push("/org/bank-files/return")}
          />
        </>
      )}
    </Card>
  );
}
