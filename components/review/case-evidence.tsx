import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DocumentViewer } from "@/components/credentials/document-viewer";
import { specialtyNames } from "@/components/credentials/wording";
import { CaseWarning } from "@/components/review/case-warning";
import { Card } from "@/components/ui/card";
import { Rows } from "@/components/ui/rows";
import { View } from "@/components/ui/view";
import type { ReviewCase } from "@/shared/contracts/credential-review";
import { formatCpf } from "@/shared/rules/cpf";

/** The warnings, then the document beside what was typed. `children` stand under the typed data. */
export function CaseEvidence({ record, children }: { record: ReviewCase; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { professional, numberAsTyped, category, secondary, warnings } = record;
  return (
    <>
      {warnings.map((warning) => (
        <CaseWarning key={warning.kind} warning={warning} />
      ))}
      <View className="flex-row flex-wrap items-start gap-4">
        <View className="max-w-full grow-[3] basis-64">
          <DocumentViewer key={record.documents[0]?.id} credential={record} />
        </View>
        <View className="max-w-full grow-[2] basis-64 gap-3">
          <Card>
            <Rows
              rows={[
                { label: t("onboarding.cpf"), value: formatCpf(professional.cpf) },
                numberAsTyped !== null && { label: t("review.asTyped"), value: numberAsTyped },
                category && { label: t("credentials.form.category"), value: t(`credentials.category.${category}`) },
                secondary && { label: t("review.kind"), value: t("review.secondary") },
                { label: t("review.wants"), value: specialtyNames(t, professional.specialties) },
              ]}
            />
          </Card>
          {children}
        </View>
      </View>
    </>
  );
}
