import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Glyph } from "@/components/ui/icon";
import { LinkRow, LinkRows } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";
import { Spinner } from "@/components/ui/spinner";
import { showToast } from "@/components/ui/toast";
import { useDownload } from "@/hooks/downloads";
import { useFormat } from "@/hooks/format";
import { exportEarnings, exportMonthStatement, exportYearSummary } from "@/shared/contracts/earnings";
import type { Basis } from "@/shared/rules/earnings";
import { yearOf } from "@/shared/rules/months";

const toastFailure = { onError: (message: string): void => showToast(message, "error") };

type RowProps = { icon: Glyph; label: string; description: string; busy: boolean; onPress: () => void };

function DocumentRow({ busy, onPress, ...row }: RowProps): ReactElement {
  return <LinkRow {...row} aside={busy && <Spinner />} onPress={() => busy || onPress()} />;
}

export function Documents({ month, basis }: { month: string; basis: Basis }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const statement = useDownload(exportMonthStatement);
  const summary = useDownload(exportYearSummary);
  const sheet = useDownload(exportEarnings);
  const year = yearOf(month);
  return (
    <Section title={t("earnings.documents.title")} subtitle={t("earnings.documents.subtitle")}>
      <LinkRows>
        <DocumentRow
          icon={FileText}
          label={t("earnings.documents.statement", { month: format.month(month) })}
          description={t("earnings.documents.statementText")}
          busy={statement.isPending}
          onPress={() => statement.download({ query: { month } }, toastFailure)}
        />
        <DocumentRow
          icon={FileText}
          label={t("earnings.documents.summary", { year })}
          description={t("earnings.documents.summaryText")}
          busy={summary.isPending}
          onPress={() => summary.download({ query: { year } }, toastFailure)}
        />
        <DocumentRow
          icon={FileSpreadsheet}
          label={t("earnings.documents.sheet", { year })}
          description={t(`earnings.documents.${basis}`)}
          busy={sheet.isPending}
          onPress={() => sheet.download({ query: { year, by: basis } }, toastFailure)}
        />
      </LinkRows>
    </Section>
  );
}
