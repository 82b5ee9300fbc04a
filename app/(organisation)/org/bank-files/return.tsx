import { router } from "expo-router";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReturnLineCard } from "@/components/bank-files/return-line-card";
import { hasNews, ReturnSummary } from "@/components/bank-files/return-summary";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { useReturnUpload } from "@/hooks/bank-files";

export default function BankReturnScreen(): ReactElement {
  const { t } = useTranslation();
  const { fileName, lines, applied, reading, applying, problem, choose, previewAgain, apply } = useReturnUpload();
  const canApply = !applied && hasNews(lines ?? []);
  const footer = (
    <>
      {lines && problem && <Note tone="error" text={problem} />}
      {canApply && <Button label={t("bank.return.apply")} busy={applying} onPress={apply} />}
      {applied && <Button label={t("bank.return.done")} onPress={() => router.dismissTo("/org/bank-files")} />}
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

  if (!lines) {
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
  const items = lines.map((line) => ({ ...line, id: String(line.line) }));
  return (
    <ListScreen
      {...frame}
      query={{ items, isPending: false, error: null, refetch: previewAgain }}
      header={items.length > 0 && <ReturnSummary lines={lines} applied={applied} />}
      renderItem={(line) => <ReturnLineCard line={line} />}
      empty={{ icon: FileUp, title: t("bank.return.noPayments"), text: t("bank.return.noPaymentsText") }}
    />
  );
}
