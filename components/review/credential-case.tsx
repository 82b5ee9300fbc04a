import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CredentialSummary } from "@/components/credentials/credential-summary";
import { CaseEvidence } from "@/components/review/case-evidence";
import { CaseFrame, type CaseProps } from "@/components/review/case-frame";
import { PendingCase } from "@/components/review/pending-case";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Note } from "@/components/ui/note";
import { PendingScreen } from "@/components/ui/pending-screen";
import type { useReviewCase } from "@/hooks/credential-review";

function OpenedCase(props: CaseProps): ReactElement {
  const { t } = useTranslation();
  const { record, onNext } = props;
  const [versionOpened] = useState(record.version);
  if (record.status === "pending") {
    return <PendingCase key={record.version} {...props} changed={record.version !== versionOpened} />;
  }
  return (
    <CaseFrame {...props} footer={onNext && <Button label={t("review.next")} onPress={onNext} />}>
      <Note text={t("refusals.credential_decided")} />
      <CaseEvidence record={record}>
        <Card>
          <CredentialSummary credential={record} />
        </Card>
      </CaseEvidence>
    </CaseFrame>
  );
}

type Props = Omit<CaseProps, "record"> & { query: ReturnType<typeof useReviewCase> };

export function CredentialCase({ query, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  if (query.data) return <OpenedCase key={query.data.id} {...props} record={query.data} />;
  return <PendingScreen wide back={props.back || undefined} title={t("review.case")} query={query} />;
}
