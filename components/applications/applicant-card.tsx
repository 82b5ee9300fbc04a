import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AllocationActions } from "@/components/applications/allocation-actions";
import { ApplicantDecision } from "@/components/applications/applicant-decision";
import { CredentialBadge } from "@/components/credentials/credential-badge";
import { RatingsLink } from "@/components/ratings/ratings-link";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Stars } from "@/components/ui/stars";
import { StatusBadge } from "@/components/ui/status-badge";
import type { Applicant } from "@/shared/contracts/applications";
import type { Uf } from "@/shared/rules/vocabulary";

export function ApplicantCard({ applicant, siteUf }: { applicant: Applicant; siteUf: Uf }): ReactElement {
  const { t } = useTranslation();
  const { status, allocation, credential, refusal } = applicant;
  const name = applicant.name ?? t("common.deletedPerson");

  function standing(): ReactElement | undefined {
    if (status === "applied") return refusal ? <Badge label={t("applications.unavailable")} /> : undefined;
    return <StatusBadge status={status === "declined" ? status : (allocation?.status ?? status)} />;
  }

  return (
    <Card testID="applicant">
      <CardHeading
        title={name}
        subtitle={t("applications.completedShifts", { count: applicant.completedShifts })}
        aside={standing()}
      />
      {credential && <CredentialBadge badge={credential} siteUf={siteUf} />}
      {applicant.ratingCount > 0 ? (
        <RatingsLink {...applicant} target="professional" id={applicant.professionalId} />
      ) : (
        <Stars value={null} />
      )}
      {status === "applied" ? (
        <ApplicantDecision applicant={applicant} name={name} />
      ) : (
        allocation && <AllocationActions allocation={allocation} name={name} />
      )}
    </Card>
  );
}
