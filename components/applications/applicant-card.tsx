import Bed from "lucide-react-native/icons/bed";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AllocationActions } from "@/components/applications/allocation-actions";
import { ApplicantDecision } from "@/components/applications/applicant-decision";
import { CredentialBadge } from "@/components/credentials/credential-badge";
import { UncoveredWarning } from "@/components/credentials/uncovered-warning";
import { RatingsLink } from "@/components/ratings/ratings-link";
import { TeamButton } from "@/components/teams/team-button";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Note } from "@/components/ui/note";
import { Stars } from "@/components/ui/stars";
import { StatusBadge } from "@/components/ui/status-badge";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { Applicant } from "@/shared/contracts/applications";
import type { Uf } from "@/shared/rules/vocabulary";

export function ApplicantCard({ applicant, siteUf }: { applicant: Applicant; siteUf: Uf }): ReactElement {
  const { t } = useTranslation();
  const { status, allocation, credential, refusal, workedHere, noShows, experience } = applicant;
  const isUncovered = allocation?.covered === false;
  const name = applicant.name ?? t("common.deletedPerson");

  function standing(): ReactElement | undefined {
    if (status === "applied") return refusal ? <Badge label={t("applications.unavailable")} /> : undefined;
    if (isUncovered) return undefined;
    return <StatusBadge status={status === "declined" ? status : (allocation?.status ?? status)} />;
  }

  return (
    <Card testID="applicant">
      <CardHeading
        title={name}
        subtitle={t("applications.completedShifts", { count: applicant.completedShifts })}
        aside={standing()}
      />
      {(workedHere > 0 || noShows > 0) && (
        <View className="flex-row flex-wrap gap-2">
          {workedHere > 0 && <Badge tone="good" label={t("applications.workedHere", { count: workedHere })} />}
          {noShows > 0 && <Badge tone="bad" label={t("applications.noShows", { count: noShows })} />}
        </View>
      )}
      {experience ? <Text selectable>{t("applications.experience", { experience })}</Text> : null}
      {applicant.longRun && <Note tone="waiting" icon={Bed} text={t("applications.longRun")} />}
      {isUncovered && <UncoveredWarning viewer="manager" name={applicant.name} />}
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
      {applicant.name ? <TeamButton professionalId={applicant.professionalId} name={name} /> : null}
    </Card>
  );
}
