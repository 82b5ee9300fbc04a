import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FileLineCard } from "@/components/bank-files/file-line-card";
import { FileSteps } from "@/components/bank-files/file-steps";
import { FileSummary } from "@/components/bank-files/file-summary";
import { PretendBank } from "@/components/bank-files/pretend-bank";
import { VoidFileButton } from "@/components/bank-files/void-file-button";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { useBankFile } from "@/hooks/bank-files";

export default function BankFileScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBankFile(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen back title={t("bank.file.title")} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(file) => (
          <>
            <FileSummary file={file} />
            <FileSteps file={file} />
            {file.status !== "closed" && <PretendBank fileId={file.id} />}
            <Section title={t("bank.file.payouts")}>
              {file.lines.map((line) => (
                <FileLineCard key={line.reference} line={line} />
              ))}
            </Section>
            {file.status === "waiting" && file.answeredAt === null && <VoidFileButton file={file} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
