import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Upload from "lucide-react-native/icons/upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FreshFileButton } from "@/components/bank-files/fresh-file-button";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Divider } from "@/components/ui/divider";
import { Note } from "@/components/ui/note";
import { View } from "@/components/ui/view";
import { useDownload } from "@/hooks/downloads";
import { useFormat } from "@/hooks/format";
import { refreshTopics } from "@/hooks/requests";
import { downloadRemittance, type BankFileDetail } from "@/shared/contracts/bank-files";
import { bankTimeZone } from "@/shared/rules/bank-account";

type Props = { file: BankFileDetail };

/** A download changes the file's record, and a refused one means that the screen is behind it. */
const reload = (): void => void refreshTopics(["payouts"]);

function SendHeading({
  file: { answeredAt, downloadedAt, downloadedByName: name, withheld },
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (answeredAt) return <CardHeading title={t("bank.file.sent")} subtitle={t("bank.file.sentText")} />;
  if (!downloadedAt)
    return withheld ? null : <CardHeading title={t("bank.file.send")} subtitle={t("bank.file.sendText")} />;
  const title = name
    ? t("bank.file.downloaded", { name, moment: format.moment(downloadedAt, bankTimeZone) })
    : t("bank.file.maybeDownloaded");
  return <CardHeading title={title} subtitle={withheld ? undefined : t("bank.file.downloadedText")} />;
}

function SendStep({ file }: Props): ReactElement {
  const { t } = useTranslation();
  const { download, isPending, error } = useDownload(downloadRemittance);
  const { withheld, downloadedAt } = file;
  return (
    <>
      <SendHeading file={file} />
      {!withheld && error && <Note tone="error" text={error} />}
      {!withheld && (
        <Button
          icon={Download}
          label={t(downloadedAt ? "bank.file.downloadAgain" : "bank.file.download")}
          variant={downloadedAt ? "secondary" : "primary"}
          busy={isPending}
          onPress={() => download({ params: { id: file.id } }, { onSuccess: reload, onError: reload })}
        />
      )}
      {withheld && withheld !== "answered" && withheld !== "voided" && !file.answeredAt && (
        <>
          <Note tone="error" text={t(`bank.file.withheld.${withheld}`)} />
          <FreshFileButton file={file} />
        </>
      )}
    </>
  );
}

/** What is left to do with a file: send it or replace it, then bring its return. */
export function FileSteps({ file }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (file.status === "voided")
    return <Note text={t(file.cancelledAtBank ? "bank.file.cancelledText" : "bank.file.voidedText")} />;
  if (file.status === "closed")
    return file.answeredAt ? null : <Note tone="error" text={t("bank.file.withheld.outdated")} />;
  return (
    <Card>
      <SendStep file={file} />
      <View className="py-2">
        <Divider />
      </View>
      <CardHeading title={t("bank.file.bring")} subtitle={t("bank.file.bringText", { count: file.waitingCount })} />
      <Button
        icon={Upload}
        label={t("bank.return.title")}
        variant={file.downloadedAt ? "primary" : "secondary"}
        onPress={() => router.push("/org/bank-files/return")}
      />
    </Card>
  );
}
