import { useLocalSearchParams } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FileLineCard } from "@/components/bank-files/file-line-card";
import { FileSteps } from "@/components/bank-files/file-steps";
import { FileSummary } from "@/components/bank-files/file-summary";
import { PretendBank } from "@/components/bank-files/pretend-bank";
import { VoidFileButton } from "@/components/bank-files/void-file-button";
import { ListScreen } from "@/components/ui/list-screen";
import { PendingScreen } from "@/components/ui/pending-screen";
import { Text } from "@/components/ui/text";
import { useBankFile } from "@/hooks/bank-files";

export default function BankFileScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBankFile(useLocalSearchParams<{ id: string }>().id);
  const file = query.data;
  if (!file) return <PendingScreen back title={t("bank.file.title")} query={query} />;
  return (
    <ListScreen
      back
      title={t("bank.file.title")}
      query={{ ...query, items: file.lines.map((line) => ({ ...line, id: line.reference })) }}
      header={
        <>
          <FileSummary file={file} />
          <FileSteps file={file} />
          {file.status === "waiting" && <VoidFileButton file={file} />}
          {file.status !== "closed" && <PretendBank fileId={file.id} />}
          <Text variant="heading">{t("bank.file.payments")}</Text>
        </>
      }
      renderItem={(line) => <FileLineCard line={line} />}
      empty={{ icon: FileText, title: t("bank.empty.title"), text: t("bank.empty.text") }}
    />
  );
}
