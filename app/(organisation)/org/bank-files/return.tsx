import { router } from "expo-router";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReturnLineCard } from "@/components/bank-files/return-line-card";
import { BatchNotes, hasNews, ReturnSummary } from "@/components/bank-files/return-summary";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { useReturnUpload } from "@/hooks/bank-files";

export default function BankReturnScreen(): ReactElement {
  const { t } = useTranslation();
  const { fileName, report, applied, reading, applying, problem, choose, previewAgain, apply } = useReturnUpload();
  const canApply = !applied && hasNews(report?.lines ?? []);
  const footer = (
    <>
      {report && problem && <Note tone="error" text={problem} />}
      {canApply && <Button label={t("bank.return.apply")} busy={applying} onPress={apply} />}
      {applied && <Button label={t("bank.return.done")} onPress={() => router.dismissTo("/org/payments")} />}
      <Button
        label={t(fileName ? "bank.return.chooseAnother" : "bank.return.choose")}
        variant={canApply || applied ? "secondary" : "primary"}
        busy={reading}
        disabled={applying}
        onPress={choose}
      />
    </>
  );
  const frame = { back: true, title: t("bank.return.title"), subtitle: fileName, footer };

  if (!report) {
    return (
      <Screen {...frame}>
        {problem && <Note tone="error" title={t("bank.return.refused")} text={problem} />}
        {reading ? (
          <Skeleton />
        ) : (
          <EmptyState icon={FileUp} title={t("bank.return.start")} text={t("bank.return.startText")} />
        )}
      </Screen>
    );
  }
  if (report.lines.length === 0 && report.batches.length > 0) {
    return (
      <Screen {...frame}>
        <BatchNotes batches={report.batches} />
      </Screen>
    );
  }
  const items = report.lines.map((line) => ({ ...line, id: `${line.line} ${line.reference}` }));
  return (
    <ListScreen
      {...frame}
      query={{ items, isPending: false, error: null, refetch: previewAgain }}
      header={items.length > 0 && <ReturnSummary report={report} applied={applied} />}
      renderItem={(line) => <ReturnLineCard line={line} />}
      empty={{ icon: FileUp, title: t("bank.return.noPayments"), text: t("bank.return.noPaymentsText") }}
    />
  );
}
